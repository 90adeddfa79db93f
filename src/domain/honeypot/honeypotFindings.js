import {getNetworkName} from '../network/networkNames';
import {formatPorts, mergePorts} from '../network/ports';
import {formatCount, formatNumber} from '../text/numberFormat';
import {getSourceKey, getSourceName} from './honeypotSources';

const MAX_SUMMARY_PORTS = 2;

export const getFindingKey = source => ({
  kind: 'honeypot_hit',
  subject: getSourceKey(source),
});

/** For example "3 connections · port 8081" or "40 connections · 5 ports". */
export const summarizeConnections = ({connectionCount, ports}) =>
  [
    formatCount(connectionCount, 'connection'),
    ports.length > MAX_SUMMARY_PORTS
      ? formatCount(ports.length, 'port')
      : formatPorts(ports),
  ].join(' · ');

/** Adds the new connections of `source` to the totals in its `storedFinding`, which may be null. */
export const buildSourceDetection = (source, storedFinding) => {
  const {remoteIp, host, network} = source;
  const storedEvidence = storedFinding?.evidence;
  const ports = mergePorts(storedEvidence?.ports ?? [], source.ports);
  const connectionCount =
    (storedEvidence?.connectionCount ?? 0) + source.connectionCount;
  const rows = [
    host && {label: 'Device', value: getSourceName(source)},
    {label: 'IP address', value: remoteIp, isMonospace: true},
    network && {label: 'Network', value: getNetworkName(network.ssid)},
    {label: 'Decoy ports', value: ports.join(', '), isMonospace: true},
    {label: 'Connections', value: formatNumber(connectionCount)},
  ].filter(Boolean);

  return {
    ...getFindingKey(source),
    title: `${getSourceName(source)} probed this phone`,
    summary: summarizeConnections({connectionCount, ports}),
    detail:
      'It connected to a decoy that offers nothing and isn’t advertised, so it is probably scanning the network.',
    evidence: {rows, ports, connectionCount},
    evidenceKeys: ports.map(port => `port:${port}`),
    sourceId: source.eventId,
    networkId: source.networkId,
  };
};
