import {formatCount} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';
import {describeConnection, describeSuspect} from './describeSuspect';
import {findConnectedSuspect} from './suspects';

// The Wi-Fi Survey also shows an alarm whose finding could not be stored.
const SURVEY_ROUTE = {
  name: 'Tabs',
  params: {screen: 'Wifi', params: {tab: 'networks'}},
};

export const getAlertId = networkId => `evil-twin-${networkId}`;

/** The notification for the connected suspect of `alarm`, or else its strongest one. */
export const buildAlarmAlert = (network, alarm, link) => {
  const {suspects} = alarm.incident;
  const connectedSuspect = findConnectedSuspect(suspects, link);
  const {headline, explanation, advice} = describeSuspect(
    connectedSuspect ?? suspects[0],
    network.ssid,
    connectedSuspect !== undefined,
  );
  const sentences = [
    connectedSuspect && `${describeConnection(connectedSuspect, link).label}.`,
    explanation,
    advice,
    suspects.length > 1 && `${formatCount(suspects.length, 'suspect')} so far.`,
  ];
  return {
    id: getAlertId(network.id),
    category: 'evilTwin',
    title: headline,
    body: sentences.filter(Boolean).join(' '),
    route: alarm.isStored
      ? {name: 'EvilTwinAlarm', params: {findingId: alarm.findingId}}
      : SURVEY_ROUTE,
  };
};

export const buildTestAlert = network => ({
  id: getAlertId('test'),
  category: 'evilTwin',
  title: 'This is a test alarm',
  body: `Nothing is wrong. This is how Picket warns you about a copy of ${escapeUntrustedText(network.ssid)}.`,
  isAudible: true,
  route: {name: 'TrustedNetwork', params: {trustedNetworkId: network.id}},
});
