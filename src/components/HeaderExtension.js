import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';

const OVERSCROLL_HEIGHT = 1000;

/**
 * Continues the header as the first child of `ScrollContent`, for content that
 * is too tall to stay pinned on a small phone or with large text.
 */
const HeaderExtension = ({color = 'header', children}) => {
  const backgroundColor = usePalette()[color];

  return (
    <View style={[styles.extension, {backgroundColor}]}>
      <View style={[styles.overscroll, {backgroundColor}]} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  extension: {
    gap: SPACING.md,
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  // Fills the gap that opens when iOS bounces the scroll view.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
});

export default HeaderExtension;
