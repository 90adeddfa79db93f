import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Toggle from '../../components/Toggle';
import {getDecoyType} from '../../domain/honeypot/decoyPorts';
import {DECOY_STATUSES} from '../../domain/honeypot/decoyStatus';
import {useCommand} from '../../store/useCommand';

const DecoyRow = ({decoy, onPress}) => {
  const {icon, name} = getDecoyType(decoy.port);
  const {label, tone, problem} = DECOY_STATUSES[decoy.status];
  const [setEnabled] = useCommand(({honeypot}, isEnabled) =>
    honeypot.setDecoyEnabled({id: decoy.id, isEnabled}),
  );

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`Port ${decoy.port}`}
      titleBadge={<Badge label={label} tone={tone} />}
      subtitle={problem ?? name}
      control={
        <Toggle
          label={`Decoy on port ${decoy.port}`}
          value={decoy.enabled}
          onChange={setEnabled}
        />
      }
      onPress={onPress}
    />
  );
};

export default DecoyRow;
