import {decode, encode} from '@dnsquery/dns-packet';
import {fromHex} from '@exodus/bytes/hex.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';

import {getReverseName, MDNS_PORT} from '../../../src/domain/sweep/mdns';
import {NETBIOS_PORT} from '../../../src/domain/sweep/netbios';
import {SSDP_PORT} from '../../../src/domain/sweep/ssdp';

const DESCRIPTION_PORT = 49152;
const NODE_STATUS_HEADER = fromHex('000084000000000100000000');
const NODE_STATISTICS_LENGTH = 40;
const UNIQUE_NAME_FLAGS = 0x04;
const GROUP_NAME_FLAGS = 0x84;

const buildNameEntry = (name, flags) => [
  ...utf8fromString(name.padEnd(15)).subarray(0, 15),
  0,
  flags,
  0,
];

const buildNodeStatus = ({netbiosName, mac = '00:00:00:00:00:00'}, request) => {
  const question = request.subarray(NODE_STATUS_HEADER.length);
  const timeToLive = [0, 0, 0, 0];
  const names = [
    buildNameEntry(netbiosName, UNIQUE_NAME_FLAGS),
    buildNameEntry('WORKGROUP', GROUP_NAME_FLAGS),
  ];
  const data = [
    names.length,
    ...names.flat(),
    ...fromHex(mac.replaceAll(':', '')),
    ...new Uint8Array(NODE_STATISTICS_LENGTH),
  ];
  return Uint8Array.of(
    ...NODE_STATUS_HEADER,
    ...question,
    ...timeToLive,
    0,
    data.length,
    ...data,
  );
};

const buildMdnsResponse = ({ip, mdns: {hostname, services = []}}, query) => {
  const {id, questions} = decode(query);
  const [{name}] = questions;
  const target = `${hostname}.local`;
  const encodeResponse = (data, additionals) =>
    encode({
      type: 'response',
      id,
      questions,
      answers: [{type: 'PTR', name, data}],
      additionals,
    });

  if (name === getReverseName(ip)) {
    return encodeResponse(target, []);
  }
  const service = services.find(({type}) => name === `${type}.local`);
  if (!service) {
    return null;
  }
  const instanceName = `${service.name}.${name}`;
  const txt = Object.entries(service.txt ?? {}).map(pair => pair.join('='));
  return encodeResponse(instanceName, [
    {type: 'SRV', name: instanceName, data: {target, port: DESCRIPTION_PORT}},
    {type: 'TXT', name: instanceName, data: txt},
    {type: 'A', name: target, data: ip},
  ]);
};

const buildSsdpResponse = ({ip, mac, upnp}) => {
  const nodeId = (mac ?? ip).replace(/[:.]/g, '').padStart(12, '0');
  const uuid = upnp.uuid ?? `5f9ec1b3-ed59-4000-8000-${nodeId}`;
  const lines = [
    'HTTP/1.1 200 OK',
    'CACHE-CONTROL: max-age=1800',
    `LOCATION: ${upnp.location ?? `http://${ip}:${DESCRIPTION_PORT}/device.xml`}`,
    'SERVER: Linux/4.9 UPnP/1.0',
    'ST: upnp:rootdevice',
    `USN: uuid:${uuid}::upnp:rootdevice`,
  ];
  return utf8fromString(`${lines.join('\r\n')}\r\n\r\n`);
};

const escapeXml = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const buildDescription = ({deviceType = 'Basic', ...fields}) => {
  const elements = ['friendlyName', 'manufacturer', 'modelName']
    .map(name => `<${name}>${escapeXml(fields[name] ?? '')}</${name}>`)
    .join('');
  return `HTTP/1.0 200 OK\r\nContent-Type: text/xml\r\n\r\n<?xml version="1.0"?><root xmlns="urn:schemas-upnp-org:device-1-0"><device><deviceType>urn:schemas-upnp-org:device:${deviceType}:1</deviceType>${elements}</device></root>`;
};

/** Returns the payload with which `device` answers a datagram, or null. */
export const answerDatagram = (device, protocol, {port, payload}) => {
  const {answersPing = true, netbiosName, mdns, upnp} = device;
  if (protocol === 'icmp') {
    return answersPing ? Uint8Array.of(0, 0, 0xff, 0xff, 0, 0, 0, 0) : null;
  }
  if (port === NETBIOS_PORT && netbiosName) {
    return buildNodeStatus(device, payload);
  }
  if (port === MDNS_PORT && mdns) {
    return buildMdnsResponse(device, payload);
  }
  return port === SSDP_PORT && upnp ? buildSsdpResponse(device) : null;
};

/** Returns the result of a TCP probe. `device` is undefined for a vacant address. */
export const answerConnection = (device, {port, exchange}) => {
  const buildResult = (status, text = '') => ({
    status,
    response: utf8fromString(text).subarray(0, exchange?.maxResponseBytes ?? 0),
  });
  if (device?.upnp && port === DESCRIPTION_PORT) {
    return buildResult('open', buildDescription(device.upnp));
  }
  if (device?.openPorts?.includes(port)) {
    return buildResult('open', device.banners?.[port]);
  }
  return buildResult(!device || device.dropsTcp ? 'silent' : 'refused');
};
