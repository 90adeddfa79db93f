export const insertGuardianEvents = (database, events) =>
  database.execute(
    `INSERT INTO guardianEvents (id, at, type, networkName, title, detail, hostId, findingId)
     SELECT value ->> 'id', value ->> 'at', value ->> 'type', value ->> 'networkName',
       value ->> 'title', value ->> 'detail', value ->> 'hostId', value ->> 'findingId'
     FROM json_each(?)`,
    [JSON.stringify(events)],
  );

export const getRecentGuardianEvents = (database, limit) =>
  database.query(
    'SELECT * FROM guardianEvents ORDER BY at DESC, rowid DESC LIMIT ?',
    [limit],
  );

export const deleteGuardianEvent = (database, id) =>
  database.execute('DELETE FROM guardianEvents WHERE id = ?', [id]);

export const deleteAllGuardianEvents = database =>
  database.execute('DELETE FROM guardianEvents');

export const deleteGuardianEventsBefore = (database, cutoffTime) =>
  database.execute('DELETE FROM guardianEvents WHERE at < ?', [cutoffTime]);
