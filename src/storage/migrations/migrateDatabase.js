import {VERSION_1_STATEMENTS} from './version1/index';

/**
 * Element N holds the SQL statements that upgrade version N to N + 1.
 * A released migration never changes: append a new one.
 */
const MIGRATIONS = [VERSION_1_STATEMENTS];

/** Applies all pending `migrations` in one transaction. */
export const migrateDatabase = (database, migrations = MIGRATIONS) =>
  database.runTransaction(async transaction => {
    const [{user_version: storedVersion}] = await transaction.query(
      'PRAGMA user_version',
    );
    if (storedVersion > migrations.length) {
      throw new Error(
        `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
      );
    }
    if (storedVersion === migrations.length) {
      return;
    }
    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
