import {StyleSheet, View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {SPACING} from '../../theme/metrics';
import AuditToolCard from '../audit/AuditToolCard';
import LibraryToolCard from '../library/LibraryToolCard';
import MonitorsToolCard from '../monitors/MonitorsToolCard';

const ToolSection = ({title, children}) => (
  <>
    <SectionHeader title={title} />
    <View style={styles.grid}>{children}</View>
  </>
);

const ToolsScreen = () => (
  <Screen>
    <AppHeader title="Tools" />
    <ScrollContent>
      <ToolSection title="Keep watch">
        <MonitorsToolCard />
      </ToolSection>
      <ToolSection title="This phone">
        <AuditToolCard />
        <LibraryToolCard />
      </ToolSection>
    </ScrollContent>
  </Screen>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
});

export default ToolsScreen;
