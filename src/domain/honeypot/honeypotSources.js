import {getHostName} from '../hosts/hostLabels';
import {mergePorts} from '../network/ports';
import {getDeviceType} from '../sweep/deviceTypes';

/** A private address names a different device on each network, so both identify a source. */
export const getSourceKey = ({networkId, remoteIp}) =>
  `${networkId}/${remoteIp}`;

/** The name of the swept `host` at the source's address, or else the address. */
export const getSourceName = ({host, remoteIp}) =>
  host ? getHostName(host) : remoteIp;

export const getSourceIcon = ({host}) => getDeviceType(host?.deviceType).icon;

/** Returns one `{networkId, remoteIp, ports, connectionCount, eventId}` for each source of `events`. */
export const groupEventsBySource = events => {
  const sources = new Map();
  for (const event of events) {
    const source = sources.get(getSourceKey(event));
    sources.set(getSourceKey(event), {
      networkId: event.networkId,
      remoteIp: event.remoteIp,
      ports: mergePorts(source?.ports ?? [], [event.port]),
      connectionCount: (source?.connectionCount ?? 0) + event.connectionCount,
      eventId: event.id,
    });
  }
  return [...sources.values()];
};
