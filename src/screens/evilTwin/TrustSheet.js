import {useState} from 'react';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Footnote from '../../components/Footnote';
import Notice from '../../components/Notice';
import {
  explainLikelyAlerts,
  groupTrustCandidates,
} from '../../domain/evilTwin/trustCandidates';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatSsid} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useGetAccessPointsInRangeQuery} from '../../store/evilTwinQueries';
import {useServices} from '../../store/RuntimeProvider';
import {useRepeatedWifiScan} from '../wifi/useRepeatedWifiScan';
import TrustCandidateList from './TrustCandidateList';

const LINK_ONLY_WARNING =
  'Your iPhone shows only the access point it has joined. If there are several, add the others with “Add by walking”.';

/** Lets the user confirm the access points of `link`'s network. Other props go to the sheet. */
const TrustSheet = ({link, onConfirm, onClose, ...sheetProps}) => {
  const {wifi} = useServices();
  const now = useNow();
  const {isScanning} = useRepeatedWifiScan();
  const {data: nearbyAccessPoints = [], isFetching} =
    useGetAccessPointsInRangeQuery();
  const [choicesByBssid, setChoicesByBssid] = useState({});

  const {matching, different} = groupTrustCandidates(
    link,
    nearbyAccessPoints,
    now,
  );
  const isSelected = accessPoint =>
    choicesByBssid[accessPoint.bssid] ?? !different.includes(accessPoint);
  const accessPoints = [...matching, ...different].filter(isSelected);
  const alertWarning = explainLikelyAlerts(link.ssid, matching.length);
  // The link alone gives a baseline without the WPA version or the other access points.
  const isAwaitingScan =
    Boolean(matching[0].isLink) && (isScanning || isFetching);
  const listProps = {
    link,
    isSelected,
    onChange: ({bssid}, value) =>
      setChoicesByBssid({...choicesByBssid, [bssid]: value}),
  };

  return (
    <BottomSheet
      {...sheetProps}
      title={`Trust ${formatSsid(link.ssid)}?`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button
            label={isAwaitingScan ? 'Scanning' : 'Trust selected'}
            isLoading={isAwaitingScan}
            disabled={accessPoints.length === 0}
            onPress={() => onConfirm({accessPoints, nearbyAccessPoints})}
          />
        </ButtonRow>
      }>
      <AppText color="textMuted">
        Tick the access points that belong to it. Picket raises the alarm if any
        other uses this name.
      </AppText>
      {alertWarning && (
        <Notice
          tone="low"
          icon="information-outline"
          title="More alerts are likely"
          message={alertWarning}
        />
      )}
      <TrustCandidateList
        {...listProps}
        title={`${formatNumber(matching.length)} seen in the last 2 minutes`}
        accessPoints={matching}
      />
      {!wifi.canListNetworks() && (
        <Footnote icon="information-outline">{LINK_ONLY_WARNING}</Footnote>
      )}
      {different.length > 0 && (
        <>
          <TrustCandidateList
            {...listProps}
            title="Same name, different security"
            accessPoints={different}
          />
          <Notice
            icon="alert-outline"
            title="This could be an imitation"
            message="Tick one with different security only if you know the device."
          />
        </>
      )}
    </BottomSheet>
  );
};

export default TrustSheet;
