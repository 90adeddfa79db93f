import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import Footnote from '../../components/Footnote';
import Monospace from '../../components/Monospace';
import Notice from '../../components/Notice';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {MINUTE_MS} from '../../domain/time/units';
import {useGetRecentSignalHistoriesQuery} from '../../store/wifiQueries';
import SignalChart from '../wifi/SignalChart';
import ScanProblemNotice from '../wifi/ScanProblemNotice';
import {useRepeatedWifiScan} from '../wifi/useRepeatedWifiScan';
import SignalTrendCard from './SignalTrendCard';

const HISTORY_DURATION_MS = 15 * MINUTE_MS;

const FindBySignalScreen = ({route}) => {
  const {bssid, isAddressShared} = route.params;
  const scan = useRepeatedWifiScan();
  const historyQuery = useGetRecentSignalHistoriesQuery({
    bssids: [bssid],
    durationMs: HISTORY_DURATION_MS,
  });

  const renderMeter = ([readings]) => (
    <ScrollContent>
      <ScanProblemNotice scan={scan} />
      <SignalTrendCard readings={readings} isScanning={scan.isScanning} />
      <Footnote icon="timer-sand">
        Android allows four scans in two minutes, so expect one reading about
        every 30 seconds. Walls and people weaken a signal as much as distance.
      </Footnote>
      {isAddressShared && (
        <Notice
          tone="low"
          icon="information-outline"
          title="This address is also your own"
          message="The meter may lead you to the access point that you trust."
        />
      )}
      <SignalChart
        series={[{label: 'Suspect', color: 'severityHigh', bssid}]}
        durationMs={HISTORY_DURATION_MS}
      />
    </ScrollContent>
  );

  return (
    <Screen>
      <AppHeader title="Find it by signal">
        <AppText variant="secondary" color="onHeaderMuted">
          Following <Monospace>{bssid}</Monospace>
        </AppText>
      </AppHeader>
      {scan.obstacle ? (
        <ScrollContent>
          <ObstacleState obstacle={scan.obstacle} />
        </ScrollContent>
      ) : (
        <QueryView query={historyQuery}>{renderMeter}</QueryView>
      )}
    </Screen>
  );
};

export default FindBySignalScreen;
