import {Animated, View} from 'react-native';

import {useTransitionValue} from '../hooks/useTransitionValue';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS} from '../theme/metrics';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** The picture of a switch. `SwitchRow` and `Toggle` make it interactive. */
const ToggleTrack = ({isOn}) => {
  const styles = useStyles();
  const translateX = useTransitionValue(isOn ? THUMB_TRAVEL : 0);

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  activeTrack: {backgroundColor: palette.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.toggleThumb,
  },
}));

export default ToggleTrack;
