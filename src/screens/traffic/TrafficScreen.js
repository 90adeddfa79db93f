import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {UNSUPPORTED_OBSTACLE} from '../../domain/traffic/trafficObstacles';
import {useServices} from '../../store/RuntimeProvider';
import {useGetCaptureSessionsQuery} from '../../store/trafficQueries';
import CaptureBar from './CaptureBar';
import ConsentExplainer from './ConsentExplainer';
import SessionView from './SessionView';
import StartFailureState from './StartFailureState';
import {useStartCapture} from './useStartCapture';

const TITLE = 'Traffic Monitor';

const getStartLabel = ({obstacle, session}) => {
  if (obstacle) {
    return 'Try again';
  }
  return session ? 'Start a new session' : 'Agree and start';
};

const TrafficScreen = ({navigation}) => {
  const {isSupported} = useServices().traffic;
  const sessionsQuery = useGetCaptureSessionsQuery(1);
  const {dialog, obstacle, isStarting, startCapture} = useStartCapture();
  const session = sessionsQuery.isError ? null : sessionsQuery.data?.[0];

  if (!isSupported) {
    return (
      <Screen>
        <AppHeader title={TITLE} />
        <ScrollContent>
          <ObstacleState obstacle={UNSUPPORTED_OBSTACLE} />
        </ScrollContent>
      </Screen>
    );
  }

  const historyAction = {
    icon: 'history',
    label: 'Past sessions',
    onPress: () => navigation.navigate('TrafficHistory'),
  };

  return (
    <Screen>
      {session && !obstacle ? (
        <SessionView
          key={session.id}
          title={TITLE}
          session={session}
          action={historyAction}
        />
      ) : (
        <>
          <AppHeader title={TITLE} actions={[historyAction]} />
          <QueryView query={sessionsQuery}>
            {() =>
              obstacle ? (
                <StartFailureState obstacle={obstacle} />
              ) : (
                <ConsentExplainer />
              )
            }
          </QueryView>
        </>
      )}
      <CaptureBar>
        <Button
          icon="play"
          label={getStartLabel({obstacle, session})}
          isLoading={isStarting}
          onPress={startCapture}
        />
      </CaptureBar>
      {dialog}
    </Screen>
  );
};

export default TrafficScreen;
