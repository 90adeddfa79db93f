import LoadingState from '../../components/LoadingState';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import ScrollContent from '../../components/ScrollContent';
import {OBSTACLES} from '../../domain/system/obstacles';
import {WIFI_OBSTACLES} from '../../domain/wifi/wifiObstacles';
import {useServices} from '../../store/RuntimeProvider';
import {useGetConnectionQuery} from '../../store/wifiQueries';
import ChannelsTab from './ChannelsTab';
import LinkOnlyView from './LinkOnlyView';
import NetworksTab from './NetworksTab';
import NoSurveyState from './NoSurveyState';
import ScanBlockedState from './ScanBlockedState';

/** With Wi-Fi off, the last survey stays below a banner. Other obstacles replace it. */
export const canShowSurvey = (survey, obstacle) =>
  Boolean(survey) &&
  (obstacle === null || obstacle?.code === OBSTACLES.wifiOff.code);

/** The Networks or Channels tab, or the state that stands in for it. */
const LiveSurvey = ({tab, scan, surveyQuery, listOptions}) => {
  const canListNetworks = useServices().wifi.canListNetworks();
  const link = useGetConnectionQuery().data?.link ?? null;

  if (!canListNetworks && tab === 'channels') {
    return (
      <ScrollContent>
        <ObstacleState obstacle={WIFI_OBSTACLES.scanUnsupported} />
      </ScrollContent>
    );
  }
  if (scan.obstacle === undefined) {
    return <LoadingState />;
  }

  const renderSurvey = survey => {
    if (scan.obstacle && !canShowSurvey(survey, scan.obstacle)) {
      return (
        <ScanBlockedState
          obstacle={scan.obstacle}
          hasSurveys={survey !== null}
        />
      );
    }
    if (!canListNetworks) {
      return <LinkOnlyView scan={scan} />;
    }
    if (survey === null) {
      return <NoSurveyState scan={scan} isLoading={surveyQuery.isFetching} />;
    }
    return tab === 'channels' ? (
      <ChannelsTab survey={survey} link={link} scan={scan} />
    ) : (
      <NetworksTab
        survey={survey}
        link={link}
        scan={scan}
        listOptions={listOptions}
      />
    );
  };

  return <QueryView query={surveyQuery}>{renderSurvey}</QueryView>;
};

export default LiveSurvey;
