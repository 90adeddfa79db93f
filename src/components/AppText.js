import {StyleSheet, Text} from 'react-native';

import {usePalette} from '../theme/ThemeProvider';
import {MONOSPACE_STYLE, TEXT_VARIANTS} from '../theme/typography';

/** `variant` is a key of `TEXT_VARIANTS`, and `color` a palette key. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isMonospace = false,
  isCentered = false,
  style,
  ...textProps
}) => {
  const palette = usePalette();

  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        {color: palette[color]},
        isMonospace && styles.monospace,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  monospace: MONOSPACE_STYLE,
  centered: {textAlign: 'center'},
});

export default AppText;
