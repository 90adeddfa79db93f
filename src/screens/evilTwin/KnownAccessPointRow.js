import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import Monospace from '../../components/Monospace';
import {formatApprovedName} from '../../domain/evilTwin/accessPointLabels';
import {RECENT_SIGHTING_MS} from '../../domain/evilTwin/trustCandidates';
import {formatAge} from '../../domain/time/timeFormat';
import {formatBand, formatRssi} from '../../domain/wifi/wifiLabels';
import {useGetLatestAccessPointQuery} from '../../store/wifiQueries';

const KnownAccessPointRow = ({accessPoint, now, onPress}) => {
  const {bssid, bands} = accessPoint;
  const {data: sighting} = useGetLatestAccessPointQuery(bssid);
  const isOutOfRange = sighting && now - sighting.seenAt > RECENT_SIGHTING_MS;

  return (
    <ListRow
      icon="router-wireless"
      tone={isOutOfRange ? 'neutral' : 'primary'}
      title={formatApprovedName(accessPoint)}
      subtitle={
        <>
          <Monospace>{bssid}</Monospace>
          {bands.map(band => ` · ${formatBand(band)}`)}
        </>
      }
      trailing={
        sighting && (
          <AppText variant="secondary" color="textMuted">
            {isOutOfRange
              ? formatAge(sighting.seenAt, now)
              : formatRssi(sighting.rssi)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
};

export default KnownAccessPointRow;
