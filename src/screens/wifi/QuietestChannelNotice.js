import Notice from '../../components/Notice';
import {formatCount, formatNumber} from '../../domain/text/numberFormat';

const describeQuietestLoad = (quietestLoad, ownLoad) => {
  if (quietestLoad === ownLoad) {
    return 'You’re already on it';
  }
  const countText =
    quietestLoad.totalCount === 0
      ? 'No networks'
      : formatCount(quietestLoad.totalCount, 'network');
  return ownLoad
    ? `${countText}, against ${formatNumber(ownLoad.totalCount)} on yours`
    : `${countText} to share it with`;
};

/** `ownLoad` is missing unless the phone is connected on the same band. */
const QuietestChannelNotice = ({quietestLoad, ownLoad}) => {
  const isCrowded = quietestLoad.congestion === 'high';
  const description = describeQuietestLoad(quietestLoad, ownLoad);

  return (
    <Notice
      tone={isCrowded ? 'medium' : 'pass'}
      icon="lightbulb-on-outline"
      title={`Channel ${quietestLoad.channel} is the quietest`}
      message={
        isCrowded
          ? `${description}. This whole band is crowded, so try another.`
          : description
      }
    />
  );
};

export default QuietestChannelNotice;
