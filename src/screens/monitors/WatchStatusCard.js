import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {useWatchSummary} from './useWatchSummary';

const WatchStatusCard = () => {
  const navigation = useNavigation();
  const summary = useWatchSummary();

  return (
    summary && (
      <RowGroup>
        <ListRow
          icon={summary.icon}
          tone={summary.tone}
          title={summary.title}
          subtitle={summary.detail}
          hasChevron
          onPress={() => navigation.navigate('Monitors')}
        />
      </RowGroup>
    )
  );
};

export default WatchStatusCard;
