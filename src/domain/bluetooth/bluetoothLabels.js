import {formatCount} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';
import {COMPANY_NAMES} from './companyNames';
import {DEVICE_KINDS} from './deviceKinds';
import {getServiceId} from './uuids';

export const UNNAMED_LABEL = 'Unnamed';
export const TYPE_LABELS = {ble: 'Low Energy', classic: 'Classic'};
const SHORT_TYPE_LABELS = {ble: 'BLE', classic: 'Classic'};

const SIGNAL_STRENGTHS = [
  {minRssi: -60, icon: 'signal-cellular-3', label: 'Strong signal'},
  {minRssi: -80, icon: 'signal-cellular-2', label: 'Fair signal'},
  {minRssi: -Infinity, icon: 'signal-cellular-1', label: 'Weak signal'},
];

// Core Specification Supplement, Part A, 1.3, by bit index.
const FLAG_LABELS = [
  'Briefly discoverable',
  'Discoverable',
  'Low Energy only',
  'Also Classic',
];

export const getSignalStrength = rssi =>
  SIGNAL_STRENGTHS.find(({minRssi}) => rssi >= minRssi);

export const formatDeviceName = name =>
  name === null ? UNNAMED_LABEL : escapeUntrustedText(name);

/** "0x004C". */
export const formatAssignedNumber = (value, digitCount = 4) =>
  `0x${value.toString(16).toUpperCase().padStart(digitCount, '0')}`;

/** "0x180F" for an assigned UUID, and otherwise all 128 bits. */
export const formatUuid = uuid => {
  const serviceId = getServiceId(uuid);
  return serviceId === null ? uuid : formatAssignedNumber(serviceId);
};

/** "Apple (0x004C)". */
export const formatCompany = companyId =>
  `${COMPANY_NAMES[companyId] ?? 'Unlisted company'} (${formatAssignedNumber(companyId)})`;

/** "Discoverable, Low Energy only". */
export const formatFlags = flags =>
  FLAG_LABELS.filter((_, bitIndex) => flags & (1 << bitIndex)).join(', ') ||
  formatAssignedNumber(flags, 2);

/** "BLE · Headphones · Bose". */
export const describeDevice = ({type, kind, maker}) =>
  [SHORT_TYPE_LABELS[type], DEVICE_KINDS[kind].label, maker]
    .filter(Boolean)
    .join(' · ');

/** Stopping is the normal end of a BLE scan, but cuts a Classic discovery short. */
export const isIncompleteScan = ({type, status}) =>
  status === 'failed' || (type === 'classic' && status === 'cancelled');

/** "Classic · 4 devices · incomplete". */
export const describeScan = scan =>
  [
    TYPE_LABELS[scan.type],
    formatCount(scan.deviceCount, 'device'),
    isIncompleteScan(scan) && 'incomplete',
  ]
    .filter(Boolean)
    .join(' · ');
