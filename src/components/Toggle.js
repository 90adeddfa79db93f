import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../theme/metrics';
import ToggleTrack from './ToggleTrack';
import Touchable from './Touchable';

/** A switch for the `control` of a row that opens something else. */
const Toggle = ({label, value, onChange}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.toggle}>
    <ToggleTrack isOn={value} />
  </Touchable>
);

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});

export default Toggle;
