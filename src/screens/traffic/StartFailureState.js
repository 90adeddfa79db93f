import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollContent from '../../components/ScrollContent';
import {useCommand} from '../../store/useCommand';

const StartFailureState = ({obstacle}) => {
  const [openVpnSettings] = useCommand(({system}) =>
    system.openSettingsPage('vpn'),
  );

  return (
    <ScrollContent>
      <EmptyState {...obstacle} tone="medium">
        <Button
          variant="secondary"
          label="VPN settings"
          onPress={openVpnSettings}
        />
      </EmptyState>
    </ScrollContent>
  );
};

export default StartFailureState;
