import {listRangeAddresses} from '../../../domain/network/getSweepRange';
import {isArpCheckValid, parseArpTable} from '../../../domain/sweep/arp';

// Discovery has already triggered ARP, so this covers only local transmission.
const ARP_CHECK_TIMEOUT_MS = 50;
const CONTROL_ADDRESS_COUNT = 16;

// The validation needs vacant addresses, which the rescan of one host lacks.
const listControlAddresses = ({range, link}) =>
  listRangeAddresses(range)
    .filter(ip => ip !== link.ip)
    .slice(-CONTROL_ADDRESS_COUNT);

/**
 * Resolves with the targets that answer nothing but ARP and are not listed yet,
 * or with null if the check is unsupported or fails its validation.
 */
export const findArpOnlyAddresses = async sweep => {
  const {session, addresses, hostTable} = sweep;
  const ips = [...new Set([...addresses, ...listControlAddresses(sweep)])];
  const respondingIps = ips.filter(hostTable.hasHost);
  const resolvedIps = await session.checkArp({
    ips,
    timeoutMs: ARP_CHECK_TIMEOUT_MS,
  });
  const silentIps = ips.filter(ip => !hostTable.hasHost(ip));
  if (
    resolvedIps === null ||
    !isArpCheckValid({respondingIps, silentIps, resolvedIps})
  ) {
    return null;
  }
  return resolvedIps.filter(
    ip => hostTable.isTarget(ip) && !hostTable.hasHost(ip),
  );
};

/** Resolves with the ARP table's `{ip, mac}` for each target; [] where it is unreadable. */
export const readArpEntries = async ({session, link, hostTable}) =>
  parseArpTable((await session.readArpTable()) ?? '', link.gateway).filter(
    ({ip}) => hostTable.isTarget(ip),
  );
