import {ScrollView, View} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import IconTile from './IconTile';

/** A question with two answers. Use `useConfirmation` or `useDeletion`. */
const ConfirmationDialog = ({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isVisible,
  onConfirm,
  onCancel,
  onHidden,
}) => {
  const styles = useStyles();

  return (
    <AppModal
      label={title}
      isVisible={isVisible}
      onClose={onCancel}
      onHidden={onHidden}>
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {icon && (
            <IconTile
              icon={icon}
              size={48}
              tone={isDestructive ? 'high' : 'primary'}
            />
          )}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </ScrollView>
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </AppModal>
  );
};

const useStyles = createThemedStyles(palette => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    margin: 'auto',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  content: {gap: SPACING.md},
}));

export default ConfirmationDialog;
