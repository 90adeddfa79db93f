import {findChangedIpSettings, IP_SETTING_LABELS} from '../evilTwin/ipBaseline';
import {describeVendor, getHostName} from '../hosts/hostLabels';
import {getRiskReasons} from '../hosts/hostRisk';
import {formatPorts} from '../network/ports';
import {getServiceName} from '../sweep/probedPorts';
import {formatSecurity} from '../wifi/wifiLabels';

/**
 * @typedef {object} GuardianEvent One entry of the timeline, worded for the user.
 * @property {string} type A key of `GUARDIAN_EVENT_TYPES`.
 * @property {string} title
 * @property {string} detail
 * @property {string} [hostId]
 * @property {?string} [findingId] Null if the finding could not be stored.
 */

// The alarm's evidence that an approved access point changed its security.
const SECURITY_EVIDENCE_TYPES = ['known_weaker', 'known_authentication'];

const HOST_CHANGE_DESCRIBERS = {
  new_device: ({host}) => ({
    title: `New ${host.isRisky ? 'risky device' : 'device'}: ${getHostName(host)}`,
    detail: `${describeVendor(host)} · ${host.ip}`,
  }),
  port_opened: ({host, ports}) => ({
    title: `${getHostName(host)} opened ${formatPorts(ports)}`,
    detail: `${ports.map(getServiceName).join(', ')} · ${host.ip}`,
  }),
  became_risky: ({host}) => ({
    title: `${getHostName(host)} is now risky`,
    detail: `${getRiskReasons(host)[0].title} · ${host.ip}`,
  }),
};

/** @returns {GuardianEvent} */
export const buildHostEvent = change => ({
  type: change.type,
  hostId: change.host.id,
  ...HOST_CHANGE_DESCRIBERS[change.type](change),
});

const describeIpChange = (ipSettings, baseline) =>
  findChangedIpSettings(ipSettings, baseline)
    .map(
      name =>
        `${IP_SETTING_LABELS[name]} is now ${ipSettings[name].join(', ')}`,
    )
    .join(' · ');

/**
 * Picks the changes to the trusted `network` itself from the alarm's new evidence.
 * @returns {GuardianEvent[]}
 */
export const buildSuspectEvents = (
  {findingId, suspect, newEvidenceTypes},
  network,
) =>
  [
    newEvidenceTypes.some(type => SECURITY_EVIDENCE_TYPES.includes(type)) && {
      type: 'security_changed',
      findingId,
      title: 'Wi-Fi security changed',
      detail: `Security is now ${formatSecurity(suspect.profile)}`,
    },
    newEvidenceTypes.includes('ip_changed') && {
      type: 'ip_changed',
      findingId,
      title: 'Network settings changed',
      detail: describeIpChange(suspect.ipSettings, network.ipBaseline),
    },
  ].filter(Boolean);

/** @returns {GuardianEvent} */
export const buildOpenNetworkEvent = findingId => ({
  type: 'open_network',
  findingId,
  title: 'You joined open Wi-Fi',
  detail: 'Anyone nearby can join or copy it',
});
