import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {summarizeDecoys} from '../../domain/honeypot/decoyStatus';
import {OBSTACLES} from '../../domain/system/obstacles';
import {useGetHoneypotStatusQuery} from '../../store/honeypotQueries';
import {useGetHardwareQuery} from '../../store/systemQueries';

const HoneypotToolCard = () => {
  const navigation = useNavigation();
  const {data: hardware} = useGetHardwareQuery();
  const {data: status} = useGetHoneypotStatusQuery();
  const summary =
    status?.decoys.length > 0 ? summarizeDecoys(status.decoys) : null;

  return (
    <ToolCard
      icon="beehive-outline"
      tone={summary?.tone}
      title="Honeypot"
      status={summary?.title ?? 'Catch network scanners'}
      unavailableReason={
        hardware?.hasWifi === false ? OBSTACLES.wifiMissing.title : null
      }
      onPress={() => navigation.navigate('Honeypot')}
    />
  );
};

export default HoneypotToolCard;
