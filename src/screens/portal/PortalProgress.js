import {ActivityIndicator, StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Footnote from '../../components/Footnote';
import HeaderExtension from '../../components/HeaderExtension';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import {getNetworkName} from '../../domain/network/networkNames';
import {SPACING} from '../../theme/metrics';
import {usePalette} from '../../theme/ThemeProvider';
import AddressRow from './AddressRow';
import HopRow from './HopRow';

const PortalProgress = ({ssid, progress: {url, hops}, onCancel}) => {
  const palette = usePalette();

  return (
    <ScrollContent>
      <HeaderExtension>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText
              role="heading"
              aria-live="polite"
              variant="headline"
              color="onHeader">
              {hops.length === 0 ? 'Searching…' : 'Portal found…'}
            </AppText>
            <AppText variant="secondary" color="onHeaderMuted">
              {getNetworkName(ssid)}
            </AppText>
          </View>
          <Button
            variant="header"
            icon="stop"
            label="Stop"
            onPress={onCancel}
          />
        </View>
      </HeaderExtension>
      <RowGroup>
        {hops.map((hop, index) => (
          <HopRow key={index} hop={hop} />
        ))}
        <AddressRow
          url={url}
          icon="web"
          subtitle="Waiting for an answer"
          trailing={<ActivityIndicator aria-hidden color={palette.primary} />}
        />
      </RowGroup>
      <Footnote icon="shield-check-outline">
        Picket only reads the page. It runs no scripts and fills in nothing.
      </Footnote>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

export default PortalProgress;
