import {View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {createThemedStyles} from '../theme/createThemedStyles';
import {SPACING} from '../theme/metrics';
import ButtonRow from './ButtonRow';

/** The buttons pinned to the bottom of a screen. */
const ActionBar = ({children}) => {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.bar, {paddingBottom: bottomInset + SPACING.md}]}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));

export default ActionBar;
