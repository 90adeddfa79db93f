import TextEditorSheet from '../../components/TextEditorSheet';
import {MAX_PORT_TEXT_LENGTH} from '../../domain/honeypot/decoyPorts';
import {MAX_PORT, MIN_PORT} from '../../domain/honeypot/honeypotLimits';
import {useServices} from '../../store/RuntimeProvider';

/** Mount it to open it. */
const AddDecoySheet = ({onClose}) => {
  const {honeypot} = useServices();

  return (
    <TextEditorSheet
      title="Add a decoy"
      label="Port number"
      hint={`From ${MIN_PORT} to ${MAX_PORT}, such as 8081.`}
      keyboardType="number-pad"
      returnKeyType="done"
      maxLength={MAX_PORT_TEXT_LENGTH}
      saveLabel="Add decoy"
      onSave={honeypot.addDecoy}
      onClose={onClose}
    />
  );
};

export default AddDecoySheet;
