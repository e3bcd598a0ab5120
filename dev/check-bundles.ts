import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './expo-cli';

// Source map paths start at the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|apps\/mobile\/test)\/|\/node_modules\/(sql\.js|react-native-web)\/|\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`None of the ${sources.length} modules in the ${platform} bundle is development code.`);
}
