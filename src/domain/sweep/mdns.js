import {encode} from '@dnsquery/dns-packet';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {decodeDnsResponse} from '../network/decodeDnsResponse';
import {normalizeField} from './normalizeField';

export const MDNS_GROUP = '224.0.0.251';
export const MDNS_PORT = 5353;

const INSTANCE_NAME_PATTERN = /^(.+)\.(_[^.]+\._(?:tcp|udp))\.local$/i;

export const getReverseName = ip =>
  `${ip.split('.').reverse().join('.')}.in-addr.arpa`;

/** Sent from an ephemeral port, a query gets a unicast reply (RFC 6762, section 6.7). */
export const buildPointerQuery = name =>
  encode({type: 'query', id: 1, questions: [{type: 'PTR', name}]});

export const removeLocalDomain = hostname =>
  normalizeField(hostname?.replace(/\.local\.?$/i, ''));

const parseTxtStrings = strings =>
  Object.fromEntries(
    strings.map(bytes => {
      const [key, ...valueParts] = utf8toStringLoose(bytes).split('=');
      return [key.toLowerCase(), valueParts.join('=')];
    }),
  );

/**
 * Returns `{hostname, services: [{type, name, txt}]}` for the host at `sourceIp`,
 * or null unless `bytes` is a DNS response. A reflector or sleep proxy answers
 * for other devices, so a service that resolves to another address is left out.
 */
export const parseMdnsResponse = ({sourceIp, bytes}) => {
  const message = decodeDnsResponse(bytes);
  if (message === null) {
    return null;
  }
  const records = [...message.answers, ...message.additionals];
  const findData = (type, name) =>
    records
      .filter(record => record.type === type)
      .filter(record => record.name.toLowerCase() === name?.toLowerCase())
      .map(record => record.data);

  const isOnSourceHost = instanceName => {
    const addresses = findData('A', findData('SRV', instanceName)[0]?.target);
    return addresses.length === 0 || addresses.includes(sourceIp);
  };

  const names = records.map(({type, name, data}) =>
    type === 'PTR' ? data : name,
  );
  const services = [...new Set(names)]
    .filter(name => INSTANCE_NAME_PATTERN.test(name) && isOnSourceHost(name))
    .map(instanceName => {
      const [, name, type] = INSTANCE_NAME_PATTERN.exec(instanceName);
      const txt = parseTxtStrings(findData('TXT', instanceName).flat());
      return {type: type.toLowerCase(), name, txt};
    });

  const hostname =
    findData('PTR', getReverseName(sourceIp))[0] ??
    records.find(({type, data}) => type === 'A' && data === sourceIp)?.name;
  return {hostname: removeLocalDomain(hostname), services};
};
