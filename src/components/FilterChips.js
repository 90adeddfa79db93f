import {ScrollView, View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among `options`, a list of `{value, label}`. */
const FilterChips = ({label, options, value, onChange}) => {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(palette => ({
  // The row scrolls from edge to edge, through the screen's margins.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.sm,
  },
  row: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  selectedChip: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
}));

export default FilterChips;
