import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import SectionHeader from '../../components/SectionHeader';
import Touchable from '../../components/Touchable';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';

const SHORTCUTS = [
  {label: 'QR', icon: 'qrcode-scan', routeName: 'QrScanner'},
  {label: 'Traffic', icon: 'swap-vertical', routeName: 'Traffic'},
  {label: 'Honeypot', icon: 'beehive-outline', routeName: 'Honeypot'},
  {label: 'Exposure', icon: 'email-search-outline', routeName: 'Exposure'},
  {label: 'Reports', icon: 'file-chart-outline', routeName: 'Reports'},
];

const ToolShortcuts = () => {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title="Tools"
        actionLabel="All tools"
        onAction={() => navigation.navigate('Tools')}
      />
      <Card style={styles.row}>
        {SHORTCUTS.map(({label, icon, routeName}) => (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.shortcut}>
            <IconTile icon={icon} />
            <AppText variant="caption">{label}</AppText>
          </Touchable>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  shortcut: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
});

export default ToolShortcuts;
