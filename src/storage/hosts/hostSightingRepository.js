import {HOST_COLUMNS, parseHostRow} from './hostRepository';

const buildSighting = host => ({
  scanId: host.scanId,
  hostId: host.id,
  seenAt: host.lastSeen,
  state: {
    ip: host.ip,
    methods: host.methods,
    openPorts: host.openPorts,
    services: host.services,
    isPortScanComplete: host.isPortScanComplete,
    isPresent: true,
    isNew: host.isNew,
    riskScore: host.riskScore,
    isRisky: host.isRisky,
    lastSeen: host.lastSeen,
  },
});

// The host's current names, with the address, ports and risk of the sighting.
const parseSightedHostRow = row =>
  Object.assign(parseHostRow(row), JSON.parse(row.state));

/** Records the state of each of `hosts` under the scan that last saw it. */
export const saveSightings = (database, hosts) =>
  database.execute(
    `INSERT OR REPLACE INTO hostSightings (scanId, hostId, seenAt, state)
     SELECT value ->> 'scanId', value ->> 'hostId', value ->> 'seenAt', value -> 'state'
     FROM json_each(?)`,
    [JSON.stringify(hosts.map(buildSighting))],
  );

/** Lists the hosts that the scan `scanId` saw, as it saw them. */
export const getScanHosts = async (database, scanId) => {
  const rows = await database.query(
    `SELECT ${HOST_COLUMNS}, state
     FROM hostSightings AS sighting JOIN hosts ON hosts.id = sighting.hostId
     WHERE sighting.scanId = ?`,
    [scanId],
  );
  return rows.map(parseSightedHostRow);
};

/**
 * Lists the hosts of `networkId` that were seen from `rangeFrom` to `rangeTo`
 * inclusive, each once, in the state of its last sighting in that range. A host
 * whose sightings were deleted is listed if its `lastSeen` is in the range.
 */
export const getHostsSeenBetween = async (
  database,
  {networkId, rangeFrom, rangeTo},
) => {
  const rows = await database.query(
    `SELECT ${HOST_COLUMNS}, state
     FROM hosts LEFT JOIN hostSightings AS sighting
       ON sighting.hostId = hosts.id AND sighting.scanId = (
         SELECT scanId FROM hostSightings
         WHERE hostId = hosts.id AND seenAt BETWEEN ? AND ?
         ORDER BY seenAt DESC LIMIT 1
       )
     WHERE hosts.networkId = ?
       AND (sighting.hostId IS NOT NULL OR hosts.lastSeen BETWEEN ? AND ?)`,
    [rangeFrom, rangeTo, networkId, rangeFrom, rangeTo],
  );
  return rows.map(row =>
    row.state === null ? parseHostRow(row) : parseSightedHostRow(row),
  );
};
