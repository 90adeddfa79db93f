/** Returns everything that the phone stores, the raw database file included, as lowercase text. */
export const readDiskText = platform => {
  const {databaseFile, ...otherData} = platform.simulator.exportDisk();
  const databaseText = Buffer.from(databaseFile).toString('utf8');
  return `${databaseText}${JSON.stringify(otherData)}`.toLowerCase();
};

export const countRows = async (platform, table) =>
  (await platform.database.execute(`SELECT 1 FROM ${table}`, [])).rows.length;
