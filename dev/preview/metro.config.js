const fs = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../../apps/mobile/create-metro-config');

// SQLite's module locates its other files by its own URL, so the preview serves them unbundled.
const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
fs.cpSync(sqliteDirectory, path.join(__dirname, 'public/sqlite-wasm/dist'), { recursive: true });

module.exports = createMetroConfig(__dirname);
