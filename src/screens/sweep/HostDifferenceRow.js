import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Monospace from '../../components/Monospace';
import {getHostName} from '../../domain/hosts/hostLabels';
import {
  describeDifference,
  DIFFERENCE_TYPES,
} from '../../domain/hosts/sweepLabels';
import {getDeviceType} from '../../domain/sweep/deviceTypes';

/** A host with the `difference` that a past sweep recorded for it. */
const HostDifferenceRow = ({host}) => {
  const navigation = useNavigation();
  const {label, tone} = DIFFERENCE_TYPES[host.difference.type];

  return (
    <ListRow
      icon={getDeviceType(host.deviceType).icon}
      tone={tone}
      title={getHostName(host)}
      titleBadge={<Badge tone={tone} label={label} />}
      subtitle={<Monospace>{host.ip}</Monospace>}
      hasChevron
      onPress={() => navigation.navigate('HostProfile', {hostId: host.id})}>
      <AppText variant="secondary" color="textMuted">
        {describeDifference(host.difference)}
      </AppText>
    </ListRow>
  );
};

export default HostDifferenceRow;
