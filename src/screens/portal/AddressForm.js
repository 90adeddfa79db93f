import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/TextField';

const AddressForm = ({address, error, isPending, onChange, onSubmit}) => (
  <Card>
    <TextField
      label="Sign-in page address"
      hint="It’s at the top of your phone’s Wi-Fi sign-in screen."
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
