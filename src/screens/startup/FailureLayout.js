import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {usePalette} from '../../theme/ThemeProvider';

/** A full-screen `EmptyState` for a failure outside the navigator. */
const FailureLayout = ({error, ...stateProps}) => {
  const insets = useSafeAreaInsets();
  const palette = usePalette();

  return (
    <Screen>
      <View style={{height: insets.top, backgroundColor: palette.header}} />
      <ScrollContent>
        <EmptyState tone="medium" actionLabel="Try again" {...stateProps} />
        <AppText
          selectable
          variant="caption"
          color="textMuted"
          isMonospace
          isCentered>
          {error.message}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};

export default FailureLayout;
