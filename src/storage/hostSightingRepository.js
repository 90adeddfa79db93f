import {RISKY_SCORE} from '../domain/hosts/hostRisk';
import {parseHostRow} from './hostRepository';

const SIGHTED_HOST_COLUMNS = `hosts.*, sighting.seenAt, sighting.ip AS sightedIp,
  sighting.methods, sighting.openPorts, sighting.isPortScanComplete,
  sighting.isNew, sighting.riskScore`;

// The host's current names, with the address, ports and risk of the sighting.
const parseSightedHostRow = row =>
  Object.assign(parseHostRow(row), {
    lastSeen: row.seenAt,
    ip: row.sightedIp,
    methods: JSON.parse(row.methods),
    openPorts: JSON.parse(row.openPorts),
    isPortScanComplete: row.isPortScanComplete === 1,
    isPresent: true,
    isNew: row.isNew === 1,
    riskScore: row.riskScore,
    isRisky: row.riskScore >= RISKY_SCORE,
  });

/** Records the state of each of `hosts` under the scan that last saw it. */
export const saveSightings = (database, hosts) =>
  database.execute(
    `INSERT OR REPLACE INTO hostSightings (
       scanId, hostId, seenAt, ip, methods, openPorts, isPortScanComplete,
       isNew, riskScore
     )
     SELECT value ->> 'scanId', value ->> 'id', value ->> 'lastSeen',
       value ->> 'ip', value -> 'methods', value -> 'openPorts',
       value ->> 'isPortScanComplete', value ->> 'isNew', value ->> 'riskScore'
     FROM json_each(?)`,
    [JSON.stringify(hosts)],
  );

/** Lists the hosts that the scan `scanId` saw, as it saw them. */
export const getScanHosts = async (database, scanId) => {
  const rows = await database.query(
    `SELECT ${SIGHTED_HOST_COLUMNS}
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
    `SELECT ${SIGHTED_HOST_COLUMNS}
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
    row.seenAt === null ? parseHostRow(row) : parseSightedHostRow(row),
  );
};
