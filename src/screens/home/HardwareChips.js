import HeaderChips from '../../components/HeaderChips';
import {useGetHardwareQuery} from '../../store/systemQueries';

const HARDWARE_CHIPS = [
  {feature: 'hasWifi', icon: 'wifi', name: 'Wi-Fi'},
  {feature: 'hasBle', icon: 'bluetooth', name: 'BLE'},
  {feature: 'hasClassicBluetooth', icon: 'bluetooth-audio', name: 'Classic'},
  {feature: 'hasNfc', icon: 'nfc', name: 'NFC'},
  {feature: 'hasCamera', icon: 'camera-outline', name: 'Camera'},
];

const HardwareChips = () => {
  const {data: hardware} = useGetHardwareQuery();
  if (!hardware) {
    return null;
  }

  const chips = HARDWARE_CHIPS.map(({feature, icon, name}) => ({
    icon,
    label: hardware[feature] ? name : `No ${name}`,
    isMuted: !hardware[feature],
  }));
  return <HeaderChips chips={chips} />;
};

export default HardwareChips;
