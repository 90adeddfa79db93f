import AppHeader from '../../components/AppHeader';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {restoreNfcRead} from '../../domain/nfc/nfcRead';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetNfcReadQuery} from '../../store/nfcQueries';
import TagResult from './TagResult';

const PastTagScreen = ({route}) => {
  const now = useNow();
  const readQuery = useGetNfcReadQuery(route.params.readId);

  return (
    <Screen>
      <AppHeader title="Past tag" />
      <QueryView query={readQuery} missingTitle="This tag was deleted">
        {read => (
          <TagResult
            {...restoreNfcRead(read)}
            isRedacted={read.isRedacted}
            timeLabel={formatDateTime(read.readAt, now)}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default PastTagScreen;
