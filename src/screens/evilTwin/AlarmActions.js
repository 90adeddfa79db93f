import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import {useCommand} from '../../store/useCommand';

const AlarmActions = ({finding, onApprove, onReopen, onOpenNetwork}) => {
  const {status, evidence} = finding;
  const [openWifiSettings] = useCommand(({system}) =>
    system.openSettingsPage('wifi'),
  );

  // Reopening would not withdraw the approval. The network's screen can.
  if (status === 'resolved' && evidence.incident.isApproved) {
    return (
      <ActionBar>
        <Button
          variant="secondary"
          icon="shield-check-outline"
          label="Review what you trust"
          onPress={onOpenNetwork}
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {status !== 'resolved' && (
        <Button variant="secondary" label="It’s mine" onPress={onApprove} />
      )}
      {status === 'open' ? (
        <Button label="Wi-Fi settings" onPress={openWifiSettings} />
      ) : (
        <Button
          variant="secondary"
          icon="restore"
          label="Reopen"
          onPress={onReopen}
        />
      )}
    </ActionBar>
  );
};

export default AlarmActions;
