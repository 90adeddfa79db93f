import {useEffect, useEffectEvent, useRef} from 'react';
import {KeyboardAvoidingView, Modal, Platform, Pressable} from 'react-native';

import {createThemedStyles} from '../theme/createThemedStyles';

/**
 * The scrim under dialogs and sheets. `onClose` is a tap on the scrim, Android's
 * back button or VoiceOver's escape gesture, and `onHidden` runs once the modal
 * is gone. To show a modal above another, render it among the other's children.
 */
const AppModal = ({label, isVisible, onClose, onHidden, children}) => {
  const styles = useStyles();
  const wasVisibleRef = useRef(isVisible);
  const handleHidden = useEffectEvent(() => onHidden?.());

  // Only iOS dismisses asynchronously and reports it through onDismiss.
  useEffect(() => {
    if (wasVisibleRef.current && !isVisible && Platform.OS !== 'ios') {
      handleHidden();
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onHidden : undefined}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={styles.dismissArea}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles(palette => ({
  scrim: {flex: 1, backgroundColor: palette.scrim},
  dismissArea: {
    position: 'absolute',
    inset: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default AppModal;
