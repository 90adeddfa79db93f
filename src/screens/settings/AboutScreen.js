import {StyleSheet, View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import HeaderExtension from '../../components/HeaderExtension';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {DATA_CREDITS} from '../../domain/settings/dataCredits';
import {useServices} from '../../store/RuntimeProvider';
import {SPACING} from '../../theme/metrics';
import InformationSection from './InformationSection';

const AboutScreen = ({navigation}) => {
  const {version, buildNumber} = useServices().system.getAppVersion();

  return (
    <Screen>
      <AppHeader title="About" />
      <ScrollContent>
        <HeaderExtension>
          <View style={styles.identity}>
            <IconTile icon="shield-home-outline" size={56} />
            <View style={styles.name}>
              <AppText role="heading" variant="headline" color="onHeader">
                Picket
              </AppText>
              <AppText selectable color="onHeaderMuted">
                Version {version} ({buildNumber})
              </AppText>
            </View>
          </View>
        </HeaderExtension>
        <RowGroup>
          <ListRow
            icon="license"
            title="Open-source licences"
            subtitle="The software that Picket is built with"
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
        <InformationSection title="Credits" rows={DATA_CREDITS} />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  name: {flex: 1},
});

export default AboutScreen;
