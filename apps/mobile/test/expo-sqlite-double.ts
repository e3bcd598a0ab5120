// A double of expo-sqlite on real SQLite. Like the native code, an execution takes one step and is not reset.

export const openStatements = new Set();

function wrapStatement(connection, statement) {
  let lastError = null;

  function executeStatement(params, readRow) {
    statement.reset();
    if (params.length > 0) statement.bind(params);
    const rows = [];
    try {
      lastError = null;
      if (statement.step()) rows.push(readRow());
    } catch (error) {
      lastError = error;
      throw error;
    }
    return {
      changes: connection.changes(),
      getFirstSync: () => rows[0] ?? null,
      getAllSync: () => {
        while (rows.length > 0 && statement.step()) rows.push(readRow());
        return rows;
      },
    };
  }

  openStatements.add(statement);
  return {
    executeSync: (params) => executeStatement(params, () => statement.get({})),
    executeForRawResultSync: (params) => executeStatement(params, () => statement.get([])),
    finalizeSync: () => {
      statement.finalize();
      openStatements.delete(statement);
      if (lastError) throw lastError;
    },
  };
}

export const expoSqliteDouble = {
  openDatabaseAsync: async () => {
    const connection = new sqlite3.oo1.DB(':memory:');
    return { prepareSync: (sql) => wrapStatement(connection, connection.prepare(sql)) };
  },
};
