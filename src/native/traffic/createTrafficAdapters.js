import {createTrafficVpn} from './createTrafficVpn';

/**
 * @typedef {object} TrafficRecord
 * @property {'flow'|'data'|'dns'} type A "flow" record precedes the others of its flow.
 *   "data" is the next chunk of a TCP client's first 8 KiB. "dns" is one UDP reply
 *   from port 53, or the next chunk of a TCP reply. No chunk follows a dropped one.
 * @property {number} flowId Unique from `startTunnel` until the tunnel closes.
 * @property {'tcp'|'udp'} protocol
 * @property {number} [at] Of "flow": epoch milliseconds.
 * @property {string} [destIp] Of "flow". An IPv6 address may be uncompressed.
 * @property {number} [destPort] Of "flow".
 * @property {?number} [uid] Of "flow": the app that owns the socket, if known.
 * @property {string} [base64] Of "data" and "dns".
 *
 * @typedef {object} TrafficVpn
 * @property {boolean} isSupported False on iOS.
 * @property {() => Promise<'granted'|'declined'>} requestConsent Shows the system dialog
 *   if needed. It can disconnect another app's VPN.
 * @property {() => Promise<void>} startTunnel Resolves once the tunnel is established.
 * @property {() => Promise<void>} stopTunnel Resolves once it is closed.
 * @property {() => Promise<{isRunning: boolean, privateDnsMode: 'off'|'automatic'|'strict'}>} getStatus
 * @property {() => Promise<{records: TrafficRecord[], droppedCount: number}>} takeRecords
 *   Removes up to 1024 records. Those of a closed tunnel remain until the next start.
 * @property {(uid: number) => Promise<?string>} getAppLabel
 * @property {(listener: () => void) => Function} subscribeToRecords Fires 4 times a
 *   second while records wait, also in the background.
 * @property {(listener: (event: {reason: 'stopped'|'revoked'|'error', message: ?string}) => void) => Function} subscribeToTunnelClosed
 *   Fires once for each established tunnel, also after `stopTunnel`.
 */
export const createTrafficAdapters = () => ({trafficVpn: createTrafficVpn()});
