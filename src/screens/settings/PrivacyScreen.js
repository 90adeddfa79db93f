import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import Footnote from '../../components/Footnote';
import HeaderExtension from '../../components/HeaderExtension';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {buildPrivacySections} from '../../domain/settings/privacyDisclosures';
import {useGetSettingsQuery} from '../../store/systemQueries';
import DataSourceList from './DataSourceList';
import InformationSection from './InformationSection';

const PrivacyScreen = () => {
  const settingsQuery = useGetSettingsQuery();

  return (
    <Screen>
      <AppHeader title="Privacy" />
      <QueryView query={settingsQuery}>
        {settings => (
          <ScrollContent>
            <HeaderExtension>
              <AppText role="heading" variant="headline" color="onHeader">
                Your records stay on this phone
              </AppText>
              <AppText color="onHeaderMuted">
                Picket has no account, ads or analytics. This page lists
                everything that it sends and saves.
              </AppText>
            </HeaderExtension>
            <SectionHeader title="Sent to your data sources" />
            <DataSourceList settings={settings} />
            <Footnote>
              Nothing is sent while a source isn’t set. A source that is set
              also sees your IP address.
            </Footnote>
            {buildPrivacySections(settings.retentionDays).map(section => (
              <InformationSection key={section.title} {...section} />
            ))}
            <Footnote>
              Picket’s data is left out of cloud backups and phone transfers.
              “Erase all data” in Settings removes it.
            </Footnote>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default PrivacyScreen;
