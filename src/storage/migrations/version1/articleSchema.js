export const ARTICLE_SCHEMA = [
  // Holds at most one row: the source that answered last.
  `CREATE TABLE articleFeeds (
    sourceUrl TEXT PRIMARY KEY,
    version INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE articleUpdates (
    sourceUrl TEXT NOT NULL REFERENCES articleFeeds (sourceUrl) ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    fix TEXT NOT NULL,
    PRIMARY KEY (sourceUrl, id)
  )`,
];
