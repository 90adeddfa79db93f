import {NETWORK_SCOPED_KINDS} from '../../domain/findings/findingKinds';

// The evidence columns are large, so lists leave them out.
const SUMMARY_COLUMNS = `id, kind, subject, severity, penalty, status,
  resolutionReason, title, summary, networkId, articleId, lastSeenAt`;

const parseFindingRow = row => ({
  ...row,
  evidence: JSON.parse(row.evidence),
  evidenceKeys: JSON.parse(row.evidenceKeys),
});

export const saveFinding = (database, finding) =>
  database.execute(
    `INSERT OR REPLACE INTO findings (
       id, kind, subject, severity, penalty, status, resolutionReason, title,
       summary, sourceId, networkId, articleId, createdAt, lastSeenAt,
       statusChangedAt, detail, evidence, evidenceKeys
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      finding.id,
      finding.kind,
      finding.subject,
      finding.severity,
      finding.penalty,
      finding.status,
      finding.resolutionReason,
      finding.title,
      finding.summary,
      finding.sourceId,
      finding.networkId,
      finding.articleId,
      finding.createdAt,
      finding.lastSeenAt,
      finding.statusChangedAt,
      finding.detail,
      JSON.stringify(finding.evidence),
      JSON.stringify(finding.evidenceKeys),
    ],
  );

export const getFinding = async (database, id) => {
  const [row] = await database.query('SELECT * FROM findings WHERE id = ?', [
    id,
  ]);
  return row ? parseFindingRow(row) : null;
};

export const getFindingBySubject = async (database, {kind, subject}) => {
  const [row] = await database.query(
    'SELECT * FROM findings WHERE kind = ? AND subject = ?',
    [kind, subject],
  );
  return row ? parseFindingRow(row) : null;
};

/** Lists findings without evidence: most severe first, then most recent. */
export const getFindingSummaries = (database, {status, severity, limit}) => {
  if (severity) {
    return database.query(
      `SELECT ${SUMMARY_COLUMNS} FROM findings WHERE status = ? AND severity = ?
       ORDER BY statusChangedAt DESC LIMIT ?`,
      [status, severity, limit],
    );
  }
  return database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM findings WHERE status = ?
     ORDER BY penalty DESC, statusChangedAt DESC LIMIT ?`,
    [status, limit],
  );
};

/** Resolves with `{[severity]: count}` for the findings that have `status`. */
export const countFindingsBySeverity = async (database, status) => {
  const rows = await database.query(
    'SELECT severity, COUNT(*) AS count FROM findings WHERE status = ? GROUP BY severity',
    [status],
  );
  return Object.fromEntries(rows.map(row => [row.severity, row.count]));
};

export const getOpenFindingSeverities = database =>
  database.query(`SELECT id, severity FROM findings WHERE status = 'open'`);

export const updateFindingStatus = (
  database,
  {id, status, resolutionReason, changedAt},
) =>
  database.execute(
    `UPDATE findings SET status = ?, resolutionReason = ?, statusChangedAt = ?
     WHERE id = ?`,
    [status, resolutionReason, changedAt, id],
  );

/** Marks as fixed the unfixed findings named in `subjects`, a list of `{kind, subject}`. */
export const resolveFindingsBySubject = (database, subjects, resolvedAt) =>
  database.execute(
    `UPDATE findings
     SET status = 'resolved', resolutionReason = 'recheck_passed', statusChangedAt = ?
     WHERE (status = 'open' OR resolutionReason = 'network_changed')
       AND (kind, subject) IN (
         SELECT value ->> 'kind', value ->> 'subject' FROM json_each(?)
       )`,
    [resolvedAt, JSON.stringify(subjects)],
  );

export const resolveFindingsOfOtherNetworks = (
  database,
  retainedNetworkIds,
  resolvedAt,
) =>
  database.execute(
    `UPDATE findings
     SET status = 'resolved', resolutionReason = 'network_changed', statusChangedAt = ?
     WHERE status = 'open'
       AND kind IN (SELECT value FROM json_each(?))
       AND networkId NOT IN (SELECT value FROM json_each(?))`,
    [
      resolvedAt,
      JSON.stringify(NETWORK_SCOPED_KINDS),
      JSON.stringify(retainedNetworkIds),
    ],
  );

export const deleteFinding = (database, id) =>
  database.execute('DELETE FROM findings WHERE id = ?', [id]);

/** Whether leaving `networkId` resolved one of its findings at or after `since`. */
export const hasFindingResolvedByLeaving = async (
  database,
  {networkId, since},
) => {
  const rows = await database.query(
    `SELECT id FROM findings
     WHERE networkId = ? AND resolutionReason = 'network_changed' AND statusChangedAt >= ?
     LIMIT 1`,
    [networkId, since],
  );
  return rows.length > 0;
};
