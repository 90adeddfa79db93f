import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/metrics';
import AppText from './AppText';

/** Two or three `{value, label}` figures inside the header. */
const HeaderStats = ({stats}) => (
  <View style={styles.row}>
    {stats.map(({value, label}) => (
      <View key={label} accessible style={styles.stat}>
        <AppText variant="headline" color="onHeader">
          {value}
        </AppText>
        <AppText variant="secondary" color="onHeaderMuted">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  stat: {flexGrow: 1, minWidth: '26%', maxWidth: '100%'},
});

export default HeaderStats;
