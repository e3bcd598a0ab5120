const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's CLI calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

/**
 * @param {string} projectDirectory
 * @returns {import('expo/metro-config').MetroConfig}
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, '../..')];
  config.resolver.sourceExts.push('sql');
  return config;
}

module.exports = { createMetroConfig };
