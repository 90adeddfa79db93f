import ScrollContent from '../../components/ScrollContent';
import {findConnectedAccessPoint} from '../../domain/wifi/accessPoints';
import ChannelSurvey from './ChannelSurvey';
import ScanProblemNotice from './ScanProblemNotice';
import SurveyAgeHeader from './SurveyAgeHeader';

const ChannelsTab = ({survey, link, scan}) => (
  <ScrollContent isRefreshing={scan.isRefreshing} onRefresh={scan.scanNow}>
    <ScanProblemNotice scan={scan} />
    <ChannelSurvey
      accessPoints={survey.accessPoints}
      ownAccessPoint={findConnectedAccessPoint(survey.accessPoints, link)}
      listHeader={
        <SurveyAgeHeader
          title="Congestion"
          survey={survey}
          isScanning={scan.isScanning}
        />
      }
    />
  </ScrollContent>
);

export default ChannelsTab;
