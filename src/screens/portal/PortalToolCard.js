import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {VERDICTS} from '../../domain/portal/verdicts';
import {OBSTACLES} from '../../domain/system/obstacles';
import {useGetPortalStatusQuery} from '../../store/portalQueries';
import {useGetHardwareQuery} from '../../store/systemQueries';

const describeStatus = status => {
  if (status?.check) {
    return VERDICTS[status.check.verdict];
  }
  return status?.link?.hasCaptivePortal
    ? {tone: 'medium', label: 'This Wi-Fi wants a sign-in'}
    : {tone: 'primary', label: 'Check a Wi-Fi sign-in page'};
};

const PortalToolCard = () => {
  const navigation = useNavigation();
  const {data: hardware} = useGetHardwareQuery();
  const {data: status} = useGetPortalStatusQuery();
  const {tone, label} = describeStatus(status);

  return (
    <ToolCard
      icon="web-check"
      tone={tone}
      title="Captive Portal"
      status={label}
      unavailableReason={
        hardware?.hasWifi === false ? OBSTACLES.wifiMissing.title : null
      }
      onPress={() => navigation.navigate('CaptivePortal')}
    />
  );
};

export default PortalToolCard;
