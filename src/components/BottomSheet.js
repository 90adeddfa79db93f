import {Animated, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTransitionValue} from '../hooks/useTransitionValue';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import AppModal from './AppModal';
import AppText from './AppText';

const SLIDE_DISTANCE = 320;

// A separate component, so that it mounts and slides in each time the modal opens.
const SlidingPanel = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useTransitionValue(0, {initialValue: SLIDE_DISTANCE});

  return (
    <Animated.View
      style={[
        styles.panel,
        {paddingBottom: insets.bottom + SPACING.sm, transform: [{translateY}]},
      ]}>
      {children}
    </Animated.View>
  );
};

/**
 * A sheet with scrolling content and a pinned `footer` (a `ButtonRow`). Without a
 * `title`, pass `label` for screen readers. Other props go to `AppModal`.
 */
const BottomSheet = ({
  title,
  label = title,
  footer,
  children,
  ...modalProps
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <AppModal label={label} {...modalProps}>
      <View style={[styles.spacer, {minHeight: insets.top + SPACING.xl}]} />
      <SlidingPanel>
        <View style={styles.handle} />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {title && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </SlidingPanel>
    </AppModal>
  );
};

const useStyles = createThemedStyles(palette => ({
  spacer: {flexGrow: 1, pointerEvents: 'none'},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));

export default BottomSheet;
