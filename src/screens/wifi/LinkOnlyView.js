import Notice from '../../components/Notice';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import ScrollContent from '../../components/ScrollContent';
import {WIFI_OBSTACLES} from '../../domain/wifi/wifiObstacles';
import {useGetConnectionQuery} from '../../store/wifiQueries';
import AlarmNotices from '../evilTwin/AlarmNotices';
import ConnectedSection from './ConnectedSection';
import LinkDetails from './LinkDetails';
import LinkRow from './LinkRow';
import ScanProblemNotice from './ScanProblemNotice';
import SecuritySummary from './SecuritySummary';

/** The Networks tab on iOS, which reports only the connected network. */
const LinkOnlyView = ({scan}) => {
  const connectionQuery = useGetConnectionQuery();
  const {icon, title, message} = WIFI_OBSTACLES.scanUnsupported;

  return (
    <QueryView query={connectionQuery}>
      {({link}) => (
        <ScrollContent
          isRefreshing={scan.isRefreshing}
          onRefresh={scan.scanNow}>
          <AlarmNotices />
          <ScanProblemNotice scan={scan} />
          {link ? (
            <>
              <ConnectedSection>
                <LinkRow link={link} />
              </ConnectedSection>
              <SecuritySummary profile={link.profile} />
            </>
          ) : (
            <ObstacleState obstacle={WIFI_OBSTACLES.notConnected} />
          )}
          <Notice tone="neutral" icon={icon} title={title} message={message} />
          {link && <LinkDetails link={link} />}
        </ScrollContent>
      )}
    </QueryView>
  );
};

export default LinkOnlyView;
