import {formatCount, formatNumber} from '../text/numberFormat';

export const CONGESTION_LEVELS = {
  low: {tone: 'pass', label: 'Low'},
  medium: {tone: 'medium', label: 'Medium'},
  high: {tone: 'high', label: 'High'},
};

/** "3 networks, 1 overlapping". */
export const describeChannelLoad = ({directCount, totalCount}) => {
  const directText = formatCount(directCount, 'network');
  return totalCount > directCount
    ? `${directText}, ${formatNumber(totalCount - directCount)} overlapping`
    : directText;
};

/** The channel chart in words, for screen readers. */
export const summarizeLoads = loads =>
  loads
    .filter(load => load.directCount > 0)
    .map(
      load =>
        `Channel ${load.channel}: ${describeChannelLoad(load)}, ${load.congestion} congestion`,
    )
    .join('. ');
