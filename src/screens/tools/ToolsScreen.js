import {StyleSheet, View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import ToolCard from '../../components/ToolCard';
import {SPACING} from '../../theme/metrics';
import AuditToolCard from '../audit/AuditToolCard';
import BluetoothToolCard from '../bluetooth/BluetoothToolCard';
import ExposureToolCard from '../exposure/ExposureToolCard';
import HoneypotToolCard from '../honeypot/HoneypotToolCard';
import MonitorsToolCard from '../monitors/MonitorsToolCard';
import NfcToolCard from '../nfc/NfcToolCard';
import PortalToolCard from '../portal/PortalToolCard';
import QrToolCard from '../qr/QrToolCard';
import ReportsToolCard from '../reports/ReportsToolCard';
import TrafficToolCard from '../traffic/TrafficToolCard';

const ToolSection = ({title, children}) => (
  <>
    <SectionHeader title={title} />
    <View style={styles.grid}>{children}</View>
  </>
);

const ToolsScreen = ({navigation}) => (
  <Screen>
    <AppHeader title="Tools" />
    <ScrollContent>
      <ToolSection title="Check before you trust">
        <QrToolCard />
        <NfcToolCard />
        <PortalToolCard />
        <ExposureToolCard />
      </ToolSection>
      <ToolSection title="Keep watch">
        <TrafficToolCard />
        <HoneypotToolCard />
        <MonitorsToolCard />
        <BluetoothToolCard />
      </ToolSection>
      <ToolSection title="This phone">
        <AuditToolCard />
        <ReportsToolCard />
      </ToolSection>
      <ToolSection title="Your network">
        <ToolCard
          icon="wifi"
          title="Wi-Fi Survey"
          status="Networks and channels"
          onPress={() => navigation.navigate('Wifi')}
        />
        <ToolCard
          icon="lan"
          title="Network Sweep"
          status="Devices and open ports"
          onPress={() => navigation.navigate('Network')}
        />
      </ToolSection>
      <ToolSection title="Learn more">
        <ToolCard
          icon="book-open-page-variant-outline"
          title="Library"
          status="Risks and their fixes"
          onPress={() => navigation.navigate('Library')}
        />
        <ToolCard
          icon="shield-lock-outline"
          title="Privacy"
          status="What leaves this phone"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ToolSection>
    </ScrollContent>
  </Screen>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
});

export default ToolsScreen;
