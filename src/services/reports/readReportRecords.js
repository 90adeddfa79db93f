import {findNetworkName} from '../../domain/reports/findNetworkName';
import {listSuspectBssids} from '../../domain/reports/limitIncident';
import {
  limitFindingsToSections,
  limitRecordsToNetwork,
} from '../../domain/reports/limitRecords';
import {getHostsSeenBetween} from '../../storage/hosts/hostSightingRepository';
import * as networkRepository from '../../storage/reports/reportNetworkRepository';
import * as personalRepository from '../../storage/reports/reportPersonalRepository';
import {locateSuspects} from '../../storage/reports/reportSuspectRepository';
import {getLatestSweepsBetween} from '../../storage/sweep/sweepRepository';
import {getLatestSurveyInRange} from '../../storage/wifi/wifiSurveyRepository';

const PERSONAL_READERS = {
  audit: personalRepository.getLatestAuditBetween,
  traffic: personalRepository.getTrafficBetween,
  bluetooth: personalRepository.getBluetoothDevicesBetween,
  qr: personalRepository.getQrReadsBetween,
  nfc: personalRepository.getNfcReadsBetween,
  exposure: personalRepository.getExposureResultsBetween,
};

const readPersonalRecords = async (database, range, sections) => {
  const records = {};
  for (const id of sections.filter(section => section in PERSONAL_READERS)) {
    records[id] = await PERSONAL_READERS[id](database, range);
  }
  return records;
};

// A device that was swept before two networks were merged is stored under both.
const readHosts = async (database, range, network) => {
  const hosts = [];
  for (const networkId of new Set([network.id, ...network.memberIds])) {
    const listedIps = new Set(hosts.map(({ip}) => ip));
    const memberHosts = await getHostsSeenBetween(database, {
      ...range,
      networkId,
    });
    hosts.push(...memberHosts.filter(({ip}) => !listedIps.has(ip)));
  }
  return hosts;
};

const readInventories = async (database, range, networks) => {
  const sweeps = await getLatestSweepsBetween(database, range);
  const inventories = [];
  for (const network of networks) {
    const sweep = sweeps.find(({networkId}) =>
      network.memberIds.includes(networkId),
    );
    const hosts = await readHosts(database, range, network);
    if (sweep || hosts.length > 0) {
      inventories.push({network, sweep: sweep ?? null, hosts});
    }
  }
  return inventories;
};

const findNetwork = (networks, networkId) => {
  const network = networks.find(({memberIds}) => memberIds.includes(networkId));
  if (!network) {
    throw new Error(`networkId ${networkId} is not a joined network`);
  }
  return network;
};

/** @returns {Promise<import('../../domain/reports/content/buildReportContent').ReportRecords>} */
export const readReportRecords = async (
  {database, clock, library},
  {rangeFrom, rangeTo, sections, networkId},
) => {
  const range = {rangeFrom, rangeTo};
  const networks = await networkRepository.getReportNetworks(database);
  const network = networkId === null ? null : findNetwork(networks, networkId);
  const survey = await getLatestSurveyInRange(database, {
    ...range,
    networkId: network?.id ?? null,
  });
  const findings = await networkRepository.getFindingsBetween(database, range);

  const records = {
    ...range,
    createdAt: clock.now(),
    sections,
    network,
    networkName: findNetworkName(networks, {networkId}),
    networks,
    storedGrade: await networkRepository.getLatestGradeBetween(database, {
      ...range,
      networkIds: network?.memberIds ?? null,
    }),
    findings: limitFindingsToSections(findings, sections),
    articles: await library.getArticles(),
    survey,
    accessPoints: survey?.accessPoints ?? [],
    inventories: await readInventories(
      database,
      range,
      network ? [network] : networks,
    ),
    guardianEvents: await networkRepository.getGuardianEventsBetween(
      database,
      range,
    ),
    honeypotSources: await networkRepository.getHoneypotSourcesBetween(
      database,
      range,
    ),
    portalChecks: await networkRepository.getPortalChecksBetween(
      database,
      range,
    ),
    ...(await readPersonalRecords(database, range, sections)),
  };
  if (network === null) {
    return records;
  }
  const bssids = listSuspectBssids(findings, network);
  return limitRecordsToNetwork(
    records,
    await locateSuspects(database, {network, bssids}),
  );
};
