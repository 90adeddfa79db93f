import {useNavigation} from '@react-navigation/native';

import Footnote from '../../components/Footnote';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import {sortBeacons} from '../../domain/bluetooth/describeBeacon';
import AdvertisedData from './AdvertisedData';
import BeaconSection from './BeaconSection';
import DeviceFacts from './DeviceFacts';
import SignalCard from './SignalCard';

const DeviceContent = ({device, scanId, isInRange}) => {
  const navigation = useNavigation();

  return (
    <ScrollContent>
      {device.kind === 'tracker' && (
        <Notice
          icon="tag-outline"
          title="This may be an item tracker"
          message="Most are on someone’s keys, bag or earbuds. It matters only if it isn’t yours and travels with you."
          onPress={() =>
            navigation.navigate('Article', {articleId: 'bluetooth_tracker'})
          }
        />
      )}
      {device.malformed && (
        <Notice
          tone="neutral"
          icon="information-outline"
          title="Part of its broadcast is unreadable"
          message="Picket shows the rest. This is usually a fault in the device."
        />
      )}
      {device.type === 'ble' && device.signalHistory.length > 0 && (
        <SignalCard readings={device.signalHistory} isLive={isInRange} />
      )}
      {sortBeacons(device.beacons).map((beacon, index) => (
        <BeaconSection key={index} beacon={beacon} />
      ))}
      <DeviceFacts device={device} scanId={scanId} />
      <AdvertisedData device={device} />
      <Footnote>
        A device can claim any name, maker or type. Picket never connects to
        check.
      </Footnote>
    </ScrollContent>
  );
};

export default DeviceContent;
