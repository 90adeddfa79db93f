import {groupBy} from '../collections/groupBy';
import {normalizeMacAddress} from '../network/macAddress';

// ATF_COM in linux/if_arp.h.
const COMPLETE_ENTRY_FLAG = 0x2;

/**
 * Parses /proc/net/arp into `[{ip, mac}]`. A MAC that answers for several
 * addresses belongs to a proxy or repeater, so it is kept only for `gatewayIp`.
 */
export const parseArpTable = (text, gatewayIp) => {
  const entries = text
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .filter(([, , flags]) => (Number(flags) & COMPLETE_ENTRY_FLAG) !== 0)
    .map(([ip, , , mac]) => ({ip, mac: normalizeMacAddress(mac)}))
    .filter(({mac}) => mac !== null);

  const entriesByMac = groupBy(entries, ({mac}) => mac);
  return entries.filter(
    ({ip, mac}) => ip === gatewayIp || entriesByMac.get(mac).length === 1,
  );
};

/**
 * Decides whether the send-buffer ARP check works on this phone and network:
 * it must resolve all `respondingIps` and fewer than half of `silentIps`. Proxy
 * ARP, or a kernel that does not charge queued packets, resolves every address.
 */
export const isArpCheckValid = ({respondingIps, silentIps, resolvedIps}) => {
  const resolved = new Set(resolvedIps);
  const resolvedSilentCount = silentIps.filter(ip => resolved.has(ip)).length;
  return (
    resolved.size > 0 &&
    respondingIps.every(ip => resolved.has(ip)) &&
    resolvedSilentCount < silentIps.length / 2
  );
};
