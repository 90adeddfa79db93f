import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import HeaderTabs from '../../components/HeaderTabs';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {formatDateTime} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {useGetSurveyQuery} from '../../store/wifiQueries';
import ChannelSurvey from './ChannelSurvey';
import {describeSurvey} from './describeSurvey';
import NetworkList from './NetworkList';
import {SURVEY_TABS} from './surveyTabs';
import {useAccessPointRenderer} from './useAccessPointRenderer';
import {useListOptions} from './useListOptions';

const PastSurveyScreen = ({navigation, route}) => {
  const {surveyId} = route.params;
  const now = useNow(MINUTE_MS);
  const [tab, setTab] = useState('networks');
  const listOptions = useListOptions();
  const surveyQuery = useGetSurveyQuery(surveyId);
  const survey = surveyQuery.data;
  const renderRow = useAccessPointRenderer({survey, surveyId});

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this survey?'},
    async ({wifi}) => {
      await wifi.deleteSurvey(surveyId);
      navigation.goBack();
    },
  );
  const actions = [
    ...(tab === 'networks' ? listOptions.headerActions : []),
    {icon: 'trash-can-outline', label: 'Delete survey', onPress: confirmDelete},
  ];

  const renderTab = ({accessPoints, connectedBssid}) =>
    tab === 'networks' ? (
      <NetworkList
        accessPoints={accessPoints}
        listOptions={listOptions}
        renderRow={renderRow}
      />
    ) : (
      <ScrollContent>
        <ChannelSurvey
          accessPoints={accessPoints}
          ownAccessPoint={accessPoints.find(
            ({bssid}) => bssid === connectedBssid,
          )}
          surveyId={surveyId}
          listHeader={<SectionHeader title="Congestion" />}
        />
      </ScrollContent>
    );

  return (
    <Screen>
      <AppHeader
        title="Survey"
        actions={survey ? actions : []}
        tabs={
          survey && (
            <HeaderTabs options={SURVEY_TABS} value={tab} onChange={setTab} />
          )
        }>
        {survey && (
          <AppText variant="secondary" color="onHeaderMuted">
            {formatDateTime(survey.scannedAt, now)} · {describeSurvey(survey)}
          </AppText>
        )}
      </AppHeader>
      <QueryView query={surveyQuery} missingTitle="This survey was deleted">
        {renderTab}
      </QueryView>
      {listOptions.sortSheet}
      {deleteDialog}
    </Screen>
  );
};

export default PastSurveyScreen;
