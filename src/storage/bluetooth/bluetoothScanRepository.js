const SELECT_SCANS = `
  SELECT bluetoothScans.*, scans.startedAt, scans.status
  FROM bluetoothScans JOIN scans USING (id)`;

export const upsertBluetoothScan = (
  database,
  {id, type, updatedAt, deviceCount},
) =>
  database.execute(
    `INSERT INTO bluetoothScans (id, type, updatedAt, deviceCount) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET updatedAt = excluded.updatedAt, deviceCount = excluded.deviceCount`,
    [id, type, updatedAt, deviceCount],
  );

export const recountBluetoothDevices = (database, id) =>
  database.execute(
    `UPDATE bluetoothScans
     SET deviceCount = (SELECT COUNT(*) FROM bluetoothDevices WHERE scanId = ?)
     WHERE id = ?`,
    [id, id],
  );

export const getBluetoothScan = async (database, id) => {
  const [scan] = await database.query(`${SELECT_SCANS} WHERE id = ?`, [id]);
  return scan ?? null;
};

export const getLatestBluetoothScan = async (database, type) => {
  const [scan] = await database.query(
    `${SELECT_SCANS} WHERE type = ? ORDER BY updatedAt DESC LIMIT 1`,
    [type],
  );
  return scan ?? null;
};

export const getBluetoothScans = (database, limit) =>
  database.query(`${SELECT_SCANS} ORDER BY updatedAt DESC LIMIT ?`, [limit]);

export const deleteBluetoothScans = database =>
  database.execute(`DELETE FROM scans WHERE kind = 'bluetooth'`);
