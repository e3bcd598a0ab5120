import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { assembleRecording } from './assemble-recording';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';
import { createAdtsBytes } from '../../../../../dev/fakes/synthetic-audio';

const ECMASCRIPT_GLOBALS = runInNewContext('Object.getOwnPropertyNames(globalThis)');
const UNCERTAIN_IN_HERMES = [
  'Atomics',
  'FinalizationRegistry',
  'Intl',
  'Iterator',
  'SharedArrayBuffer',
  'WeakRef',
  'WebAssembly',
];
const DEVICE_GLOBALS = [...ECMASCRIPT_GLOBALS.filter((name) => !UNCERTAIN_IN_HERMES.includes(name)), 'setTimeout'];
const STREAMS_POLYFILL = readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8');

async function runWithDeviceGlobals(callback) {
  const descriptors = Object.getOwnPropertyDescriptors(globalThis);
  for (const name of Object.keys(descriptors)) {
    if (!DEVICE_GLOBALS.includes(name)) Reflect.deleteProperty(globalThis, name);
  }
  Object.assign(globalThis, { window: globalThis, navigator: { product: 'ReactNative' } });
  new Function(STREAMS_POLYFILL)();
  try {
    return await callback();
  } finally {
    Object.defineProperties(globalThis, descriptors);
  }
}

it.each(['Blob', 'Buffer', 'FinalizationRegistry', 'TextDecoder', 'crypto', 'process'])(
  'hides %s in the simulated device runtime',
  async (name) => {
    expect(await runWithDeviceGlobals(() => typeof globalThis[name])).toBe('undefined');
  },
);

// mediabunny is first loaded inside this test, so its module initialization is covered too.
it('writes an M4A file with only the globals that a device provides', async () => {
  const store = createMemoryFileStore('file:///documents/');
  store.files.set('Audio/segment.aac', createAdtsBytes(16));

  const recording = await runWithDeviceGlobals(() => assembleRecording(store, ['Audio/segment.aac']));

  expect(recording).toEqual({ path: 'recordings/segment.m4a', durationSec: expect.closeTo(16) });
});
