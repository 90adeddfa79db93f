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

// One JSON value crosses from the driver faster than thousands of rows.
export const getBluetoothDevices = async (database, scanId) => {
  const [{devices}] = await database.query(
    `SELECT json_group_array(json_object(
       'address', address, 'name', name, 'type', type, 'rssi', rssi, 'kind', kind,
       'maker', maker, 'manufacturerHex', manufacturerHex,
       'serviceUuids', json(serviceUuids), 'lastSeenAt', lastSeenAt
     ) ORDER BY id) AS devices
     FROM bluetoothDevices WHERE scanId = ?`,
    [scanId],
  );
  return JSON.parse(devices);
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
