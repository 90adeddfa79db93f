import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import StateIllustration from './StateIllustration';

/** Fills a `ScrollContent` or `CardList` that has nothing to list, and says what to do next. */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) => (
  <View style={styles.container}>
    <StateIllustration icon={icon} tone={tone} />
    <AppText role="heading" variant="title" isCentered style={styles.text}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText color="textMuted" isCentered style={styles.text}>
        {message}
      </AppText>
    )}
    <View style={styles.actions}>
      {actionLabel && <Button label={actionLabel} onPress={onAction} />}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: {alignSelf: 'stretch'},
  actions: {
    minWidth: 200,
    maxWidth: '100%',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});

export default EmptyState;
