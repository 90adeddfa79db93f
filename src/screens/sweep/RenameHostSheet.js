import TextEditorSheet from '../../components/TextEditorSheet';
import {getDiscoveredName} from '../../domain/hosts/hostLabels';
import {useServices} from '../../store/RuntimeProvider';

const RenameHostSheet = ({host, onClose}) => {
  const {hosts} = useServices();

  return (
    <TextEditorSheet
      title="Rename this device"
      label="Device name"
      hint="Leave it empty to use the name that Picket found."
      placeholder={getDiscoveredName(host)}
      autoCapitalize="sentences"
      enterKeyHint="done"
      initialText={host.label ?? ''}
      onSave={label => hosts.renameHost({id: host.id, label})}
      onClose={onClose}
    />
  );
};

export default RenameHostSheet;
