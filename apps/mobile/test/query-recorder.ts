/** Returns the statements that read the user's records during `action`. */
export async function recordQueries(action: () => Promise<unknown>) {
  const prepareSpy = jest.spyOn(sqlite3.oo1.DB.prototype, 'prepare');
  await action();
  const statements = prepareSpy.mock.calls.map(([statement]) => statement);
  prepareSpy.mockRestore();
  return statements.filter((statement) => /\bselect\b/i.test(statement) && !statement.includes('device_state'));
}
