import {View} from 'react-native';

import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADIUS, SPACING} from '../../theme/metrics';

/** A row's count as a `fraction` of the largest in its list. */
const ShareBar = ({fraction}) => {
  const styles = useStyles();
  return <View style={[styles.bar, {width: `${fraction * 100}%`}]} />;
};

const useStyles = createThemedStyles(palette => ({
  bar: {
    height: 4,
    minWidth: 4,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
    opacity: 0.55,
  },
}));

export default ShareBar;
