// Each selected column costs a driver call per row, so the rest comes from `profile`.
export const HOST_COLUMNS = 'profile, networkId, known, label, notes';

export const parseHostRow = row =>
  Object.assign(JSON.parse(row.profile), {
    networkId: row.networkId,
    known: row.known === 1,
    label: row.label,
    notes: row.notes,
  });

/** Inserts or updates `hosts`. An update leaves `known`, `label` and `notes` as stored. */
export const saveHosts = (database, hosts) =>
  database.execute(
    `INSERT INTO hosts (id, networkId, ip, lastSeen, known, label, notes, profile)
     SELECT value ->> 'id', value ->> 'networkId', value ->> 'ip',
       value ->> 'lastSeen', value ->> 'known', value ->> 'label',
       value ->> 'notes', json_set(value, '$.label', NULL, '$.notes', NULL)
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       ip = excluded.ip, lastSeen = excluded.lastSeen, profile = excluded.profile`,
    [JSON.stringify(hosts)],
  );

/** Copies the current state of each host of `networkId` into its `checkpoint`. */
export const advanceCheckpoints = (database, networkId) =>
  database.execute(
    `UPDATE hosts SET profile = json_set(profile, '$.checkpoint', json_object(
       'ip', ip,
       'openPorts', profile -> 'openPorts',
       'isRisky', profile -> 'isRisky',
       'isPresent', profile -> 'isPresent'
     )) WHERE networkId = ?`,
    [networkId],
  );

export const markHostAbsent = (database, id) =>
  database.execute(
    `UPDATE hosts SET profile = json_set(profile, '$.isPresent', json('false'))
     WHERE id = ?`,
    [id],
  );

export const getHost = async (database, id) => {
  const [row] = await database.query(
    `SELECT ${HOST_COLUMNS} FROM hosts WHERE id = ?`,
    [id],
  );
  return row ? parseHostRow(row) : null;
};

export const getNetworkHosts = async (database, networkId) => {
  const rows = await database.query(
    `SELECT ${HOST_COLUMNS} FROM hosts WHERE networkId = ?`,
    [networkId],
  );
  return rows.map(parseHostRow);
};

/** Resolves with the host that was last seen at `ip`, or null. */
export const findHostByIp = async (database, {networkId, ip}) => {
  const [row] = await database.query(
    `SELECT ${HOST_COLUMNS} FROM hosts WHERE networkId = ? AND ip = ?
     ORDER BY lastSeen DESC LIMIT 1`,
    [networkId, ip],
  );
  return row ? parseHostRow(row) : null;
};

export const updateHostLabel = (database, id, label) =>
  database.execute('UPDATE hosts SET label = ? WHERE id = ?', [label, id]);

export const updateHostNotes = (database, id, notes) =>
  database.execute('UPDATE hosts SET notes = ? WHERE id = ?', [notes, id]);

export const updateHostKnown = (database, id, known) =>
  database.execute('UPDATE hosts SET known = ? WHERE id = ?', [
    Number(known),
    id,
  ]);

export const deleteHosts = (database, ids) =>
  database.execute(
    'DELETE FROM hosts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );

/**
 * Keeps hosts that are known, labelled, annotated or the subject of an open finding.
 * Those of a network's last completed sweep stay too: they are its baseline.
 */
export const deleteHostsBefore = (database, cutoffTime) =>
  database.execute(
    `DELETE FROM hosts
     WHERE lastSeen < ? AND known = 0 AND label IS NULL AND notes IS NULL
       AND profile ->> '$.checkpoint.isPresent' IS NOT 1
       AND id NOT IN (SELECT subject FROM findings WHERE status = 'open')`,
    [cutoffTime],
  );
