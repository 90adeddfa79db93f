import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Monospace from '../../components/Monospace';
import ProgressBar from '../../components/ProgressBar';
import {filterHosts} from '../../domain/hosts/hostList';
import {describeHostCount} from '../../domain/hosts/sweepLabels';
import {getNetworkName} from '../../domain/network/networkNames';
import {formatCount, formatNumber} from '../../domain/text/numberFormat';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useCommand} from '../../store/useCommand';
import {SPACING} from '../../theme/metrics';

const getHeadline = ({hosts, progress, latestSweep, isUnswept}) => {
  const hostCount = filterHosts(hosts, 'all').length;
  if (progress !== null) {
    return `${formatCount(hostCount, 'device')} so far`;
  }
  if (isUnswept) {
    return 'Not swept yet';
  }
  return describeHostCount({hostCount, isComplete: latestSweep?.isComplete});
};

const describeLatestSweep = ({hosts, latestSweep}, now) => {
  const age = formatAge(latestSweep.endedAt, now);
  if (!latestSweep.isComplete) {
    return `Incomplete sweep ${age}`;
  }
  if (latestSweep.problem === 'client_isolation') {
    return `Router checked ${age}`;
  }
  const riskyCount = filterHosts(hosts, 'risky').length;
  return `${riskyCount > 0 ? formatNumber(riskyCount) : 'None'} flagged as risky · swept ${age}`;
};

/** The header of the Network tab: the result or progress, and Sweep or Stop. */
const SweepStatus = ({target, inventory, onStart}) => {
  const now = useNow();
  const [stopSweep, isStopping] = useCommand(({sweep}) => sweep.cancelSweep());
  const {progress, latestSweep, isUnswept} = inventory;
  const buttonProps = progress
    ? {icon: 'stop', label: 'Stop', isLoading: isStopping, onPress: stopSweep}
    : {icon: 'radar', label: 'Sweep', onPress: onStart};

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText role="heading" variant="headline" color="onHeader">
            {getHeadline(inventory)}
          </AppText>
          <AppText variant="secondary" color="onHeaderMuted">
            {getNetworkName(target.link.ssid)} ·{' '}
            <Monospace>{target.range.sweepCidr}</Monospace>
          </AppText>
        </View>
        {!isUnswept && <Button variant="header" {...buttonProps} />}
      </View>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar
            isOnHeader
            label="Sweep progress"
            fraction={progress.fraction}
          />
          <AppText variant="secondary" color="onHeaderMuted">
            {formatNumber(progress.checkedCount)} of{' '}
            {formatNumber(progress.addressCount)} addresses checked
          </AppText>
        </View>
      )}
      {latestSweep && (
        <AppText variant="secondary" color="onHeaderMuted">
          {describeLatestSweep(inventory, now)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: {gap: SPACING.sm},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  progress: {gap: SPACING.sm, marginTop: SPACING.xs},
});

export default SweepStatus;
