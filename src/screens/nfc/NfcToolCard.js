import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {useGetNfcObstacleQuery} from '../../store/nfcQueries';

const NfcToolCard = () => {
  const navigation = useNavigation();
  const {data: obstacle} = useGetNfcObstacleQuery();

  return (
    <ToolCard
      icon="nfc-variant"
      title="NFC Reader"
      status={obstacle?.title ?? 'See what a tag holds'}
      unavailableReason={
        obstacle?.code === 'nfc_missing' ? obstacle.title : null
      }
      onPress={() => navigation.navigate('NfcReader')}
    />
  );
};

export default NfcToolCard;
