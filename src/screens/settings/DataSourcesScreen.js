import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import Footnote from '../../components/Footnote';
import HeaderExtension from '../../components/HeaderExtension';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useDeletion} from '../../hooks/useDeletion';
import {useGetArticleFeedQuery} from '../../store/libraryQueries';
import {useGetSettingsQuery} from '../../store/systemQueries';
import DataSourceList from './DataSourceList';

const DataSourcesScreen = () => {
  const settingsQuery = useGetSettingsQuery();
  const {data: feed} = useGetArticleFeedQuery();
  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete downloaded articles?',
      message:
        'The Library goes back to the articles that came with Picket, until its next update.',
    },
    ({library}) => library.deleteUpdates(),
  );

  return (
    <Screen>
      <AppHeader title="Data sources" />
      <QueryView query={settingsQuery}>
        {settings => (
          <ScrollContent>
            <HeaderExtension>
              <AppText color="onHeaderMuted">
                Picket has no server of its own. For breach checks and new
                articles, add a service that you or your organisation trust.
              </AppText>
            </HeaderExtension>
            <DataSourceList settings={settings} />
            <Footnote>
              Addresses must use https. Like any website, a source also sees
              your IP address.
            </Footnote>
            {feed?.version > 0 && (
              <RowGroup>
                <ListRow
                  icon="trash-can-outline"
                  title="Delete downloaded articles"
                  subtitle={`Version ${feed.version}`}
                  onPress={confirmDelete}
                />
              </RowGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default DataSourcesScreen;
