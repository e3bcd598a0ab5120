const { createMetroConfig } = require('./create-metro-config');
const { readReleaseUrls } = require('./release-urls');

const config = createMetroConfig(__dirname);

// Without 'module', @hookform/resolvers/zod resolves to CommonJS, which bundles a second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

if (process.env.NODE_ENV === 'production') {
  // Cached modules have the addresses inlined, so other addresses need another cache.
  config.cacheVersion = [config.cacheVersion, ...readReleaseUrls(process.env)].join(' ');
}

module.exports = config;
