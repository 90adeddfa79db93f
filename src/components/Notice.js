import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import {TONES} from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tinted message. With `onPress` it shows `actionLabel`, or else a chevron. */
const Notice = ({
  tone = 'medium',
  icon,
  title,
  message,
  actionLabel,
  onPress,
  hasChevron = Boolean(onPress) && !actionLabel,
  ...containerProps
}) => {
  const palette = usePalette();
  const {foreground, background} = TONES[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      {...containerProps}
      onPress={onPress}
      style={[styles.notice, {backgroundColor: palette[background]}]}>
      <Icon name={icon} size={24} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        {Boolean(message) && <AppText variant="secondary">{message}</AppText>}
      </View>
      {onPress && actionLabel && (
        <AppText variant="bodyStrong" color={foreground}>
          {actionLabel}
        </AppText>
      )}
      {hasChevron && <Icon name="chevron-right" color={foreground} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: {flex: 1},
});

export default Notice;
