import AppHeader from '../../components/AppHeader';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {getAccessPointKey} from '../../domain/wifi/accessPoints';
import {useGetSurveyWithBssidQuery} from '../../store/wifiQueries';
import AccessPointDetail from './AccessPointDetail';

/**
 * Shows `bssid` as last seen, or as the past survey `surveyId` saw it.
 * `accessPointKey` chooses among several rows with that BSSID.
 */
const AccessPointScreen = ({route}) => {
  const {bssid, accessPointKey, surveyId} = route.params;
  const surveyQuery = useGetSurveyWithBssidQuery({bssid, surveyId});

  const survey = surveyQuery.data;
  const rows = survey?.accessPoints.filter(row => row.bssid === bssid) ?? [];
  const accessPoint =
    rows.find(row => getAccessPointKey(row) === accessPointKey) ?? rows[0];

  if (accessPoint) {
    return (
      <Screen>
        <AccessPointDetail
          accessPoint={accessPoint}
          survey={survey}
          surveyId={surveyId}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <AppHeader title="Access point" />
      <QueryView query={surveyQuery}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="access-point-off"
              tone="neutral"
              title="Not in any survey"
              message="This access point will appear here after a scan finds it."
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default AccessPointScreen;
