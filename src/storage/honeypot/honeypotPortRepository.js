export const getHoneypotPorts = async database => {
  const rows = await database.query(
    'SELECT * FROM honeypotPorts ORDER BY port',
  );
  return rows.map(row => ({...row, enabled: row.enabled === 1}));
};

export const insertHoneypotPort = (database, {id, port}) =>
  database.execute(
    'INSERT INTO honeypotPorts (id, port, enabled) VALUES (?, ?, 1)',
    [id, port],
  );

export const updateHoneypotPortEnabled = (database, {id, isEnabled}) =>
  database.execute('UPDATE honeypotPorts SET enabled = ? WHERE id = ?', [
    Number(isEnabled),
    id,
  ]);

export const deleteHoneypotPort = (database, id) =>
  database.execute('DELETE FROM honeypotPorts WHERE id = ?', [id]);
