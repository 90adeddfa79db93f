import {formatISO} from 'date-fns/formatISO';
import Papa from 'papaparse';

import {getDeviceType} from '../sweep/deviceTypes';
import {formatBoolean} from '../text/formatBoolean';
import {escapeUntrustedText} from '../text/untrustedText';
import {
  describeMethods,
  describeServices,
  describeVendor,
  getHostName,
} from './hostLabels';
import {sortHosts} from './hostList';

// Without it, Excel decodes the file with the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const formatNetworkText = text => escapeUntrustedText(text ?? '');

const COLUMNS = {
  Name: getHostName,
  'IP address': host => host.ip,
  'MAC address': host => host.mac ?? '',
  Maker: describeVendor,
  Model: host => formatNetworkText(host.model),
  'Host name': host => formatNetworkText(host.hostname),
  Type: host => getDeviceType(host.deviceType).label,
  'Open ports': host => host.openPorts.join(', '),
  'All ports checked': host => formatBoolean(host.isPortScanComplete),
  Services: describeServices,
  'Found by': describeMethods,
  'Risk score': host => host.riskScore,
  Risky: host => formatBoolean(host.isRisky),
  New: host => formatBoolean(host.isNew),
  Known: host => formatBoolean(host.known),
  Away: host => formatBoolean(!host.isPresent),
  'First seen': host => formatISO(host.firstSeen),
  'Last seen': host => formatISO(host.lastSeen),
  Notes: host => host.notes ?? '',
};

/** Formats `hosts` in address order. A value that looks like a formula gets a leading apostrophe. */
export const formatHostCsv = hosts =>
  BYTE_ORDER_MARK +
  Papa.unparse(
    {
      fields: Object.keys(COLUMNS),
      data: sortHosts(hosts, 'address').map(host =>
        Object.values(COLUMNS).map(getValue => getValue(host)),
      ),
    },
    {quotes: true, escapeFormulae: FORMULA_PATTERN},
  );
