import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {formatCount} from '../../domain/text/numberFormat';
import {
  CONGESTION_LEVELS,
  describeChannelLoad,
} from '../../domain/wifi/congestionLabels';

/** `load` is a `ChannelLoad` with `isOwn` and `suspectNames`. */
const ChannelRow = ({load, onPress}) => {
  const {channel, congestion, isOwn, suspectNames} = load;

  return (
    <ListRow
      title={isOwn ? `Channel ${channel} · yours` : `Channel ${channel}`}
      subtitle={describeChannelLoad(load)}
      trailing={<Badge {...CONGESTION_LEVELS[congestion]} />}
      hasChevron
      onPress={onPress}>
      {suspectNames.length > 0 && (
        <AppText variant="secondaryStrong" color="severityHigh">
          {formatCount(suspectNames.length, 'rogue name')}:{' '}
          {suspectNames.join(', ')}
        </AppText>
      )}
    </ListRow>
  );
};

export default ChannelRow;
