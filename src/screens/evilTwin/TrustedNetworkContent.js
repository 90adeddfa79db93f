import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import Button from '../../components/Button';
import CardList from '../../components/CardList';
import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import SectionHeader from '../../components/SectionHeader';
import {formatApprovedName} from '../../domain/evilTwin/accessPointLabels';
import {findStrongestProfile} from '../../domain/evilTwin/trustedNetwork';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatAge} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {formatShortSecurity} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import AlarmControls from './AlarmControls';
import AlarmNotice from './AlarmNotice';
import ApprovedLookalikes from './ApprovedLookalikes';
import IpBaselineSection from './IpBaselineSection';
import KnownAccessPointRow from './KnownAccessPointRow';
import NetworkHistory from './NetworkHistory';
import {useAccessPointMenu} from './useAccessPointMenu';
import {useAlarm} from './useAlarm';
import {useAlarmHealth} from './useAlarmHealth';

const COLLAPSED_ROW_COUNT = 8;

const formatCheckAge = (lastCheckAt, now) => {
  if (!lastCheckAt) {
    return 'None yet';
  }
  return now - lastCheckAt < MINUTE_MS
    ? 'Just now'
    : formatAge(lastCheckAt, now);
};

const buildStats = ({accessPoints}, health, now) => [
  {
    value: formatShortSecurity(findStrongestProfile(accessPoints)),
    label: 'Expected security',
  },
  {
    value: formatNumber(accessPoints.length),
    label: accessPoints.length === 1 ? 'Access point' : 'Access points',
  },
  {value: formatCheckAge(health?.lastCheckAt, now), label: 'Last check'},
];

const TrustedNetworkContent = ({network}) => {
  const navigation = useNavigation();
  const now = useNow();
  const health = useAlarmHealth();
  const alarm = useAlarm(network.id);
  const [menuModals, showMenu] = useAccessPointMenu(network);
  const [isExpanded, setIsExpanded] = useState(false);
  const {id, accessPoints, approvedLookalikes, history} = network;
  const visibleAccessPoints = isExpanded
    ? accessPoints
    : accessPoints.slice(0, COLLAPSED_ROW_COUNT);

  const header = (
    <>
      <HeaderExtension>
        <HeaderStats stats={buildStats(network, health, now)} />
      </HeaderExtension>
      {alarm && <AlarmNotice alarm={alarm} />}
      <AlarmControls network={network} health={health} />
      <SectionHeader
        title="Known access points"
        actionLabel="Add by walking"
        onAction={() =>
          navigation.navigate('AddByWalking', {trustedNetworkId: id})
        }
      />
    </>
  );
  const footer = (
    <>
      {visibleAccessPoints.length < accessPoints.length && (
        <Button
          variant="secondary"
          label={`Show all ${formatNumber(accessPoints.length)}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {approvedLookalikes.length > 0 && (
        <ApprovedLookalikes network={network} />
      )}
      <IpBaselineSection network={network} />
      {history.length > 0 && <NetworkHistory network={network} now={now} />}
    </>
  );

  return (
    <>
      <CardList
        items={visibleAccessPoints}
        getKey={accessPoint => accessPoint.bssid}
        renderRow={accessPoint => (
          <KnownAccessPointRow
            accessPoint={accessPoint}
            name={formatApprovedName(accessPoint, accessPoints)}
            now={now}
            onPress={() => showMenu(accessPoint)}
          />
        )}
        header={header}
        footer={footer}
      />
      {menuModals}
    </>
  );
};

export default TrustedNetworkContent;
