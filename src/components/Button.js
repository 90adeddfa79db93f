import {ActivityIndicator, StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryTint', foreground: 'primary'},
  danger: {background: 'severityHigh', foreground: 'onPrimary'},
  header: {background: 'onHeader', foreground: 'onHeaderButton'},
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  onPress,
  style,
}) => {
  const palette = usePalette();
  const {background, foreground} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, {backgroundColor: palette[background]}, style]}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={palette[foreground]} />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: {flexShrink: 1},
});

export default Button;
