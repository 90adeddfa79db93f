import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Monospace from '../../components/Monospace';
import {
  describeMethods,
  describeOpenPorts,
  describeVendor,
  getHostName,
} from '../../domain/hosts/hostLabels';
import {getDeviceType} from '../../domain/sweep/deviceTypes';
import LastSeenText from './LastSeenText';

const MAX_LISTED_PORT_COUNT = 6;

const summarizePorts = (host, isLive) => {
  if (isLive && !host.isPortScanComplete) {
    return 'checking ports…';
  }
  return host.openPorts.length > MAX_LISTED_PORT_COUNT
    ? `${host.openPorts.length} open ports`
    : describeOpenPorts(host);
};

const getBadge = ({isRisky, isNew, known, riskScore}) => {
  if (isRisky) {
    return {tone: 'high', label: `Risky · ${riskScore}`};
  }
  if (known) {
    return {
      tone: 'pass',
      label: riskScore > 0 ? `Known · ${riskScore}` : 'Known',
    };
  }
  if (isNew) {
    return {tone: 'medium', label: `New · ${riskScore}`};
  }
  return riskScore > 0 ? {tone: 'neutral', label: `Risk ${riskScore}`} : null;
};

/** `isLive` marks a host of the running sweep, and `isStale` one that the latest sweep missed. */
const HostRow = ({host, roles, isLive = false, isStale = false}) => {
  const navigation = useNavigation();
  const badge = getBadge(host);

  const openProfile = () =>
    navigation.navigate('HostProfile', {
      hostId: host.id,
      networkId: host.networkId,
      ip: host.ip,
    });

  return (
    <ListRow
      icon={getDeviceType(host.deviceType).icon}
      tone={host.isRisky ? 'high' : 'primary'}
      title={getHostName(host)}
      titleBadge={
        <>
          {roles !== '' && <Badge tone="primary" label={roles} />}
          {badge && (
            <View style={styles.riskBadge}>
              <Badge {...badge} />
            </View>
          )}
        </>
      }
      subtitle={
        <>
          <Monospace>{host.ip}</Monospace> · {describeVendor(host)}
        </>
      }
      onPress={openProfile}>
      {host.mac !== null && (
        <AppText variant="secondary" color="textMuted" isMonospace>
          {host.mac}
        </AppText>
      )}
      <AppText variant="secondary" color="textMuted">
        {describeMethods(host)} · {summarizePorts(host, isLive)}
      </AppText>
      {isStale && <LastSeenText time={host.lastSeen} />}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  // In the title line, the badge leaves the full width to addresses and ports.
  riskBadge: {marginLeft: 'auto'},
});

export default memo(HostRow);
