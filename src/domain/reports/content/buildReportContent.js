import {getNetworkName} from '../../network/networkNames';
import {getReportGrade} from '../reportGrade';
import {ALL_NETWORKS_LABEL, formatRange} from '../reportLabels';
import {REPORT_SECTIONS, SECTION_IDS} from '../reportSections';
import {buildAuditSection} from './auditSection';
import {buildHeading} from './blocks';
import {buildBluetoothSection} from './bluetoothSection';
import {buildCoverageSection} from './coverageSection';
import {buildEvilTwinSection, buildFindingsSection} from './findingSections';
import {buildHostsSection} from './hostsSection';
import {
  buildGuardianSection,
  buildHoneypotSection,
  buildPortalSection,
} from './networkToolSections';
import {
  buildExposureSection,
  buildNfcSection,
  buildQrSection,
} from './personalToolSections';
import {buildSummaryBlocks} from './summaryBlocks';
import {buildTrafficSection} from './trafficSection';
import {buildWifiSection} from './wifiSection';

/**
 * @typedef {object} ReportRecords What a report prints. Each chosen personal
 *   section adds its records under its id.
 * @property {number} createdAt
 * @property {number} rangeFrom
 * @property {number} rangeTo
 * @property {string[]} sections Keys of `REPORT_SECTIONS`.
 * @property {?object} network The network that the report is limited to.
 * @property {?string} networkName Its unambiguous name, for the list of reports.
 * @property {object[]} networks The joined networks that it may name.
 * @property {?object} storedGrade
 * @property {object[]} findings
 * @property {object[]} articles
 * @property {?object} survey Its access points are counted, never named.
 * @property {object[]} accessPoints Those of `survey` that the report may name.
 * @property {{network: object, sweep: ?object, hosts: object[]}[]} inventories
 * @property {object[]} guardianEvents
 * @property {object[]} honeypotSources
 * @property {object[]} portalChecks
 */

const SECTION_BUILDERS = {
  findings: buildFindingsSection,
  evilTwin: buildEvilTwinSection,
  wifi: buildWifiSection,
  hosts: buildHostsSection,
  guardian: buildGuardianSection,
  honeypot: buildHoneypotSection,
  portal: buildPortalSection,
  audit: buildAuditSection,
  traffic: buildTrafficSection,
  bluetooth: buildBluetoothSection,
  qr: buildQrSection,
  nfc: buildNfcSection,
  exposure: buildExposureSection,
};

/**
 * @param {ReportRecords} records
 * @returns {{title: string, footer: string, blocks: object[]}}
 */
export const buildReportContent = records => {
  const {network} = records;
  const title = network ? getNetworkName(network.ssid) : ALL_NETWORKS_LABEL;
  const grade = getReportGrade(records);
  const chosenSections = SECTION_IDS.filter(id =>
    records.sections.includes(id),
  ).map(id => ({
    id,
    title: REPORT_SECTIONS[id].title,
    ...SECTION_BUILDERS[id](records, grade),
  }));
  const sections = [
    ...chosenSections,
    buildCoverageSection(records, {grade, sections: chosenSections}),
  ];

  return {
    title: `Security report: ${title}`,
    footer: `Picket security report · ${formatRange(records)}`,
    blocks: [
      ...buildSummaryBlocks(records, {title, grade, sections}),
      {type: 'pageBreak'},
      ...sections
        .filter(section => section.blocks.length > 0)
        .flatMap(section => [
          buildHeading(section.title, section.id),
          ...section.blocks,
        ]),
    ],
  };
};
