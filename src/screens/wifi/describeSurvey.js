import {formatCount} from '../../domain/text/numberFormat';
import {formatSsid} from '../../domain/wifi/wifiLabels';

/** "14 networks · while on CafeNet". */
export const describeSurvey = ({accessPointCount, connectedSsid}) => {
  const countText = formatCount(accessPointCount, 'network');
  return connectedSsid === null
    ? countText
    : `${countText} · while on ${formatSsid(connectedSsid)}`;
};
