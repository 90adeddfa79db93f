import {createProbeSession} from './createProbeSession';

/**
 * `probes.createSession({localIp})` returns the raw sockets of one sweep, bound to
 * Wi-Fi. Bytes are Uint8Arrays. Every member returns a promise:
 *
 * - `open({onDatagram, onError, serviceTypes, onBonjourHost})`. `onDatagram` receives
 *   each reply as `{protocol, ip, port, payload}`. iOS also browses `serviceTypes`
 *   and passes `{ip, hostname, services}` to `onBonjourHost`.
 * - `sendDatagrams({protocol: 'udp' | 'icmp', datagrams: [{ip, port, payload}], durationMs})`
 *   spreads the datagrams over `durationMs` on a new socket.
 * - `connectTcp({targets: [{ip, port, exchange?}], timeoutMs})` resolves with one
 *   `{status: 'open' | 'refused' | 'silent', response}` for each target. `exchange` is
 *   `{request, maxResponseBytes, readsUntilClose, timeoutMs}`. All calls together
 *   hold 32 connections at most.
 * - `checkArp({ips, timeoutMs})` resolves with the IPs that ARP resolves; null on iOS.
 * - `readArpTable()` resolves with the text of /proc/net/arp, or null.
 * - `waitFor(durationMs)`, unlike a JavaScript timer, also runs in the background.
 * - `close()` releases every socket.
 *
 * A rejection's `code` can be "vpn_blocked", "local_network_denied",
 * "network_changed" or "session_closed".
 */
export const createProbeAdapters = () => ({
  probes: {createSession: createProbeSession},
});
