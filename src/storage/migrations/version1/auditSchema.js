export const AUDIT_SCHEMA = [
  // fullResults holds app lists. It is last, so that other columns read without it.
  `CREATE TABLE audits (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    firstCheckedAt INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL,
    device TEXT NOT NULL,
    results TEXT NOT NULL,
    fullResults TEXT NOT NULL
  )`,
  'CREATE INDEX auditsByTime ON audits (checkedAt)',
];
