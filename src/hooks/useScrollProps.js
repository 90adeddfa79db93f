import {RefreshControl} from 'react-native';

import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import {useBottomInset} from './useBottomInset';

/** The margins, keyboard handling and pull to refresh of a screen's scroll view. */
export const useScrollProps = ({isRefreshing = false, onRefresh, gap}) => {
  const palette = usePalette();
  const bottomInset = useBottomInset();

  return {
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      padding: SPACING.lg,
      paddingBottom: SPACING.lg + bottomInset,
    },
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll content that has no controls.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={palette.primary}
        colors={[palette.primary]}
        progressBackgroundColor={palette.surface}
      />
    ),
  };
};
