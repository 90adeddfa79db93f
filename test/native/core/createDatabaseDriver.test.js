import {open as openConnection} from '@op-engineering/op-sqlite';

import {createDatabaseDriver} from '../../../src/native/core/createDatabaseDriver';
import {entries} from '../support/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/fileSystemMock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const getDatabaseDirectory = () => openConnection.mock.lastCall[0].location;

let connection;
let driver;

beforeEach(() => {
  entries.clear();
  connection = {close: jest.fn(), execute: jest.fn()};
  openConnection.mockReturnValue(connection);
  driver = createDatabaseDriver();
});

it('opens the database in a directory that is excluded from iCloud backup', async () => {
  await driver.open();

  expect(entries.get(getDatabaseDirectory()).options).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('closes the previous connection when it is opened again', async () => {
  await driver.open();

  await driver.open();

  expect(connection.close).toHaveBeenCalledTimes(1);
});

it('resolves a statement with its rows and the number of changed rows', async () => {
  connection.execute.mockResolvedValue({
    rows: [{id: 'a'}],
    rowsAffected: 1,
    insertId: 7,
  });
  await driver.open();

  const result = await driver.execute('DELETE FROM scans RETURNING id', []);

  expect(result).toEqual({rows: [{id: 'a'}], rowsAffected: 1});
});

it('rejects a statement after the file is deleted', async () => {
  await driver.open();

  await driver.deleteFile();

  await expect(driver.execute('SELECT 1', [])).rejects.toThrow('not open');
});

it('deletes the database after a failed open', async () => {
  openConnection.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await Promise.allSettled([driver.open()]);

  await driver.deleteFile();

  expect(entries.has(getDatabaseDirectory())).toBe(false);
});
