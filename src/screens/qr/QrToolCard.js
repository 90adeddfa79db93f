import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {useGetHardwareQuery} from '../../store/systemQueries';

const QrToolCard = () => {
  const navigation = useNavigation();
  const {data: hardware} = useGetHardwareQuery();

  return (
    <ToolCard
      icon="qrcode-scan"
      title="QR Scanner"
      status="See the link first"
      unavailableReason={
        hardware?.hasCamera === false ? 'No camera. Paste a link instead' : null
      }
      onPress={() => navigation.navigate('QrScanner')}
    />
  );
};

export default QrToolCard;
