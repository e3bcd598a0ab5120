const iosPreset = require('jest-expo/ios/jest-preset');

const { addSqliteGlobal } = require('./add-sqlite-global');

// The iOS and Android presets have the same environment.
module.exports = addSqliteGlobal(require(iosPreset.testEnvironment));
