import {
  checkAddresses,
  checkAllAddresses,
  confirmArpHosts,
  recordArpHosts,
} from './arpProbes';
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

const runUnicastDiscovery = async sweep => {
  const {session, addresses, progress, addTask} = sweep;
  const countBlock = block =>
    progress.advanceDiscovery((PASS_SHARE * block.length) / addresses.length);

  // Checking each block while the next is sent lists silent hosts early.
  const blockChecks = [];
  await sendUnicastQueries(sweep, block => {
    blockChecks.push(addTask(checkAddresses(sweep, block)));
    countBlock(block);
  });
  const arpRetransmission = addTask(session.waitFor(ARP_RETRANSMIT_WAIT_MS));
  await recordArpHosts(sweep, await Promise.all(blockChecks));

  // The second pass and check recover from packet loss and slow hosts.
  await sendUnicastQueries(sweep, countBlock);
  await Promise.all([session.waitFor(REPLY_WAIT_MS), arpRetransmission]);
  const finalCheck = await checkAllAddresses(sweep);
  const {isConclusive, unconfirmedIps} = await recordArpHosts(sweep, [
    finalCheck,
  ]);

  if (!isConclusive) {
    addTask(probeSilentAddresses(sweep));
  }
  if (unconfirmedIps.length > 0) {
    await session.waitFor(STALE_ARP_WAIT_MS - ARP_RETRANSMIT_WAIT_MS);
    await confirmArpHosts(sweep, unconfirmedIps);
  }
  progress.advanceDiscovery(SILENT_ADDRESS_SHARE);
};

/** Runs every discovery method of `sweep`; see docs/sweep-method.md. */
export const runDiscovery = sweep =>
  Promise.all([sendMulticastQueries(sweep), runUnicastDiscovery(sweep)]);
