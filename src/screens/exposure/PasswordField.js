import {useState} from 'react';

import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import {isCommonPassword} from '../../domain/exposure/isCommonPassword';

/** A password input that warns about a common password as it is typed. */
const PasswordField = fieldProps => {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <>
      <TextField
        {...fieldProps}
        label="Password to check"
        hint="See whether it appears in a known breach."
        autoComplete="off"
        secureTextEntry={!isRevealed}
        // Keeps an Android keyboard from learning the revealed text.
        keyboardType={isRevealed ? 'visible-password' : undefined}
        control={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      {isCommonPassword(fieldProps.value) && (
        <Notice
          role="alert"
          aria-live="polite"
          tone="high"
          icon="key-alert-outline"
          title="This is a common password"
          message="Attackers try it first. Picket found it in a list on this phone, and saved nothing."
        />
      )}
    </>
  );
};

export default PasswordField;
