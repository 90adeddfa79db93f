import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import HeaderStats from '../../components/HeaderStats';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import {formatNumber} from '../../domain/text/numberFormat';
import {getAccessPointKey} from '../../domain/wifi/accessPoints';
import {calculateChannelLoad} from '../../domain/wifi/channelCongestion';
import {
  CONGESTION_LEVELS,
  describeChannelLoad,
} from '../../domain/wifi/congestionLabels';
import {formatBand} from '../../domain/wifi/wifiLabels';
import {useGetSurveyQuery} from '../../store/wifiQueries';
import {useAccessPointRenderer} from './useAccessPointRenderer';
import {useRepeatedWifiScan} from './useRepeatedWifiScan';

/** The networks on one channel: now, or in the past survey `surveyId`. */
const WifiChannelScreen = ({route}) => {
  const {band, channel, surveyId} = route.params;
  const isPast = surveyId !== undefined;
  useRepeatedWifiScan({isEnabled: !isPast});
  const surveyQuery = useGetSurveyQuery(surveyId);

  const survey = surveyQuery.data;
  const load =
    survey && calculateChannelLoad(survey.accessPoints, {band, channel});
  const renderRow = useAccessPointRenderer({survey, surveyId});

  return (
    <Screen>
      <AppHeader title={`Channel ${channel}`}>
        {load && (
          <HeaderStats
            stats={[
              {
                value: CONGESTION_LEVELS[load.congestion].label,
                label: 'Congestion',
              },
              {value: formatNumber(load.totalCount), label: 'Sharing it'},
              {value: formatBand(band), label: 'Band'},
            ]}
          />
        )}
      </AppHeader>
      <QueryView query={surveyQuery} missingTitle="This survey was deleted">
        {() => (
          <CardList
            items={[
              ...load.directAccessPoints,
              ...load.overlappingAccessPoints,
            ]}
            getKey={getAccessPointKey}
            renderRow={renderRow}
            header={
              load.totalCount > 0 && (
                <SectionHeader title={describeChannelLoad(load)} />
              )
            }
            emptyState={
              <EmptyState
                icon="chart-bar"
                tone="pass"
                title="This channel is clear"
                message="The latest scan found no network on it."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default WifiChannelScreen;
