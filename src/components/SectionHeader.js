import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, SPACING} from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

const SectionHeader = ({title, actionLabel, onAction}) => (
  <View style={styles.row}>
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      style={styles.title}>
      {title}
    </AppText>
    {actionLabel && (
      <Touchable onPress={onAction} style={styles.action}>
        <AppText variant="label" color="primary">
          {actionLabel}
        </AppText>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  // The negative margins let the touch target overlap the gaps around the row.
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, paddingVertical: SPACING.md},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
  },
});

export default SectionHeader;
