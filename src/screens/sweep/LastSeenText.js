import AppText from '../../components/AppText';
import {formatAge} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {useNow} from '../../hooks/useNow';

const LastSeenText = ({time}) => {
  const now = useNow(MINUTE_MS);

  return (
    <AppText variant="secondaryStrong" color="textMuted">
      Last seen {formatAge(time, now)}
    </AppText>
  );
};

export default LastSeenText;
