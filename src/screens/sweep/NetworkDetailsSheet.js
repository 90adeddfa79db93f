import {StyleSheet, View} from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import SwitchRow from '../../components/SwitchRow';
import {buildAddressRows} from '../../domain/hosts/sweepLabels';
import {getNetworkName} from '../../domain/network/networkNames';
import {useCommand} from '../../store/useCommand';
import {SPACING} from '../../theme/metrics';

const NetworkDetailsSheet = ({target, isVisible, onClose}) => {
  const {networkId, link, range, isTrusted, hasConsent} = target;
  const [setConsent] = useCommand(({sweep}, isAllowed) =>
    isAllowed ? sweep.grantConsent(networkId) : sweep.revokeConsent(networkId),
  );

  return (
    <BottomSheet
      title={getNetworkName(link.ssid)}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}>
      <View style={styles.rows}>
        <DetailRow label="This phone" value={link.ip} isMonospace />
        {buildAddressRows({...link, cidr: range.sweepCidr}).map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
        {range.isClipped && (
          <DetailRow
            label="Whole subnet"
            value={range.subnetCidr}
            isMonospace
          />
        )}
        {!isTrusted && (
          <SwitchRow
            title="Allow sweeps of this network"
            subtitle="It’s mine, or its owner agrees"
            value={hasConsent}
            onChange={setConsent}
          />
        )}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  rows: {marginHorizontal: -SPACING.lg},
});

export default NetworkDetailsSheet;
