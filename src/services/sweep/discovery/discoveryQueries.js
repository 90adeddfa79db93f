import {splitIntoBlocks} from '../../../domain/collections/splitIntoBlocks';
import {buildEchoRequest} from '../../../domain/sweep/icmp';
import {
  buildPointerQuery,
  getReverseName,
  MDNS_GROUP,
  MDNS_PORT,
} from '../../../domain/sweep/mdns';
import {MDNS_SERVICE_TYPES} from '../../../domain/sweep/mdnsServiceTypes';
import {
  buildNodeStatusRequest,
  NETBIOS_PORT,
} from '../../../domain/sweep/netbios';
import {
  buildSsdpSearch,
  SSDP_GROUP,
  SSDP_PORT,
} from '../../../domain/sweep/ssdp';

// Each call opens its own socket. Datagrams that wait for ARP stay in its send
// buffer, which a longer block would fill.
const ADDRESSES_PER_SOCKET = 64;
const ADDRESS_INTERVAL_MS = 1;
const MULTICAST_INTERVAL_MS = 2;
// The wait after each round. The last one covers SSDP's reply delay of up to 1 s.
const MULTICAST_WAITS_MS = [250, 1150];

/** Asks every mDNS and SSDP responder on the link to identify itself. */
export const sendMulticastQueries = async ({session}) => {
  const datagrams = [
    {ip: SSDP_GROUP, port: SSDP_PORT, payload: buildSsdpSearch()},
    ...MDNS_SERVICE_TYPES.map(type => ({
      ip: MDNS_GROUP,
      port: MDNS_PORT,
      payload: buildPointerQuery(`${type}.local`),
    })),
  ];
  for (const waitMs of MULTICAST_WAITS_MS) {
    await session.sendDatagrams({
      protocol: 'udp',
      datagrams,
      durationMs: datagrams.length * MULTICAST_INTERVAL_MS,
    });
    await session.waitFor(waitMs);
  }
};

/** Sends each address a ping, a NetBIOS query and a reverse mDNS query. */
export const sendUnicastQueries = async ({session, addresses}, onBlockSent) => {
  const echoRequest = buildEchoRequest();
  const nodeStatusRequest = buildNodeStatusRequest();
  for (const block of splitIntoBlocks(addresses, ADDRESSES_PER_SOCKET)) {
    const durationMs = block.length * ADDRESS_INTERVAL_MS;
    const pings = block.map(ip => ({ip, port: 0, payload: echoRequest}));
    const nameQueries = block.flatMap(ip => [
      {ip, port: NETBIOS_PORT, payload: nodeStatusRequest},
      {ip, port: MDNS_PORT, payload: buildPointerQuery(getReverseName(ip))},
    ]);
    await Promise.all([
      session.sendDatagrams({protocol: 'icmp', datagrams: pings, durationMs}),
      session.sendDatagrams({
        protocol: 'udp',
        datagrams: nameQueries,
        durationMs,
      }),
    ]);
    onBlockSent(block);
  }
};
