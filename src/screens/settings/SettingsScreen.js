import AppHeader from '../../components/AppHeader';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {describeSetSources} from '../../domain/settings/dataSources';
import {useGetSettingsQuery} from '../../store/systemQueries';
import EraseRow from './EraseRow';
import NotificationSettings from './NotificationSettings';
import RetentionRow from './RetentionRow';
import ThemeRow from './ThemeRow';

const SettingsScreen = ({navigation}) => {
  const settingsQuery = useGetSettingsQuery();

  return (
    <Screen>
      <AppHeader title="Settings" />
      <QueryView query={settingsQuery}>
        {settings => (
          <ScrollContent>
            <SectionHeader title="Notifications" />
            <NotificationSettings settings={settings} />
            <SectionHeader title="General" />
            <RowGroup>
              <ThemeRow theme={settings.theme} />
              <ListRow
                icon="cloud-outline"
                title="Data sources"
                subtitle={describeSetSources(settings)}
                hasChevron
                onPress={() => navigation.navigate('DataSources')}
              />
              <ListRow
                icon="information-outline"
                title="About Picket"
                subtitle="Version, credits and licences"
                hasChevron
                onPress={() => navigation.navigate('About')}
              />
            </RowGroup>
            <SectionHeader title="Your data" />
            <RowGroup>
              <ListRow
                icon="shield-lock-outline"
                title="Privacy"
                subtitle="What leaves this phone"
                hasChevron
                onPress={() => navigation.navigate('Privacy')}
              />
              <RetentionRow retentionDays={settings.retentionDays} />
              <EraseRow />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default SettingsScreen;
