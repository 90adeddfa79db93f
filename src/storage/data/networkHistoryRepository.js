// Merged networks stay or go together. Sweeps and portal checks count through their
// scans. An evil-twin finding has no networkId, and refers to a network by BSSID.
const SELECT_UNREFERENCED_IDS = `
  WITH referencedIds (id) AS (
    SELECT id FROM joinedNetworks WHERE lastSeenAt >= ? OR lastLinkId = ?
    UNION SELECT networkId FROM scans
    UNION SELECT networkId FROM wifiSurveys
    UNION SELECT networkId FROM hosts
    UNION SELECT networkId FROM grades
    UNION SELECT networkId FROM findings
    UNION SELECT networkId FROM honeypotEvents
    UNION SELECT networkId FROM joinedNetworkBssids
      WHERE bssid IN (SELECT value FROM json_each(?))
        OR EXISTS (SELECT 1 FROM findings WHERE kind = 'evil_twin' AND instr(evidence, bssid))
  )
  SELECT id FROM joinedNetworks
  WHERE COALESCE(mergedIntoId, id) NOT IN (
    SELECT COALESCE(mergedIntoId, id) FROM joinedNetworks JOIN referencedIds USING (id)
  )`;

const DELETE_STATEMENTS = [
  'DELETE FROM sweepConsents WHERE networkId IN (SELECT value FROM json_each(?))',
  'DELETE FROM sweepBaselines WHERE networkId IN (SELECT value FROM json_each(?))',
  'DELETE FROM joinedNetworks WHERE id IN (SELECT value FROM json_each(?))',
];

/**
 * Deletes the networks last joined before `cutoffTime` that are not connected, not
 * trusted and not referred to by a record. Resolves with their count.
 */
export const deleteUnreferencedNetworks = (
  database,
  {cutoffTime, currentLinkId, trustedBssids},
) =>
  database.runTransaction(async transaction => {
    const rows = await transaction.query(SELECT_UNREFERENCED_IDS, [
      cutoffTime,
      currentLinkId,
      JSON.stringify(trustedBssids),
    ]);
    const idsJson = JSON.stringify(rows.map(({id}) => id));
    for (const statement of DELETE_STATEMENTS) {
      await transaction.execute(statement, [idsJson]);
    }
    return rows.length;
  });
