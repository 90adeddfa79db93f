import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import ObstacleState from '../../components/ObstacleState';
import SectionHeader from '../../components/SectionHeader';
import {hasEvidenceOfRule, isConflict} from '../../domain/evilTwin/suspects';
import {formatCount, formatNumber} from '../../domain/text/numberFormat';
import {formatDuration} from '../../domain/time/timeFormat';
import {SECOND_MS} from '../../domain/time/units';
import {MAX_RECENT_AGE_MS} from '../../domain/wifi/accessPoints';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';
import ScanProblemNotice from '../wifi/ScanProblemNotice';
import {useRepeatedWifiScan} from '../wifi/useRepeatedWifiScan';
import AccessPointChoice from './AccessPointChoice';
import AlarmNotice from './AlarmNotice';
import {useAlarm} from './useAlarm';

const SCAN_HINT =
  'Pause for half a minute in each room. Android allows about two scans a minute.';
const ROAMING_HINT =
  'Stay in each room until your iPhone switches to the nearest access point. It shows Picket only the one it has joined.';
const MISMATCH_BADGE = {tone: 'medium', label: 'Unlike yours'};

// A security conflict or a changed gateway needs the alarm screen's own confirmation.
const needsReview = suspect =>
  isConflict(suspect) || Boolean(suspect.ipSettings);

const matchesApprovedEquipment = suspect =>
  suspect.evidenceTypes[0] === 'unknown_match';

const AddByWalkingContent = ({network}) => {
  const navigation = useNavigation();
  const hint = useServices().wifi.canListNetworks() ? SCAN_HINT : ROAMING_HINT;
  const now = useNow(SECOND_MS);
  const [startedAt] = useState(now);
  const [choicesByBssid, setChoicesByBssid] = useState({});
  const scan = useRepeatedWifiScan();
  const alarm = useAlarm(network.id);

  // The detector lists every unapproved BSSID, whether a scan or a roam found it.
  const sightedSuspects = (alarm?.suspects ?? []).filter(
    suspect =>
      hasEvidenceOfRule(suspect, 'bssid') &&
      suspect.lastSeenAt >= startedAt - MAX_RECENT_AGE_MS,
  );
  const candidates = sightedSuspects.filter(suspect => !needsReview(suspect));
  const isSelected = candidate =>
    choicesByBssid[candidate.bssid] ?? matchesApprovedEquipment(candidate);
  const suspects = candidates.filter(isSelected);

  const [addAccessPoints, isSaving] = useCommand(async ({trustedNetworks}) => {
    await trustedNetworks.approveSuspects({id: network.id, suspects});
    navigation.goBack();
  });

  const stats = [
    {value: formatNumber(candidates.length), label: 'New'},
    {value: formatNumber(network.accessPoints.length), label: 'Already known'},
    {value: formatDuration(now - startedAt), label: 'Walking'},
  ];
  const header = (
    <>
      <HeaderExtension>
        <HeaderStats stats={stats} />
      </HeaderExtension>
      {sightedSuspects.some(needsReview) && <AlarmNotice alarm={alarm} />}
      {(candidates.length > 0 || !scan.obstacle) && (
        <ScanProblemNotice scan={scan} />
      )}
      {candidates.length > 0 && (
        <SectionHeader title="Tick the ones that are yours" />
      )}
    </>
  );
  const emptyState = scan.obstacle ? (
    <ObstacleState obstacle={scan.obstacle} />
  ) : (
    <EmptyState
      icon="walk"
      title="Walk through every room"
      message={`New access points of ${formatSsid(network.ssid)} appear here, and you confirm them at the end. ${hint}`}
    />
  );

  return (
    <>
      <CardList
        items={candidates}
        getKey={candidate => candidate.bssid}
        renderRow={candidate => (
          <AccessPointChoice
            accessPoint={candidate}
            badge={matchesApprovedEquipment(candidate) ? null : MISMATCH_BADGE}
            value={isSelected(candidate)}
            onChange={value =>
              setChoicesByBssid({...choicesByBssid, [candidate.bssid]: value})
            }
          />
        )}
        header={header}
        emptyState={emptyState}
        footer={
          candidates.length > 0 && <Footnote icon="walk">{hint}</Footnote>
        }
      />
      <ActionBar>
        {suspects.length === 0 ? (
          <Button
            variant="secondary"
            label="Finish without adding"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Button
            label={`Finish and add ${formatCount(suspects.length, 'access point')}`}
            isLoading={isSaving}
            onPress={addAccessPoints}
          />
        )}
      </ActionBar>
    </>
  );
};

export default AddByWalkingContent;
