import {useState} from 'react';

import Screen from '../../components/Screen';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentQrReadsQuery} from '../../store/qrQueries';
import ReadHistory from '../payloads/ReadHistory';
import QrResultSheet from './QrResultSheet';

const QrHistoryScreen = () => {
  const [limit, raiseLimit] = usePageLimit();
  const readsQuery = useGetRecentQrReadsQuery(limit);
  const [selectedRead, setSelectedRead] = useState(null);

  return (
    <Screen>
      <ReadHistory
        noun="code"
        readsQuery={readsQuery}
        onEndReached={raiseLimit}
        onOpenRead={setSelectedRead}
        deleteRead={({qr}, id) => qr.deleteRead(id)}
        deleteAllReads={({qr}) => qr.deleteAllReads()}
      />
      {selectedRead && (
        <QrResultSheet
          text={selectedRead.raw}
          isRedacted={selectedRead.isRedacted}
          closeLabel="Done"
          onClose={() => setSelectedRead(null)}
        />
      )}
    </Screen>
  );
};

export default QrHistoryScreen;
