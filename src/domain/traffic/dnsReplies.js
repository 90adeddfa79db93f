import ipaddr from 'ipaddr.js';

import {readUint16} from '../binary/bytes';
import {decodeDnsResponse} from '../network/decodeDnsResponse';
import {normalizeHostname, normalizeIp} from './destinations';

const MAX_CNAME_CHAIN_LENGTH = 16;
// RFC 1035, section 4.2.2.
const TCP_LENGTH_PREFIX_BYTES = 2;

/** Returns `hostname` followed by the names that its CNAME records lead to. */
const followCnames = (hostname, answers) => {
  const chain = [hostname];
  while (chain.length < MAX_CNAME_CHAIN_LENGTH) {
    const alias = answers.find(
      ({type, name}) => type === 'CNAME' && name.toLowerCase() === chain.at(-1),
    );
    if (!alias) {
      break;
    }
    chain.push(alias.data.toLowerCase());
  }
  return chain;
};

/**
 * Returns `{hostname, addresses}`: the name that the app asked for, and the
 * addresses at the end of its CNAME chain. Returns null for any other `bytes`.
 */
export const parseDnsReply = bytes => {
  const message = decodeDnsResponse(bytes);
  const hostname = normalizeHostname(message?.questions[0]?.name ?? '');
  if (hostname === null) {
    return null;
  }
  const chain = followCnames(hostname, message.answers);
  const addresses = message.answers
    .filter(({type}) => type === 'A' || type === 'AAAA')
    .filter(({name}) => chain.includes(name.toLowerCase()))
    .map(({data}) => data)
    // The decoder reads a truncated address without an error.
    .filter(address => ipaddr.isValid(address))
    .map(normalizeIp);
  return {hostname, addresses};
};

/** Splits a DNS-over-TCP `stream` into its whole `messages` and the `remainder`. */
export const splitDnsStream = stream => {
  const messages = [];
  let remainder = stream;
  while (
    TCP_LENGTH_PREFIX_BYTES + readUint16(remainder, 0) <=
    remainder.length
  ) {
    const endOffset = TCP_LENGTH_PREFIX_BYTES + readUint16(remainder, 0);
    messages.push(remainder.subarray(TCP_LENGTH_PREFIX_BYTES, endOffset));
    remainder = remainder.subarray(endOffset);
  }
  return {messages, remainder};
};
