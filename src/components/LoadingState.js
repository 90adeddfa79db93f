import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import AppText from './AppText';

const LoadingState = ({message}) => {
  const palette = usePalette();

  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? 'Loading'}
        size="large"
        color={palette.primary}
      />
      {message && (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});

export default LoadingState;
