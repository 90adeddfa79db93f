import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import {getDeviceType} from '../../domain/sweep/deviceTypes';

const formatOpenPortCount = ({openPorts, isPortScanComplete}) => {
  if (isPortScanComplete) {
    return String(openPorts.length);
  }
  return openPorts.length > 0 ? `${openPorts.length}+` : '?';
};

const HostStats = ({host}) => (
  <HeaderExtension>
    <HeaderStats
      stats={[
        {
          value: host.riskScore,
          label: host.isRisky ? 'Risk · flagged' : 'Risk · not flagged',
        },
        {
          value: formatOpenPortCount(host),
          label: host.openPorts.length === 1 ? 'Open port' : 'Open ports',
        },
        {
          value: getDeviceType(host.deviceType).label,
          label: host.deviceType ? 'Best guess' : 'Device type',
        },
      ]}
    />
  </HeaderExtension>
);

export default HostStats;
