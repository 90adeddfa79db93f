import {View} from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';

const MAX_DISPLAYED_COUNT = 99;
// Five labels must fit side by side at 320 dp.
const MAX_FONT_SCALE = 1.2;

const TabBarItem = ({label, icon, openCount, isSelected, onPress}) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={openCount > 0 ? `${label}, ${openCount} open` : label}
      onPress={onPress}
      style={styles.item}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      {openCount > 0 && (
        <View style={styles.count}>
          <AppText
            variant="captionStrong"
            color="onPrimary"
            allowFontScaling={false}
            isCentered>
            {openCount > MAX_DISPLAYED_COUNT
              ? `${MAX_DISPLAYED_COUNT}+`
              : openCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(palette => ({
  item: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6},
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  selectedIndicator: {backgroundColor: palette.primaryTint},
  count: {
    position: 'absolute',
    top: 5,
    left: '54%',
    minWidth: 16,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
  },
}));

export default TabBarItem;
