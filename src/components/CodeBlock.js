import {View} from 'react-native';

import {useCopyText} from '../hooks/useCopyText';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

/** Raw text or hex with a copy button. `copiedText` defaults to `text`. */
const CodeBlock = ({label, text, copiedText = text}) => {
  const styles = useStyles();
  const copyText = useCopyText();

  return (
    <View style={styles.block}>
      <View style={styles.text}>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        <AppText isMonospace style={styles.code}>
          {text}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        size={20}
        color="text"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => copyText(copiedText)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  block: {
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surfaceMuted,
  },
  text: {flex: 1, gap: 2, paddingVertical: SPACING.md},
  code: {fontSize: 14},
}));

export default CodeBlock;
