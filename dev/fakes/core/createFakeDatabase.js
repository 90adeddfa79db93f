const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|REPLACE)/i;

// op-sqlite and sql.js convert other types differently.
const assertBindable = value => {
  if (value !== null && !['string', 'number'].includes(typeof value)) {
    throw new TypeError(`Cannot bind a parameter of type ${typeof value}`);
  }
};

/** A SQLite driver over sql.js. `fileBytes` is the initial content of its file. */
export const createFakeDatabase = (sqlJs, fileBytes = null) => {
  let connection = new sqlJs.Database(fileBytes);
  let isInTransaction = false;
  let openError = null;
  let remainingWriteCount = Infinity;

  const execute = async (sql, parameters) => {
    const isWrite = WRITE_STATEMENT.test(sql);
    if (isWrite && remainingWriteCount-- <= 0) {
      throw new Error('database or disk is full');
    }
    parameters.forEach(assertBindable);

    const statement = connection.prepare(sql, parameters);
    const rows = [];
    try {
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
    } finally {
      statement.free();
    }
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      isInTransaction = sql.startsWith('BEGIN');
    }
    return {rows, rowsAffected: isWrite ? connection.getRowsModified() : 0};
  };

  // An open transaction is rolled back, as process death would do.
  const exportFile = () => {
    if (isInTransaction) {
      connection.run('ROLLBACK');
      isInTransaction = false;
    }
    const bytes = connection.export();
    // Exporting reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return bytes;
  };

  return {
    open: async () => {
      if (openError) {
        throw openError;
      }
    },
    execute,
    deleteFile: async () => {
      connection.close();
      connection = new sqlJs.Database();
      openError = null;
    },
    simulator: {
      exportFile,
      isInTransaction: () => isInTransaction,
      setOpenError: error => {
        openError = error;
      },
      /** Makes every write after the next `writeCount` fail as on a full disk. */
      limitWrites: writeCount => {
        remainingWriteCount = writeCount;
      },
    },
  };
};
