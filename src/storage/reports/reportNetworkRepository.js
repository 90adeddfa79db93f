import {parseGradeRow} from '../grade/gradeRepository';

// Reads the records that belong to a network, for a report. Ranges are inclusive.

/**
 * Lists the joined networks, most recent first. `memberIds` holds a network's own
 * id and those merged into it, under which older records are still stored.
 */
export const getReportNetworks = async database => {
  const rows = await database.query(
    `WITH RECURSIVE members (rootId, id) AS (
       SELECT id, id FROM joinedNetworks WHERE mergedIntoId IS NULL
       UNION
       SELECT rootId, joinedNetworks.id
       FROM members JOIN joinedNetworks ON mergedIntoId = members.id
     )
     SELECT network.id, ssid, lastSeenAt, json_group_array(members.id) AS memberIds,
       (SELECT json_group_array(bssid) FROM joinedNetworkBssids
        WHERE networkId = network.id) AS bssids,
       (SELECT cidr FROM sweeps WHERE networkId = network.id
        ORDER BY sequence DESC LIMIT 1) AS cidr
     FROM members JOIN joinedNetworks AS network ON network.id = rootId
     GROUP BY network.id ORDER BY lastSeenAt DESC`,
  );
  return rows.map(row => ({
    ...row,
    memberIds: JSON.parse(row.memberIds),
    bssids: JSON.parse(row.bssids),
  }));
};

/** Lists the findings that were open or seen in the range, most severe first. */
export const getFindingsBetween = async (database, {rangeFrom, rangeTo}) => {
  const rows = await database.query(
    `SELECT id, kind, severity, status, resolutionReason, title, detail, networkId,
       articleId, createdAt, lastSeenAt, statusChangedAt, evidence
     FROM findings
     WHERE createdAt <= ? AND (status = 'open' OR MAX(lastSeenAt, statusChangedAt) >= ?)
     ORDER BY penalty DESC, lastSeenAt DESC, title`,
    [rangeTo, rangeFrom],
  );
  return rows.map(row => ({...row, evidence: JSON.parse(row.evidence)}));
};

/** The last grade that was run in the range, on one of `networkIds` unless that is null. */
export const getLatestGradeBetween = async (
  database,
  {rangeFrom, rangeTo, networkIds},
) => {
  const [row] = await database.query(
    `SELECT score, letter, checkedAt, networkId, ssid, completedChecks, skippedChecks
     FROM grades
     WHERE at BETWEEN ?1 AND ?2 AND checkedAt >= ?1
       AND (?3 = 'null' OR networkId IN (SELECT value FROM json_each(?3)))
     ORDER BY sequence DESC LIMIT 1`,
    [rangeFrom, rangeTo, JSON.stringify(networkIds)],
  );
  return row ? parseGradeRow(row) : null;
};

/** Totals the honeypot's connections by source, most recent first. */
export const getHoneypotSourcesBetween = async (
  database,
  {rangeFrom, rangeTo},
) => {
  const rows = await database.query(
    `SELECT networkId, remoteIp, json_group_array(DISTINCT port) AS ports,
       SUM(connectionCount) AS connectionCount, MAX(at) AS lastAt
     FROM honeypotEvents WHERE at BETWEEN ? AND ?
     GROUP BY networkId, remoteIp ORDER BY lastAt DESC`,
    [rangeFrom, rangeTo],
  );
  return rows.map(row => ({...row, ports: JSON.parse(row.ports)}));
};

/** `networkId` is that of the event's host or finding, or null if neither has one. */
export const getGuardianEventsBetween = (database, {rangeFrom, rangeTo}) =>
  database.query(
    `SELECT event.*, COALESCE(hosts.networkId, findings.networkId) AS networkId
     FROM guardianEvents AS event
       LEFT JOIN hosts ON hosts.id = event.hostId
       LEFT JOIN findings ON findings.id = event.findingId
     WHERE event.at BETWEEN ? AND ? ORDER BY event.at DESC`,
    [rangeFrom, rangeTo],
  );

export const getPortalChecksBetween = (database, {rangeFrom, rangeTo}) =>
  database.query(
    `SELECT networkId, ssid, checkedAt, verdict, host FROM portalChecks
     WHERE checkedAt BETWEEN ? AND ? ORDER BY checkedAt DESC`,
    [rangeFrom, rangeTo],
  );
