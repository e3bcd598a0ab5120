import initSqlJs from 'sql.js';

// A double of expo-sqlite on real SQLite. Like the native code, an execution takes one step and is not reset.

export const openStatements = new Set();

function wrapStatement(connection, statement) {
  let lastError = null;

  function executeStatement(params, readRow) {
    statement.reset();
    statement.bind(params);
    const rows = [];
    try {
      lastError = null;
      if (statement.step()) rows.push(readRow());
    } catch (error) {
      lastError = error;
      throw error;
    }
    return {
      changes: connection.getRowsModified(),
      getFirstSync: () => rows[0] ?? null,
      getAllSync: () => {
        while (rows.length > 0 && statement.step()) rows.push(readRow());
        return rows;
      },
    };
  }

  openStatements.add(statement);
  return {
    executeSync: (params) => executeStatement(params, () => statement.getAsObject()),
    executeForRawResultSync: (params) => executeStatement(params, () => statement.get()),
    finalizeSync: () => {
      statement.free();
      openStatements.delete(statement);
      if (lastError) throw lastError;
    },
  };
}

export const expoSqliteDouble = {
  openDatabaseAsync: async () => {
    const { Database } = await initSqlJs();
    const connection = new Database();
    return { prepareSync: (sql) => wrapStatement(connection, connection.prepare(sql)) };
  },
};
