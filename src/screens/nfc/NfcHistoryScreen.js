import Screen from '../../components/Screen';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentNfcReadsQuery} from '../../store/nfcQueries';
import ReadHistory from '../payloads/ReadHistory';

const NfcHistoryScreen = ({navigation}) => {
  const [limit, raiseLimit] = usePageLimit();
  const readsQuery = useGetRecentNfcReadsQuery(limit);

  return (
    <Screen>
      <ReadHistory
        noun="tag"
        readsQuery={readsQuery}
        onEndReached={raiseLimit}
        onOpenRead={read => navigation.navigate('PastTag', {readId: read.id})}
        deleteRead={({nfc}, id) => nfc.deleteRead(id)}
        deleteAllReads={({nfc}) => nfc.deleteAllReads()}
      />
    </Screen>
  );
};

export default NfcHistoryScreen;
