import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './expo-cli';

// Source map paths start at the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|apps\/mobile\/test)\/|\/node_modules\/(@sqlite\.org|react-native-web)\/|\.test\.tsx?$/;
// Metro bundles a whole entry point, so one import from a large library's root can add megabytes.
const MAX_BYTECODE_BYTES = 7_800_000;

function findBytecodePath(platform: string): string {
  const bundleDirectory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${bundleDirectory} contains no .hbc file`);
  return path.join(bundleDirectory, fileName);
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }

  // Each of its builds, ES module and CommonJS, is one file.
  const hookFormSources = sources.filter((source) => source.includes('/node_modules/react-hook-form/'));
  if (hookFormSources.length > 1) {
    throw new Error(`The ${platform} bundle contains react-hook-form more than once: ${hookFormSources.join(', ')}`);
  }
}

for (const platform of ['ios', 'android']) {
  const bytecodePath = findBytecodePath(platform);
  const sources: string[] = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')).sources;
  checkSources(platform, sources);

  const sizeBytes = statSync(bytecodePath).size;
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bundle has ${sizeBytes} bytes, but MAX_BYTECODE_BYTES is ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`The ${platform} bundle has ${sizeBytes} bytes, ${sources.length} modules and no development code.`);
}
