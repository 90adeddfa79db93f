import ListRow from '../../components/ListRow';
import Monospace from '../../components/Monospace';
import {formatAge} from '../../domain/time/timeFormat';
import {DAY_MS} from '../../domain/time/units';
import {isRecentRow} from '../../domain/wifi/accessPoints';
import {formatBand, formatRssi} from '../../domain/wifi/wifiLabels';
import {useGetRecentSignalHistoriesQuery} from '../../store/wifiQueries';

const KnownAccessPointRow = ({accessPoint, name, now, onPress}) => {
  const {bssid, bands} = accessPoint;
  const {data: histories} = useGetRecentSignalHistoriesQuery({
    bssids: [bssid],
    durationMs: DAY_MS,
  });
  const reading = histories?.[0].at(-1);
  const isInRange = reading && isRecentRow(reading, now);

  return (
    <ListRow
      icon="router-wireless"
      tone={isInRange ? 'primary' : 'neutral'}
      title={name}
      subtitle={
        <>
          <Monospace>{bssid}</Monospace>
          {bands.map(band => ` · ${formatBand(band).replace(' ', '\u00a0')}`)}
        </>
      }
      titleNote={
        reading &&
        (isInRange ? formatRssi(reading.rssi) : formatAge(reading.seenAt, now))
      }
      onPress={onPress}
    />
  );
};

export default KnownAccessPointRow;
