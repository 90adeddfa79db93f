import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useGetFindingQuery} from '../../store/findingQueries';
import {useRepeatedWifiScan} from '../wifi/useRepeatedWifiScan';
import AlarmContent from './AlarmContent';

const TITLE = 'Evil-twin alarm';

const EvilTwinAlarmScreen = ({route}) => {
  const {findingId, suspectKey} = route.params;
  const findingQuery = useGetFindingQuery(findingId);
  const hasFinding = Boolean(findingQuery.data) && !findingQuery.isError;
  useRepeatedWifiScan();

  return (
    <Screen>
      {!hasFinding && <AppHeader title={TITLE} />}
      <QueryView query={findingQuery} missingTitle="This alarm was deleted">
        {finding => (
          <AlarmContent
            title={TITLE}
            finding={finding}
            suspectKey={suspectKey}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default EvilTwinAlarmScreen;
