import {StyleSheet} from 'react-native';

import {useCopyText} from '../hooks/useCopyText';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** A label and its value. A long press copies the value. */
const DetailRow = ({label, value, isMonospace, valueColor}) => {
  const copyText = useCopyText();

  return (
    <Touchable
      accessibilityHint="Long press to copy"
      onLongPress={() => copyText(String(value))}
      style={styles.row}>
      <AppText color="textMuted" style={styles.text}>
        {label}
      </AppText>
      <AppText color={valueColor} isMonospace={isMonospace} style={styles.text}>
        {value}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps to the next line.
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {maxWidth: '100%', fontSize: 14},
});

export default DetailRow;
