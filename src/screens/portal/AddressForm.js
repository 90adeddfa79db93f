import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/TextField';

const AddressForm = ({address, error, isPending, onChange, onSubmit}) => (
  <Card>
    <TextField
      label="Sign-in page address"
      hint="If your phone shows a sign-in screen, it’s at the top."
      placeholder="wifi.example.net"
      value={address}
      error={error}
      inputMode="url"
      enterKeyHint="go"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
    <Button
      variant="secondary"
      label={isPending ? 'Checking…' : 'Check this address'}
      isLoading={isPending}
      onPress={onSubmit}
    />
  </Card>
);

export default AddressForm;
