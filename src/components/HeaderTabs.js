import {View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{value, label}`. */
const HeaderTabs = ({options, value, onChange}) => {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              variant="label"
              color={isSelected ? 'onHeader' : 'onHeaderMuted'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  row: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: palette.headerAccent},
}));

export default HeaderTabs;
