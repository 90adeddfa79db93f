import {formatNumber} from '../../domain/text/numberFormat';
import {CHARTED_BANDS} from '../../domain/wifi/channelCongestion';
import {formatBand} from '../../domain/wifi/wifiLabels';

/** One `FilterChips` option per band, with its `count` of `accessPoints`. */
export const buildBandOptions = accessPoints =>
  CHARTED_BANDS.map(band => {
    const count = accessPoints.filter(row => row.band === band).length;
    return {
      value: band,
      label: `${formatBand(band)} · ${formatNumber(count)}`,
      count,
    };
  });
