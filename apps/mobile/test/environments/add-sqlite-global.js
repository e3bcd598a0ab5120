/** Adds the global `sqlite3`. Its package is an ES module that Jest's CommonJS sandbox cannot load. */
function addSqliteGlobal(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      const { default: initSqlite } = await import('@sqlite.org/sqlite-wasm');
      // SQLite would also log each error that it throws.
      globalThis.sqlite3ApiConfig = { warn: () => {} };
      this.global.sqlite3 = await initSqlite();
    }
  };
}

module.exports = { addSqliteGlobal };
