import {listRangeAddresses} from '../../../domain/network/getSweepRange';
import {isArpCheckValid, parseArpTable} from '../../../domain/sweep/arp';

// Discovery has already triggered ARP, so this covers only local transmission.
const ARP_CHECK_TIMEOUT_MS = 50;
const CONTROL_ADDRESS_COUNT = 16;
// Linux holds 1,024 neighbours by default, and other traffic needs a few.
const NEIGHBOR_TABLE_CAPACITY = 1000;

// The validation needs vacant addresses, which the rescan of one host lacks.
const listControlAddresses = ({range, link}) =>
  listRangeAddresses(range)
    .filter(ip => ip !== link.ip)
    .slice(-CONTROL_ADDRESS_COUNT);

/** Runs the send-buffer check on `ips`, noting which had answered before it began. */
export const checkAddresses = async ({session, hostTable}, ips) => {
  const respondingIps = ips.filter(hostTable.hasHost);
  const resolvedIps = await session.checkArp({
    ips,
    timeoutMs: ARP_CHECK_TIMEOUT_MS,
  });
  return {ips, respondingIps, resolvedIps};
};

export const checkAllAddresses = (sweep, priorityIps = []) =>
  checkAddresses(sweep, [
    ...new Set([
      ...priorityIps,
      ...sweep.addresses,
      ...listControlAddresses(sweep),
    ]),
  ]);

/** Returns null if `checks` are unsupported or fail their validation. */
const findArpOnlyAddresses = ({hostTable}, checks) => {
  const isSilent = ip => !hostTable.hasHost(ip);
  const resolvedIps = checks.flatMap(check => check.resolvedIps ?? []);
  const isValid = isArpCheckValid({
    respondingIps: checks.flatMap(check => check.respondingIps),
    silentIps: checks.flatMap(check => check.ips).filter(isSilent),
    resolvedIps,
  });
  return isValid ? resolvedIps.filter(isSilent) : null;
};

const findArpEntries = async (sweep, checks) => {
  const {session, link, hostTable} = sweep;
  const arpOnlyIps = findArpOnlyAddresses(sweep, checks);
  const entries = [
    ...(arpOnlyIps ?? []).map(ip => ({ip, mac: null})),
    ...parseArpTable((await session.readArpTable()) ?? '', link.gateway),
  ];
  return {
    isConclusive: arpOnlyIps !== null,
    entries: entries.filter(({ip}) => hostTable.isTarget(ip)),
  };
};

const recordArpEntries = ({hostTable}, entries) => {
  for (const {ip, mac} of entries) {
    hostTable.recordEvidence(ip, 'arp', {arpMac: mac});
  }
};

// A vacant address also seems resolved while the kernel still caches a device that
// left, or drops its datagrams because the neighbour table is full.
const needsConfirmation = ({addresses, previousIps, hostTable}, ip) =>
  !hostTable.hasHost(ip) &&
  (previousIps.has(ip) || addresses.includes(ip, NEIGHBOR_TABLE_CAPACITY));

/**
 * Lists the hosts that `checks` or the ARP table prove. `isConclusive` means that the
 * other addresses are vacant, apart from `unconfirmedIps` (see `confirmArpHosts`).
 */
export const recordArpHosts = async (sweep, checks) => {
  const {isConclusive, entries} = await findArpEntries(sweep, checks);
  const unconfirmedIps = entries
    .map(({ip}) => ip)
    .filter(ip => needsConfirmation(sweep, ip));
  recordArpEntries(
    sweep,
    entries.filter(({ip}) => !unconfirmedIps.includes(ip)),
  );
  return {isConclusive, unconfirmedIps};
};

/** Lists those of `ips` that still resolve once the kernel's old entries have expired. */
export const confirmArpHosts = async (sweep, ips) => {
  const check = await checkAllAddresses(sweep, ips);
  const {entries} = await findArpEntries(sweep, [check]);
  recordArpEntries(
    sweep,
    entries.filter(({ip}) => ips.includes(ip)),
  );
};
