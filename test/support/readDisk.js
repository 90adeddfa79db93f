/** Returns everything that the app stores, the raw database file included, as lowercase text. */
export const readDiskText = platform => {
  const {databaseFile, files, keyValueEntries} =
    platform.simulator.exportDisk();
  const databaseText = Buffer.from(databaseFile).toString('utf8');
  return `${databaseText}${JSON.stringify([files, keyValueEntries])}`.toLowerCase();
};

export const countRows = async (platform, table) =>
  (await platform.database.execute(`SELECT 1 FROM ${table}`, [])).rows.length;
