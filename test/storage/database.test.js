import initSqlJs from 'sql.js';

import {createFakeDatabase} from '../../dev/fakes/core/createFakeDatabase';
import {createDatabase} from '../../src/storage/createDatabase';
import {migrateDatabase} from '../../src/storage/migrations/migrateDatabase';

const VERSION_1 = ['CREATE TABLE notes (text TEXT)'];
const VERSION_2 = ['ALTER TABLE notes ADD COLUMN isPinned INTEGER DEFAULT 0'];

const createVersion1Database = async () => {
  const database = createDatabase(createFakeDatabase(await initSqlJs()));
  await migrateDatabase(database, [VERSION_1]);
  await database.execute(`INSERT INTO notes VALUES ('stored')`);
  return database;
};

const getNotes = database => database.query('SELECT * FROM notes');

const runFailingTransaction = database =>
  database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM notes');
    throw new Error('Interrupted');
  });

describe('transactions', () => {
  it('rolls back when the operation throws', async () => {
    const database = await createVersion1Database();

    await expect(runFailingTransaction(database)).rejects.toThrow(
      'Interrupted',
    );

    expect(await getNotes(database)).toEqual([{text: 'stored'}]);
  });

  it('leaves an open transaction out of the exported file', async () => {
    const sqlJs = await initSqlJs();
    const driver = createFakeDatabase(sqlJs);
    await driver.execute(VERSION_1[0], []);
    await driver.execute('BEGIN IMMEDIATE', []);
    await driver.execute(`INSERT INTO notes VALUES ('uncommitted')`, []);

    const fileBytes = driver.simulator.exportFile();

    const database = createDatabase(createFakeDatabase(sqlJs, fileBytes));
    expect(await getNotes(database)).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = await createVersion1Database();

    await Promise.allSettled([
      runFailingTransaction(database),
      database.execute(`INSERT INTO notes VALUES ('concurrent')`),
    ]);

    expect(await getNotes(database)).toContainEqual({text: 'concurrent'});
  });
});

describe('migrations', () => {
  it('applies only pending migrations and keeps stored rows', async () => {
    const database = await createVersion1Database();

    await migrateDatabase(database, [VERSION_1, VERSION_2]);

    expect(await getNotes(database)).toEqual([{text: 'stored', isPinned: 0}]);
  });

  it('leaves the database unchanged when a statement fails', async () => {
    const database = await createVersion1Database();
    const invalidMigration = [...VERSION_2, 'NOT SQL'];

    await expect(
      migrateDatabase(database, [VERSION_1, invalidMigration]),
    ).rejects.toThrow('syntax error');

    expect(await getNotes(database)).toEqual([{text: 'stored'}]);
  });

  it('refuses a database from a newer release', async () => {
    const database = await createVersion1Database();
    await migrateDatabase(database, [VERSION_1, VERSION_2]);

    await expect(migrateDatabase(database, [VERSION_1])).rejects.toThrow(
      'Database version 2 is newer than the supported version 1',
    );
  });
});
