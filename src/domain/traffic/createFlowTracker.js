import {fromBase64} from '@exodus/bytes/base64.js';

import {concatBytes, EMPTY_BYTES} from '../binary/bytes';
import {MINUTE_MS, SECOND_MS} from '../time/units';
import {createDnsCache} from './createDnsCache';
import {normalizeIp} from './destinations';
import {parseDnsReply, splitDnsStream} from './dnsReplies';
import {parseHttpHost} from './parseHttpHost';
import {parseServerName} from './parseServerName';
import {DNS_PORT} from './standardPorts';

// A name follows a flow's first packet by one round trip. Waiting for it keeps
// a known site from being listed, and flagged, under its bare IP first.
export const NAMING_DELAY_MS = SECOND_MS;
export const NAMING_TIMEOUT_MS = MINUTE_MS;
export const MAX_PENDING_FLOW_COUNT = 1024;
export const MAX_STREAM_BYTES = 8192;

const createFlow = (
  {flowId, at, protocol, destIp, destPort, uid},
  dnsCache,
) => {
  const ip = normalizeIp(destIp);
  const destHost = dnsCache.getHostname(ip);
  return {
    connection: {
      flowId,
      at,
      uid,
      protocol,
      destIp: ip,
      destPort,
      destHost,
      hostSource: destHost === null ? 'none' : 'dns',
      dnsQuery: null,
    },
    stream: EMPTY_BYTES,
    isAwaitingName: protocol === 'tcp' || destPort === DNS_PORT,
    reportedConnection: null,
  };
};

const readClientBytes = (flow, bytes) => {
  flow.stream = concatBytes([flow.stream, bytes]);
  const tls = parseServerName(flow.stream);
  const isTls = tls.hostname !== null || !tls.isComplete;
  const {isComplete, hostname} = isTls ? tls : parseHttpHost(flow.stream);
  if (hostname !== null) {
    const hostSource = isTls ? 'sni' : 'http';
    flow.connection = {...flow.connection, destHost: hostname, hostSource};
  }
  flow.isAwaitingName = !isComplete && flow.stream.length < MAX_STREAM_BYTES;
};

const readDnsStream = (flow, bytes) => {
  const {messages, remainder} = splitDnsStream(
    concatBytes([flow.stream, bytes]),
  );
  flow.stream = remainder;
  return messages;
};

const isDnsStream = ({connection}) =>
  connection.protocol === 'tcp' && connection.destPort === DNS_PORT;

/** Turns the tunnel's records into named connections. Payload bytes go no further. */
export const createFlowTracker = () => {
  const dnsCache = createDnsCache();
  const flowsById = new Map();

  const addDnsMessage = (flow, message) => {
    const reply = parseDnsReply(message);
    if (reply === null) {
      return;
    }
    dnsCache.addReply(reply);
    if (flow?.isAwaitingName) {
      flow.connection = {...flow.connection, dnsQuery: reply.hostname};
      flow.isAwaitingName = false;
    }
  };

  const addRecord = record => {
    // A flow is absent if it is finished or the tunnel dropped its first record.
    const flow = flowsById.get(record.flowId);
    if (record.type === 'flow') {
      flowsById.set(record.flowId, createFlow(record, dnsCache));
    } else if (record.type === 'dns' && record.protocol === 'udp') {
      addDnsMessage(flow, fromBase64(record.base64));
    } else if (record.type === 'dns' && flow) {
      for (const message of readDnsStream(flow, fromBase64(record.base64))) {
        addDnsMessage(flow, message);
      }
    } else if (flow?.isAwaitingName && !isDnsStream(flow)) {
      readClientBytes(flow, fromBase64(record.base64));
    }
  };

  /**
   * Returns the connections that are ready to be listed (`added`), those that
   * gained a name after an earlier call returned them (`renamed`), and whether
   * any is held back for `NAMING_DELAY_MS`. Pass `Infinity` as `now` to flush.
   */
  const takeChanges = now => {
    const changes = {added: [], renamed: [], hasDelayedFlows: false};
    for (const [flowId, flow] of flowsById) {
      const {connection, reportedConnection, isAwaitingName} = flow;
      // The absolute value releases a flow when the clock is set back.
      const ageMs = Math.abs(now - connection.at);
      const isExpired =
        ageMs >= NAMING_TIMEOUT_MS || flowsById.size > MAX_PENDING_FLOW_COUNT;
      if (isAwaitingName && !isExpired && ageMs < NAMING_DELAY_MS) {
        changes.hasDelayedFlows = true;
        continue;
      }
      if (reportedConnection === null) {
        changes.added.push(connection);
      } else if (reportedConnection !== connection) {
        changes.renamed.push(connection);
      }
      flow.reportedConnection = connection;
      if (isExpired || !(isAwaitingName || isDnsStream(flow))) {
        flowsById.delete(flowId);
      }
    }
    return changes;
  };

  return {addRecord, takeChanges};
};
