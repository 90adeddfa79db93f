import Footnote from '../../components/Footnote';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';

const UpdateStatus = ({status, checkedAt}) => {
  const now = useNow();

  if (status === 'failed') {
    return <Footnote icon="cloud-off-outline">Couldn’t update</Footnote>;
  }
  if (status === 'pending' || checkedAt === null) {
    return <Footnote icon="cloud-sync-outline">Looking for updates…</Footnote>;
  }
  return (
    <Footnote icon="cloud-check-outline">
      Updated {formatAge(checkedAt, now)}
    </Footnote>
  );
};

export default UpdateStatus;
