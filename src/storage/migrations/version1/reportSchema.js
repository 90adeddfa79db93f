export const REPORT_SCHEMA = [
  // A row holds the file's name and not its path, because iOS moves the app's container.
  // networkName is null for a report on all networks.
  `CREATE TABLE reports (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL,
    rangeFrom INTEGER NOT NULL,
    rangeTo INTEGER NOT NULL,
    sections TEXT NOT NULL,
    networkName TEXT,
    pageCount INTEGER NOT NULL,
    fileName TEXT NOT NULL UNIQUE
  )`,
];
