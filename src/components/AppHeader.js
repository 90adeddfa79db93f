import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeProvider';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * The coloured header. Stacked screens get a back button.
 * `actions` is a list of `IconButton` props, `children` is shown below the
 * title with the screen's margins, and `tabs` along the bottom edge.
 */
const AppHeader = ({title, actions = [], color = 'header', tabs, children}) => {
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasBackButton = navigation.getState().type === 'stack';

  return (
    <View style={{paddingTop: insets.top, backgroundColor: palette[color]}}>
      <View style={styles.titleRow}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label="Back"
            color="onHeader"
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          style={[styles.title, !hasBackButton && styles.leadingTitle]}>
          {title}
        </AppText>
        {actions.map(action => (
          <IconButton key={action.label} color="onHeader" {...action} />
        ))}
      </View>
      {children && <View style={styles.content}>{children}</View>}
      {tabs}
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, marginHorizontal: SPACING.xs, marginVertical: SPACING.sm},
  leadingTitle: {marginLeft: SPACING.md},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});

export default AppHeader;
