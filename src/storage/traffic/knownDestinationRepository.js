export const getKnownDestinations = (database, destinationKeys) =>
  database.query(
    `SELECT * FROM knownDestinations
     WHERE destinationKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(destinationKeys)],
  );

/** Saves each IP too, because an app may later reach it with no visible name. */
export const saveKnownDestinations = (database, {sessionId, connections}) =>
  database.execute(
    `INSERT INTO knownDestinations (destinationKey, firstSeenAt, firstSessionId, lastSessionId)
     SELECT value ->> 'destinationKey', value ->> 'at', ?1, ?1 FROM json_each(?2) WHERE true
     ON CONFLICT DO UPDATE SET lastSessionId = ?1 WHERE lastSessionId != ?1`,
    [
      sessionId,
      JSON.stringify(
        connections.flatMap(({destinationKey, destIp, at}) => [
          {destinationKey, at},
          {destinationKey: destIp, at},
        ]),
      ),
    ],
  );

export const countKnownDestinations = async database => {
  const [{destinationCount}] = await database.query(
    'SELECT COUNT(*) AS destinationCount FROM knownDestinations',
  );
  return destinationCount;
};

export const deleteKnownDestinations = database =>
  database.execute('DELETE FROM knownDestinations');
