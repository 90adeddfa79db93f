import {useNavigation} from '@react-navigation/native';

import ArticleRow from '../../components/ArticleRow';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {
  buildComparison,
  findReferenceAccessPoint,
} from '../../domain/evilTwin/buildComparison';
import {listEvidenceLabels} from '../../domain/evilTwin/describeSuspect';
import {getStrongestEvidence} from '../../domain/evilTwin/suspects';
import {SEVERITY_LABELS} from '../../domain/findings/severity';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../store/RuntimeProvider';
import SignalChart from '../wifi/SignalChart';
import ComparisonTable from './ComparisonTable';

const SuspectEvidence = ({baseline, suspect}) => {
  const navigation = useNavigation();
  const {wifi} = useServices();
  const now = useNow();
  // A rogue gateway behind an approved access point has no signal of its own.
  const canReadSignal =
    wifi.canListNetworks() && suspect.evidenceTypes[0] !== 'ip_changed';
  const {bssid} = suspect;
  const trustedBssid = findReferenceAccessPoint(baseline, suspect).bssid;
  const isAddressShared = bssid === trustedBssid;
  const series = [
    !isAddressShared && {
      label: 'Trusted',
      color: 'primary',
      bssid: trustedBssid,
    },
    {label: 'Suspect', color: 'severityHigh', bssid},
  ].filter(Boolean);

  return (
    <>
      <ComparisonTable rows={buildComparison(baseline, suspect, now)} />
      {canReadSignal && <SignalChart series={series} />}
      <RowGroup>
        {canReadSignal && (
          <ListRow
            icon="crosshairs-gps"
            title="Find it by signal"
            subtitle="Walk around and watch it get stronger"
            hasChevron
            onPress={() =>
              navigation.navigate('FindBySignal', {bssid, isAddressShared})
            }
          />
        )}
        <ArticleRow
          articleId="evil_twin"
          title="What to do about an evil twin"
        />
      </RowGroup>
      <RowGroup>
        <DetailRow
          label="Evidence"
          value={listEvidenceLabels(suspect).join('; ')}
        />
        <DetailRow
          label="Severity"
          value={SEVERITY_LABELS[getStrongestEvidence(suspect).severity]}
        />
        <DetailRow label="Address" value={bssid} isMonospace />
        <DetailRow
          label="First seen"
          value={formatDateTime(suspect.firstSeenAt, now)}
        />
        <DetailRow
          label="Last seen"
          value={formatDateTime(suspect.lastSeenAt, now)}
        />
        {suspect.wasConnected && (
          <DetailRow
            label="This phone has joined it"
            value="Yes"
            valueColor="severityHigh"
          />
        )}
      </RowGroup>
    </>
  );
};

export default SuspectEvidence;
