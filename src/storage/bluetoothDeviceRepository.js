/** `details` holds the whole device, and the other columns what lists and searches need. */
export const upsertBluetoothDevices = (database, scanId, devices) =>
  database.execute(
    `INSERT INTO bluetoothDevices (
       scanId, address, name, type, rssi, kind, maker,
       manufacturerHex, serviceUuids, txPower, lastSeenAt, details)
     SELECT ?, value ->> 'address', value ->> 'name', value ->> 'type',
       value ->> 'rssi', value ->> 'kind', value ->> 'maker',
       value ->> 'manufacturerHex', value ->> 'serviceUuids',
       value ->> 'txPower', value ->> 'lastSeenAt', value
     FROM json_each(?) ORDER BY key
     ON CONFLICT (address, scanId) DO UPDATE SET
       name = excluded.name, rssi = excluded.rssi, kind = excluded.kind,
       maker = excluded.maker, manufacturerHex = excluded.manufacturerHex,
       serviceUuids = excluded.serviceUuids, txPower = excluded.txPower,
       lastSeenAt = excluded.lastSeenAt, details = excluded.details`,
    [scanId, JSON.stringify(devices)],
  );

export const getBluetoothDevices = async (database, scanId) => {
  const rows = await database.query(
    `SELECT address, name, type, rssi, kind, maker, manufacturerHex, serviceUuids, lastSeenAt
     FROM bluetoothDevices WHERE scanId = ? ORDER BY id`,
    [scanId],
  );
  return rows.map(row => ({
    ...row,
    serviceUuids: JSON.parse(row.serviceUuids),
  }));
};

export const getBluetoothDevice = async (database, {scanId, address}) => {
  const [row] = await database.query(
    'SELECT details FROM bluetoothDevices WHERE address = ? AND scanId = ?',
    [address, scanId],
  );
  return row ? JSON.parse(row.details) : null;
};

export const countOtherScansWithAddress = async (
  database,
  {scanId, address},
) => {
  const [{scanCount}] = await database.query(
    'SELECT COUNT(*) AS scanCount FROM bluetoothDevices WHERE address = ? AND scanId != ?',
    [address, scanId],
  );
  return scanCount;
};

export const deleteBluetoothDevice = (database, {scanId, address}) =>
  database.execute(
    'DELETE FROM bluetoothDevices WHERE address = ? AND scanId = ?',
    [address, scanId],
  );
