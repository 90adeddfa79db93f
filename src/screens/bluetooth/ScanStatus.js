import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import {isIncompleteScan} from '../../domain/bluetooth/bluetoothLabels';
import {
  hasScanStarted,
  TYPICAL_DISCOVERY_MS,
} from '../../domain/bluetooth/scanLimits';
import {formatCount} from '../../domain/text/numberFormat';
import {formatAge, formatDuration} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {SPACING} from '../../theme/metrics';

// Android reports no progress, so the bar follows the clock and never fills.
const MAX_ESTIMATED_FRACTION = 0.95;

const TYPE_EXAMPLES = {
  ble: 'Watches, earbuds, tags and beacons',
  classic: 'Speakers, cars and computers',
};

const describeProgress = (scan, now) => {
  const {status, startedAt, updatedAt} = scan;
  if (status !== 'running') {
    return `${isIncompleteScan(scan) ? 'Incomplete scan' : 'Scanned'} ${formatAge(updatedAt, now)}`;
  }
  return hasScanStarted(scan)
    ? `Scanning · ${formatDuration(updatedAt - startedAt)}`
    : `Starting in ${formatDuration(startedAt - updatedAt)}`;
};

const estimateFraction = ({startedAt, updatedAt}) =>
  Math.min(
    (updatedAt - startedAt) / TYPICAL_DISCOVERY_MS,
    MAX_ESTIMATED_FRACTION,
  );

/** The count, the progress, and Scan or Stop. Shown without a scan too, so that the tabs below do not move. */
const ScanStatus = ({scanner}) => {
  const now = useNow();
  const {type, scan, obstacle, startScan, stopScan} = scanner;
  const isRunning = scan?.status === 'running';
  const hasCount = isRunning || scan?.devices.length > 0;
  const buttonProps = isRunning
    ? {icon: 'stop', label: 'Stop', onPress: stopScan}
    : {icon: 'radar', label: 'Scan', onPress: startScan};

  return (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" variant="headline" color="onHeader">
            {hasCount
              ? formatCount(scan.devices.length, 'device')
              : 'Nearby devices'}
          </AppText>
          <AppText variant="secondary" color="onHeaderMuted">
            {hasCount ? describeProgress(scan, now) : TYPE_EXAMPLES[type]}
          </AppText>
        </View>
        {hasCount && !obstacle && <Button variant="header" {...buttonProps} />}
      </View>
      {isRunning && type === 'classic' && (
        <ProgressBar
          isOnHeader
          label="Scan progress"
          fraction={estimateFraction(scan)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

export default ScanStatus;
