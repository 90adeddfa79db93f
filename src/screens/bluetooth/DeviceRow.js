import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {
  describeDevice,
  formatDeviceName,
  getSignalStrength,
} from '../../domain/bluetooth/bluetoothLabels';
import {DEVICE_KINDS} from '../../domain/bluetooth/deviceKinds';
import {formatNumber} from '../../domain/text/numberFormat';
import {useCopyText} from '../../hooks/useCopyText';

// A single line keeps the row's height constant as a device reveals more.
const DetailLine = props => (
  <AppText variant="secondary" color="textMuted" numberOfLines={1} {...props} />
);

const Signal = ({rssi, isStale}) => (
  <View style={styles.signal}>
    <Icon
      name={isStale ? 'signal-cellular-outline' : getSignalStrength(rssi).icon}
      size={18}
      color={isStale ? 'textMuted' : 'primary'}
    />
    <AppText
      variant="label"
      color={isStale ? 'textMuted' : 'text'}
      style={styles.number}>
      {formatNumber(rssi)}
    </AppText>
    <AppText variant="caption" color="textMuted">
      {isStale ? 'Lost' : 'dBm'}
    </AppText>
  </View>
);

const DeviceRow = ({device, isStale, onOpen}) => {
  const copyText = useCopyText();
  const {name, address, kind, rssi} = device;
  const activeTone = kind === 'tracker' ? 'medium' : 'primary';

  return (
    <ListRow
      icon={DEVICE_KINDS[kind].icon}
      tone={isStale ? 'neutral' : activeTone}
      title={
        <Text style={name === null && styles.unnamed}>
          {formatDeviceName(name)}
        </Text>
      }
      trailing={rssi !== null && <Signal rssi={rssi} isStale={isStale} />}
      accessibilityHint="Long press to copy the address"
      onPress={() => onOpen(address)}
      onLongPress={() => copyText(address)}>
      <DetailLine isMonospace ellipsizeMode="middle">
        {address}
      </DetailLine>
      <DetailLine>{describeDevice(device)}</DetailLine>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  unnamed: {fontStyle: 'italic'},
  signal: {minWidth: 32, alignItems: 'center'},
  number: {fontVariant: ['tabular-nums']},
});

export default memo(DeviceRow);
