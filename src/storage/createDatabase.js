import pLimit from 'p-limit';

import {migrateDatabase} from './migrations/migrateDatabase';

/**
 * Wraps the SQLite driver's single connection in a queue, so that no statement
 * runs inside another caller's transaction and is rolled back with it.
 *
 * Repositories take the database or a transaction as their first argument:
 * both have `query` and `execute`. Inside `runTransaction`, use only the
 * transaction; a call on the database would wait for the commit and deadlock.
 */
export const createDatabase = driver => {
  const enqueue = pLimit(1);

  const connection = {
    query: async (sql, parameters = []) =>
      (await driver.execute(sql, parameters)).rows,
    execute: async (sql, parameters = []) =>
      (await driver.execute(sql, parameters)).rowsAffected,
  };

  const runTransaction = operation =>
    enqueue(async () => {
      await connection.execute('BEGIN IMMEDIATE');
      try {
        const result = await operation(connection);
        await connection.execute('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself after SQLITE_FULL, and ROLLBACK then
        // fails. The original error is the one to report.
        await Promise.allSettled([connection.execute('ROLLBACK')]);
        throw error;
      }
    });

  const open = async () => {
    await enqueue(async () => {
      await driver.open();
      await connection.execute('PRAGMA journal_mode = WAL');
      await connection.execute('PRAGMA foreign_keys = ON');
      await connection.execute('PRAGMA secure_delete = ON');
    });
    await migrateDatabase({runTransaction});
  };

  return {
    open,
    runTransaction,
    /** Resolves with the result rows. */
    query: (sql, parameters) => enqueue(connection.query, sql, parameters),
    /** Resolves with the number of changed rows. */
    execute: (sql, parameters) => enqueue(connection.execute, sql, parameters),
    /** Closes the connection and deletes the database file. */
    deleteFile: () => enqueue(driver.deleteFile),
  };
};
