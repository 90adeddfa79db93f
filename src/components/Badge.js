import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import {TONES} from '../theme/tones';
import AppText from './AppText';

const Badge = ({label, tone = 'neutral'}) => {
  const palette = usePalette();
  const {foreground, background} = TONES[tone];

  return (
    <View style={[styles.badge, {backgroundColor: palette[background]}]}>
      <AppText variant="captionStrong" color={foreground} isCentered>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
});

export default Badge;
