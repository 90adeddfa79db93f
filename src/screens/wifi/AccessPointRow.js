import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {findVendor} from '../../domain/network/vendorLookup';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatTime} from '../../domain/time/timeFormat';
import {isProtected} from '../../domain/wifi/compareProfiles';
import {describeSecurity} from '../../domain/wifi/describeSecurity';
import {
  formatBandAndChannel,
  formatShortSecurity,
  formatSsid,
  getSignalLevel,
} from '../../domain/wifi/wifiLabels';
import {useCopyText} from '../../hooks/useCopyText';
import {SPACING} from '../../theme/metrics';

const MARK_BADGES = {
  trusted: {tone: 'pass', label: 'Trusted'},
  suspect: {tone: 'high', label: 'Possible twin'},
};

const getIcon = ({rssi, profile}, mark) => {
  if (rssi === null) {
    return mark === 'suspect' ? 'wifi-alert' : 'wifi';
  }
  const icon = `wifi-strength-${getSignalLevel(rssi).barCount}`;
  if (mark === 'suspect') {
    return `${icon}-alert`;
  }
  return isProtected(profile) ? `${icon}-lock` : icon;
};

const getSecurityTone = (profile, mark) => {
  const {tone} = describeSecurity(profile);
  if (!['medium', 'high'].includes(tone)) {
    return 'neutral';
  }
  return mark === 'suspect' ? 'high' : tone;
};

const DetailLine = props => (
  <AppText variant="secondary" color="textMuted" {...props} />
);

/** `accessPoint` may also be a link, whose signal and channel are null on iOS. */
const AccessPointRow = ({accessPoint, mark, isStale = false, onOpen}) => {
  const copyText = useCopyText();
  const {ssid, bssid, band, rssi, profile, seenAt} = accessPoint;
  const markBadge = MARK_BADGES[mark];
  const details = [
    band && formatBandAndChannel(accessPoint),
    findVendor(bssid),
  ].filter(Boolean);

  return (
    <ListRow
      icon={getIcon(accessPoint, mark)}
      tone={markBadge?.tone ?? (isStale ? 'neutral' : 'primary')}
      title={
        <Text style={ssid === null && styles.hiddenName}>
          {formatSsid(ssid)}
        </Text>
      }
      titleBadge={
        <>
          {markBadge && <Badge {...markBadge} />}
          {rssi !== null && (
            <DetailLine style={styles.signal}>
              <AppText variant="label">{formatNumber(rssi)}</AppText> dBm
            </DetailLine>
          )}
        </>
      }
      accessibilityHint="Long press to copy the address"
      onPress={onOpen && (() => onOpen(accessPoint))}
      onLongPress={() => copyText(bssid)}>
      <View style={styles.addressLine}>
        <DetailLine isMonospace>{bssid}</DetailLine>
        <Badge
          tone={getSecurityTone(profile, mark)}
          label={formatShortSecurity(profile)}
        />
      </View>
      {details.length > 0 && <DetailLine>{details.join(' · ')}</DetailLine>}
      {isStale && <DetailLine>Last seen at {formatTime(seenAt)}</DetailLine>}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  hiddenName: {fontStyle: 'italic'},
  signal: {marginLeft: 'auto'},
  // With large text the badge wraps, so that the address stays in one piece.
  addressLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});

export default memo(AccessPointRow);
