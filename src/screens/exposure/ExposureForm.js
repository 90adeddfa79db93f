import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ObstacleNotice from '../../components/ObstacleNotice';
import TextField from '../../components/TextField';
import PasswordField from './PasswordField';
import {useExposureCheck} from './useExposureCheck';

const BUTTON_LABELS = {email: 'Check address', password: 'Check password'};

const ExposureForm = ({targetKind, sourceUrl, input, onChangeInput}) => {
  const check = useExposureCheck({
    targetKind,
    sourceUrl,
    onChecked: () => onChangeInput(''),
  });
  const submitInput = () => check.runCheck(input);
  const idleLabel = check.hasFailed ? 'Try again' : BUTTON_LABELS[targetKind];

  const fieldProps = {
    value: input,
    error: check.inputError,
    readOnly: check.isChecking,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    enterKeyHint: 'search',
    onSubmitEditing: submitInput,
    onChangeText: text => {
      check.clearOutcome();
      onChangeInput(text);
    },
  };

  return (
    <>
      {check.obstacle && <ObstacleNotice obstacle={check.obstacle} />}
      <Card>
        {targetKind === 'email' ? (
          <TextField
            {...fieldProps}
            label="E-mail address"
            hint="See which known breaches include it."
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
          />
        ) : (
          <PasswordField {...fieldProps} />
        )}
        <Button
          icon={check.hasFailed ? 'refresh' : 'magnify'}
          label={check.isChecking ? 'Checking…' : idleLabel}
          isLoading={check.isChecking}
          onPress={submitInput}
        />
        {check.notCheckedMessage && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="secondaryStrong"
            color="severityMedium"
            isCentered>
            {check.notCheckedMessage}
          </AppText>
        )}
      </Card>
    </>
  );
};

export default ExposureForm;
