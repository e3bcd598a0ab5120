const { TestEnvironment } = require('jest-environment-node');

const { addSqliteGlobal } = require('./add-sqlite-global');

module.exports = addSqliteGlobal(TestEnvironment);
