import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/metrics';
import BottomSheet from './BottomSheet';
import Icon from './Icon';
import ListRow from './ListRow';

/** A menu. Options with a boolean `isSelected` form a single choice. Use `useOptionSheet`. */
const OptionSheet = ({options, onSelect, ...sheetProps}) => (
  <BottomSheet {...sheetProps}>
    <View style={styles.options}>
      {options.map(option => (
        <ListRow
          key={option.key ?? option.label}
          role={option.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={option.isSelected}
          icon={option.icon}
          tone={option.isDestructive ? 'high' : 'primary'}
          title={option.label}
          subtitle={option.description}
          trailing={option.isSelected && <Icon name="check" color="primary" />}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  </BottomSheet>
);

const styles = StyleSheet.create({
  options: {marginHorizontal: -SPACING.lg},
});

export default OptionSheet;
