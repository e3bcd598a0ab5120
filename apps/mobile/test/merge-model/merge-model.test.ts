import { snapshotSchema } from '@setlight/schema';
import fc from 'fast-check';
import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import { listRecordedShowIds, readRecords, readSnapshot } from '@/data/backup/snapshot-queries';

import { listRequestRoutes } from '../backup-device';
import { createTestDatabase } from '../test-database';
import { applyEdit, EDIT_NAMES } from './edits';
import { advanceClock, createModelState, DEVICE_COUNT, listLiveLines, type ModelState } from './model-state';
import { backUpOrMerge, FAULT_NAMES, OPERATION_NAMES, runOperation } from './operations';

const HISTORY_COUNT = Number(process.env.MERGE_HISTORY_COUNT ?? 60);
const SEED = Number(process.env.MERGE_SEED ?? 1);
const MAX_STEP_COUNT = 40;
const FINAL_BACKUP_COUNT = 3;
const TIMEOUT_PER_HISTORY_MS = 2_000;

// Conflicts, purges and merges are drawn more often than the rest.
const FREQUENT_EDIT_NAMES = ['editJokeNotes', 'editJokeNotes', 'editShowNotes', 'deleteJoke', 'purgeTrash'];
const FREQUENT_OPERATION_NAMES = ['backUp', 'backUp', 'enterForeground', 'reconnect'];

const choiceArbitrary = fc.nat(11);
const deviceIndexArbitrary = fc.nat(DEVICE_COUNT - 1);
const editArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...FREQUENT_EDIT_NAMES), fc.constantFrom(...EDIT_NAMES)),
  choices: fc.tuple(choiceArbitrary, choiceArbitrary),
});
const faultArbitrary = fc.record({
  name: fc.constantFrom(...FAULT_NAMES),
  requestIndex: fc.nat(2),
  edit: editArbitrary,
});
const operationArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...FREQUENT_OPERATION_NAMES), fc.constantFrom(...OPERATION_NAMES)),
  choice: choiceArbitrary,
  fault: fc.option(faultArbitrary, { freq: 3 }),
});
const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ deviceIndex: deviceIndexArbitrary, edit: editArbitrary }) },
  { weight: 2, arbitrary: fc.record({ deviceIndex: deviceIndexArbitrary, operation: operationArbitrary }) },
);
const historyArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }));

// Devices 0 and 1 share a small library. Device 2 is a new install.
const INITIAL_STEPS = [
  ...['createJoke', 'createJoke', 'createSetList', 'createShow', 'recordShow'].map((name) => ({
    deviceIndex: 0,
    edit: { name, choices: [0, 0] },
  })),
  ...[0, 1].map((deviceIndex) => ({ deviceIndex, operation: { name: 'backUp' } })),
];

async function runSteps(state: ModelState, steps) {
  for (const { deviceIndex, edit, operation } of steps) {
    advanceClock(state, deviceIndex);
    if (edit) applyEdit(state, deviceIndex, edit);
    else await runOperation(state, deviceIndex, operation);
  }
}

async function runOnEachDevice(state: ModelState, runAction) {
  for (const [deviceIndex, device] of state.devices.entries()) {
    advanceClock(state, deviceIndex);
    device.networkMonitor.setOffline(false);
    device.transport.mockClear();
    await runAction(device);
  }
}

function expectEqualRecords({ devices }: ModelState) {
  const [firstRecords, ...otherRecords] = devices.map(({ database }) =>
    mapValues(readRecords(database), (records) => keyBy(records, 'id')),
  );
  for (const records of otherRecords) expect(records).toEqual(firstRecords);
}

function expectNothingLost({ devices, requiredLines, recordedShowIds }: ModelState) {
  const snapshot = snapshotSchema.parse(
    readSnapshot(devices[0].database, devices[0].controller.state$.deviceId.peek()),
  );
  expect(difference([...requiredLines], listLiveLines(snapshot))).toEqual([]);
  expect(devices.map(({ database }) => new Set(listRecordedShowIds(database)))).toEqual(recordedShowIds);
}

async function expectNoIdleUpload(state: ModelState) {
  await runOnEachDevice(state, ({ controller }) => controller.scheduler.handleAppStateChange('foreground'));
  expect(state.devices.flatMap(listRequestRoutes)).not.toContain('PUT /snapshot');
}

afterEach(() => jest.useRealTimers());

it(
  `converges without loss in ${HISTORY_COUNT} random histories of three devices`,
  async () => {
    const databases = await Promise.all(times(DEVICE_COUNT, () => createTestDatabase()));
    jest.useFakeTimers();

    const property = fc.asyncProperty(historyArbitrary, async (steps) => {
      jest.clearAllTimers();
      const state = await createModelState(databases);

      await runSteps(state, [...INITIAL_STEPS, ...steps]);
      for (let round = 0; round < FINAL_BACKUP_COUNT; round++) await runOnEachDevice(state, backUpOrMerge);

      expectEqualRecords(state);
      expectNothingLost(state);
      await expectNoIdleUpload(state);
    });
    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, includeErrorInReport: true });
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
