import {useState} from 'react';
import {TextInput, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import {buildInputStyle} from '../theme/sharedStyles';
import {usePalette} from '../theme/ThemeProvider';
import AppText from './AppText';

/** A labelled input with its `error`, or else its `hint`, below it. */
const TextField = ({label, hint, error, control, ...inputProps}) => {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="textMuted">
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error && styles.invalidFrame,
        ]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {control}
      </View>
      {error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="severityHigh">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  field: {gap: 6},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    backgroundColor: palette.surface,
  },
  focusedFrame: {
    borderColor: palette.primary,
    boxShadow: `inset 0 0 0 1px ${palette.primary}`,
  },
  invalidFrame: {
    borderColor: palette.severityHigh,
    boxShadow: `inset 0 0 0 1px ${palette.severityHigh}`,
  },
  input: buildInputStyle(palette),
  multilineInput: {
    minHeight: 112,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));

export default TextField;
