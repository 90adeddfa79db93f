import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';

/** A quiet line of explanation below a card. */
const Footnote = ({icon, isCentered = false, children}) => (
  <View style={[styles.row, isCentered && styles.centeredRow]}>
    {icon && <Icon name={icon} size={16} color="textMuted" />}
    <AppText variant="secondary" color="textMuted" style={styles.text}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs},
  centeredRow: {justifyContent: 'center', paddingVertical: SPACING.sm},
  text: {flexShrink: 1},
});

export default Footnote;
