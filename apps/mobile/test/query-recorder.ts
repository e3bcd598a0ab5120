import initSqlJs from 'sql.js';

/** Returns the statements that read the user's records during `action`. */
export async function recordQueries(action: () => Promise<unknown>) {
  const { Database } = await initSqlJs();
  const prepareSpy = jest.spyOn(Database.prototype, 'prepare');
  await action();
  const statements = prepareSpy.mock.calls.map(([statement]) => statement);
  prepareSpy.mockRestore();
  return statements.filter((statement) => /\bselect\b/i.test(statement) && !statement.includes('device_state'));
}
