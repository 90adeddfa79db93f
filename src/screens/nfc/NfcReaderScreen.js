import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useGetNfcObstacleQuery} from '../../store/nfcQueries';
import TagReader from './TagReader';

const NfcReaderScreen = ({navigation}) => {
  const obstacleQuery = useGetNfcObstacleQuery();
  const historyAction = {
    icon: 'history',
    label: 'Past tags',
    onPress: () => navigation.navigate('NfcHistory'),
  };

  const renderObstacle = obstacle => (
    <ScrollContent>
      <ObstacleState obstacle={obstacle}>
        {obstacle.fix === null && (
          <Button
            variant="secondary"
            label="Open QR Scanner"
            onPress={() => navigation.replace('QrScanner')}
          />
        )}
      </ObstacleState>
    </ScrollContent>
  );

  return (
    <Screen>
      <AppHeader title="NFC Reader" actions={[historyAction]} />
      <QueryView query={obstacleQuery}>
        {obstacle => (obstacle ? renderObstacle(obstacle) : <TagReader />)}
      </QueryView>
    </Screen>
  );
};

export default NfcReaderScreen;
