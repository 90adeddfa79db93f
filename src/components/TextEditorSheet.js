import {useState} from 'react';

import {describeError} from '../domain/system/describeError';
import {useConfirmation} from '../hooks/useConfirmation';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ButtonRow from './ButtonRow';
import FilterChips from './FilterChips';
import TextField from './TextField';

/**
 * Edits one text value. Mount it to open it. `onSave(text)` may resolve with
 * `{error}`, a message for the user; that, or a rejection, keeps the sheet and
 * its text. `suggestions` are texts to pick with one tap.
 * Other props go to `TextField`.
 */
const TextEditorSheet = ({
  title,
  initialText = '',
  saveLabel = 'Save',
  suggestions,
  onSave,
  onClose,
  children,
  ...fieldProps
}) => {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isVisible, setIsVisible] = useState(true);
  const [discardDialog, requestConfirmation] = useConfirmation();

  const saveText = async () => {
    setIsSaving(true);
    try {
      const result = await onSave(text);
      setErrorMessage(result?.error ?? null);
      setIsVisible(Boolean(result?.error));
    } catch (error) {
      setErrorMessage(`Couldn’t save. ${describeError(error)}`);
    } finally {
      setIsSaving(false);
    }
  };

  const cancelEditing = async () => {
    const canClose =
      text === initialText ||
      (await requestConfirmation({
        title: 'Discard what you typed?',
        message: 'It hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    setIsVisible(!canClose);
  };

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onClose={cancelEditing}
      onHidden={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={cancelEditing} />
          <Button label={saveLabel} isLoading={isSaving} onPress={saveText} />
        </ButtonRow>
      }>
      <TextField
        autoFocus
        {...fieldProps}
        value={text}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={
          fieldProps.multiline || isSaving ? undefined : saveText
        }
      />
      {suggestions && (
        <FilterChips
          label="Suggestions"
          options={suggestions.map(value => ({value, label: value}))}
          value={text}
          onChange={setText}
        />
      )}
      {children}
      {discardDialog}
    </BottomSheet>
  );
};

export default TextEditorSheet;
