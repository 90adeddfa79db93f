import {open as openConnection} from '@op-engineering/op-sqlite';

import {createDirectory, deletePath, STORAGE_DIRECTORY} from './files';

const DATABASE_DIRECTORY = `${STORAGE_DIRECTORY}/database`;
const DATABASE_FILE_NAME = 'picket.sqlite';

export const createDatabaseDriver = () => {
  let connection = null;

  const closeConnection = () => {
    connection?.close();
    connection = null;
  };

  return {
    open: async () => {
      closeConnection();
      await createDirectory(DATABASE_DIRECTORY);
      connection = openConnection({
        name: DATABASE_FILE_NAME,
        location: DATABASE_DIRECTORY,
      });
    },
    execute: async (sql, parameters) => {
      if (connection === null) {
        throw new Error('The database connection is not open');
      }
      const {rows, rowsAffected} = await connection.execute(sql, parameters);
      return {rows, rowsAffected};
    },
    // op-sqlite's delete() needs a connection, which a failed open does not give.
    // The directory also holds the write-ahead log.
    deleteFile: async () => {
      closeConnection();
      await deletePath(DATABASE_DIRECTORY);
    },
  };
};
