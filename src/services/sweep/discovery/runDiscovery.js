import {findArpOnlyAddresses, readArpEntries} from './arpProbes';
import {sendMulticastQueries, sendUnicastQueries} from './discoveryQueries';
import {probeSilentAddresses} from './tcpProbes';

// Shares of the discovery progress: two passes, then the silent addresses.
const PASS_SHARE = 0.35;
const SILENT_ADDRESS_SHARE = 0.3;

// Linux repeats a lost ARP request after 1 s.
const ARP_RETRANSMIT_WAIT_MS = 1150;
const REPLY_WAIT_MS = 400;
// Linux keeps using a stale ARP entry for 5 s, then probes it for 3 s.
const STALE_ARP_WAIT_MS = 9000;

const findArpEntries = async sweep => {
  const arpOnlyIps = await findArpOnlyAddresses(sweep);
  const tableEntries = await readArpEntries(sweep);
  return {
    isConclusive: arpOnlyIps !== null,
    entries: [
      ...(arpOnlyIps ?? []).map(ip => ({ip, mac: null})),
      ...tableEntries,
    ],
  };
};

const recordArpEntries = ({hostTable}, entries) => {
  for (const {ip, mac} of entries) {
    hostTable.recordEvidence(ip, 'arp', {arpMac: mac});
  }
};

/**
 * Lists the hosts that ARP proves. A device that left since the last sweep is
 * still in the kernel's cache, so a silent address in `previousIps` is held back.
 */
const recordFreshArpEntries = async sweep => {
  const {isConclusive, entries} = await findArpEntries(sweep);
  const freshEntries = entries.filter(
    ({ip}) => sweep.hostTable.hasHost(ip) || !sweep.previousIps.has(ip),
  );
  recordArpEntries(sweep, freshEntries);
  return {isConclusive, hasStaleEntries: freshEntries.length < entries.length};
};

const runUnicastDiscovery = async sweep => {
  const {session, addresses, progress, addTask} = sweep;
  const runPass = () =>
    sendUnicastQueries(sweep, block =>
      progress.advanceDiscovery((PASS_SHARE * block.length) / addresses.length),
    );

  await runPass();
  const arpRetransmission = addTask(session.waitFor(ARP_RETRANSMIT_WAIT_MS));
  await recordFreshArpEntries(sweep);

  await runPass();
  await Promise.all([session.waitFor(REPLY_WAIT_MS), arpRetransmission]);
  const {isConclusive, hasStaleEntries} = await recordFreshArpEntries(sweep);

  if (!isConclusive) {
    addTask(probeSilentAddresses(sweep));
  }
  if (hasStaleEntries) {
    await session.waitFor(STALE_ARP_WAIT_MS - ARP_RETRANSMIT_WAIT_MS);
    recordArpEntries(sweep, (await findArpEntries(sweep)).entries);
  }
  progress.advanceDiscovery(SILENT_ADDRESS_SHARE);
};

/** Runs every discovery method of `sweep`; see docs/sweep-method.md. */
export const runDiscovery = sweep =>
  Promise.all([sendMulticastQueries(sweep), runUnicastDiscovery(sweep)]);
