import AppHeader from '../../components/AppHeader';
import HeaderChips from '../../components/HeaderChips';
import HeaderStats from '../../components/HeaderStats';
import ScrollContent from '../../components/ScrollContent';
import {formatAge, formatDateTime} from '../../domain/time/timeFormat';
import {
  findConnectedAccessPoint,
  isRecentRow,
} from '../../domain/wifi/accessPoints';
import {getConnectedProfile} from '../../domain/wifi/assessLinkSecurity';
import {
  formatBand,
  formatRssi,
  formatSsid,
  getSignalLevel,
} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useGetConnectionQuery} from '../../store/wifiQueries';
import AlarmNotices from '../evilTwin/AlarmNotices';
import TrustNetworkAction from '../evilTwin/TrustNetworkAction';
import {useAccessPointMarks} from '../evilTwin/useAccessPointMarks';
import AccessPointFacts from './AccessPointFacts';
import LinkDetails from './LinkDetails';
import SameNameSection from './SameNameSection';
import ScanProblemNotice from './ScanProblemNotice';
import SecuritySummary from './SecuritySummary';
import SignalHistory from './SignalHistory';
import {useRepeatedWifiScan} from './useRepeatedWifiScan';

const buildStats = ({rssi, band, channel}) => [
  {value: formatRssi(rssi), label: `${getSignalLevel(rssi).label} signal`},
  {
    value: formatBand(band),
    label: `Channel ${channel ?? 'unknown'}`,
  },
];

const AccessPointDetail = ({accessPoint, survey, surveyId}) => {
  const isPast = surveyId !== undefined;
  const now = useNow();
  const scan = useRepeatedWifiScan({isEnabled: !isPast});
  const mark = useAccessPointMarks()(accessPoint);
  const link = useGetConnectionQuery().data?.link ?? null;

  const {ssid, bssid, seenAt} = accessPoint;
  const isSuspect = mark === 'suspect';
  const isConnected =
    !isPast &&
    findConnectedAccessPoint(survey.accessPoints, link) === accessPoint;
  const isOutOfDate = !isPast && !isRecentRow(accessPoint, now);
  const chips = [
    isConnected && {icon: 'wifi-check', label: 'Connected'},
    mark === 'trusted' && {icon: 'shield-check', label: 'Trusted'},
    isSuspect && {icon: 'alert', label: 'Possible twin'},
    isOutOfDate && {
      icon: 'clock-outline',
      label: `Last seen ${formatAge(seenAt, now)}`,
    },
    isPast && {icon: 'history', label: formatDateTime(seenAt, now)},
  ].filter(Boolean);

  return (
    <>
      <AppHeader title={formatSsid(ssid)}>
        <HeaderStats stats={buildStats(accessPoint)} />
        {chips.length > 0 && <HeaderChips chips={chips} />}
      </AppHeader>
      <ScrollContent
        isRefreshing={scan.isRefreshing}
        onRefresh={isPast ? undefined : scan.scanNow}>
        {isSuspect && <AlarmNotices />}
        {!isPast && <ScanProblemNotice scan={scan} />}
        <SecuritySummary
          profile={
            isConnected
              ? getConnectedProfile(link, survey.accessPoints)
              : accessPoint.profile
          }
          isSuspect={isSuspect}
        />
        {isConnected && <TrustNetworkAction />}
        {!isPast && (
          <SignalHistory
            bssid={bssid}
            color={isSuspect ? 'severityHigh' : 'primary'}
          />
        )}
        <AccessPointFacts accessPoint={accessPoint} survey={survey} />
        {isConnected && <LinkDetails link={link} />}
        <SameNameSection
          accessPoint={accessPoint}
          survey={survey}
          surveyId={surveyId}
        />
      </ScrollContent>
    </>
  );
};

export default AccessPointDetail;
