import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {isEchoReply} from '../../../domain/sweep/icmp';
import {MDNS_PORT, parseMdnsResponse} from '../../../domain/sweep/mdns';
import {MDNS_SERVICE_TYPES} from '../../../domain/sweep/mdnsServiceTypes';
import {NETBIOS_PORT, parseNodeStatus} from '../../../domain/sweep/netbios';
import {parseSsdpMessage} from '../../../domain/sweep/ssdp';
import {buildDescriptionTarget} from '../../../domain/sweep/upnpDescription';
import {fetchUpnpDescription} from './tcpProbes';

export const recordMdnsHost = ({hostTable}, {ip, hostname, services}) => {
  const evidence = hostTable.getEvidence(ip);
  const mdnsServices = {...evidence.mdnsServices};
  for (const {type, name, txt} of services) {
    const hasTxt = Object.keys(txt).length > 0;
    if (MDNS_SERVICE_TYPES.includes(type) && (hasTxt || !mdnsServices[type])) {
      mdnsServices[type] = {name, txt};
    }
  }
  const mdnsName = evidence.mdnsName ?? hostname;
  hostTable.recordEvidence(ip, 'mdns', {mdnsName, mdnsServices});
};

const handleMdnsReply = (sweep, {ip, payload}) => {
  const response = parseMdnsResponse({sourceIp: ip, bytes: payload});
  if (response !== null) {
    recordMdnsHost(sweep, {ip, ...response});
  }
};

const handleNetbiosReply = ({hostTable}, {ip, payload}) => {
  const nodeStatus = parseNodeStatus(payload);
  if (!nodeStatus.error) {
    hostTable.recordEvidence(ip, 'netbios', {nodeStatus});
  }
};

const handleIcmpReply = ({hostTable}, {ip, payload}) => {
  if (isEchoReply(payload)) {
    hostTable.recordEvidence(ip, 'icmp');
  }
};

const handleSsdpReply = (sweep, {ip, payload}) => {
  const datagram = utf8toStringLoose(payload);
  const message = parseSsdpMessage({sourceIp: ip, datagram});
  if (message === null || message.kind === 'byebye') {
    return;
  }
  const evidence = sweep.hostTable.getEvidence(ip);
  // The root devices of one host answer in random order; the lowest UUID is stable.
  const uuids = [evidence.ssdpUuid, message.uuid].filter(Boolean).sort();
  const descriptionTarget =
    evidence.descriptionTarget ?? buildDescriptionTarget(ip, message);
  sweep.hostTable.recordEvidence(ip, 'ssdp', {
    ssdpUuid: uuids[0] ?? null,
    descriptionTarget,
  });
  if (descriptionTarget && !evidence.descriptionTarget) {
    sweep.addTask(fetchUpnpDescription(sweep, descriptionTarget));
  }
};

/** Records what one received `datagram` says about its sender. */
export const handleDatagram = (sweep, datagram) => {
  if (!sweep.hostTable.isTarget(datagram.ip)) {
    return;
  }
  if (datagram.protocol === 'icmp') {
    handleIcmpReply(sweep, datagram);
  } else if (datagram.port === MDNS_PORT) {
    handleMdnsReply(sweep, datagram);
  } else if (datagram.port === NETBIOS_PORT) {
    handleNetbiosReply(sweep, datagram);
  } else {
    // Many devices answer SSDP from an ephemeral port.
    handleSsdpReply(sweep, datagram);
  }
};
