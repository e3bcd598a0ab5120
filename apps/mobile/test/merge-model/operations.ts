import { isCloudReplacementAllowed } from '@/data/backup/base-repository';
import { buildRestoreCandidate, prepareUndoRestore } from '@/data/backup/restore-workflow';
import { readUndoExportedAt } from '@/data/backup/undo-repository';
import { BackupError } from '@/lib/backup/backup-error';

import {
  ACCOUNT_EMAIL,
  downloadCloudSnapshot,
  getQueueEntry,
  launchDevice,
  mergeWithCloud,
  restoreFromCloud,
  type TestDevice,
} from '../backup-device';
import { applyEdit, type Edit } from './edits';
import {
  advanceClock,
  DEVICE_COUNT,
  listLiveLines,
  pickElement,
  releaseDiscardedLines,
  releaseLines,
  type ModelState,
} from './model-state';

const EXPECTED_FAILURE_REASONS = ['offline', 'unreachable', 'noSnapshot', 'choiceRequired', 'mergeDeferred'];

/** A failure or a concurrent event, injected into the request `requestIndex` of an operation. */
interface Fault {
  name: string;
  requestIndex: number;
  edit: Edit;
}

export interface Operation {
  name: string;
  choice: number;
  fault: Fault | null;
}

function rethrowUnexpectedError(error: unknown) {
  if (!(error instanceof BackupError && EXPECTED_FAILURE_REASONS.includes(error.reason))) throw error;
}

/** Runs "Backup now", and chooses "Combine" if it asks. */
export async function backUpOrMerge(device: TestDevice) {
  await device.controller.backUpNow().catch((error) => {
    if (error.reason !== 'choiceRequired') throw error;
    return mergeWithCloud(device);
  });
}

async function restartDevice(state: ModelState, deviceIndex: number) {
  state.devices[deviceIndex] = await launchDevice(state.devices[deviceIndex]);
}

const OPERATIONS = {
  backUp: ({ device }) => backUpOrMerge(device),
  enterForeground: ({ device }) => device.controller.scheduler.handleAppStateChange('foreground'),
  enterBackground: ({ device }) => device.controller.scheduler.handleAppStateChange('background'),
  enterBackgroundWhileEditing: async ({ device }) => {
    const { scheduler } = device.controller;
    await scheduler.setUserActivity('editing');
    await scheduler.handleAppStateChange('background');
    await scheduler.setUserActivity('idle');
  },
  disconnect: ({ device }) => device.networkMonitor.setOffline(true),
  reconnect: async ({ device }) => {
    device.networkMonitor.setOffline(false);
    await device.controller.scheduler.handleTrigger('reconnect');
  },
  restart: ({ state, deviceIndex }) => restartDevice(state, deviceIndex),
  restoreFromCloud: async ({ state, device }) => {
    await restoreFromCloud(device);
    releaseDiscardedLines(state);
  },
  restoreOlderSnapshot: async ({ state, device: { controller, database }, choice }) => {
    const storedSnapshot = pickElement(state.serverDumps, choice).get(ACCOUNT_EMAIL);
    if (!storedSnapshot) return;
    await controller.restoreSnapshot(buildRestoreCandidate(database, JSON.parse(storedSnapshot.json)));
    releaseDiscardedLines(state);
  },
  undoRestore: async ({ state, device: { controller, database } }) => {
    if (readUndoExportedAt(database)) await controller.restoreSnapshot(prepareUndoRestore(database));
    releaseDiscardedLines(state);
  },
  replaceCloudSnapshot: async ({ state, device }) => {
    if (!isCloudReplacementAllowed(device.database)) return;
    const cloudSnapshot = await downloadCloudSnapshot(device);
    releaseLines(state, listLiveLines(cloudSnapshot.snapshot));
    await device.controller.replaceCloudSnapshot(cloudSnapshot);
  },
  restoreServerDump: ({ state, choice }) => {
    state.server.snapshots.clear();
    for (const [email, snapshot] of pickElement(state.serverDumps, choice)) state.server.snapshots.set(email, snapshot);
    releaseDiscardedLines(state);
  },
};

const FAULTS = {
  loseRequest: () => Promise.reject(new Error('Network Error')),
  loseResponse: ({ sendRequest }) => {
    sendRequest();
    throw new Error('Network Error');
  },
  editDuringRequest: ({ state, deviceIndex, edit, sendRequest }) => {
    applyEdit(state, deviceIndex, edit);
    return sendRequest();
  },
  backUpOtherDevice: async ({ state, deviceIndex, edit, sendRequest }) => {
    const otherIndex = (deviceIndex + 1) % DEVICE_COUNT;
    advanceClock(state, otherIndex);
    applyEdit(state, otherIndex, edit);
    await state.devices[otherIndex].controller.backUpNow().catch(() => undefined);
    advanceClock(state, deviceIndex);
    return sendRequest();
  },
  killProcess: ({ sendRequest, onProcessDeath }) => {
    sendRequest();
    onProcessDeath();
    return new Promise(() => {});
  },
};

export const OPERATION_NAMES = Object.keys(OPERATIONS);
export const FAULT_NAMES = Object.keys(FAULTS);

/** Resolves only if the fault kills the process. */
function injectFault(state: ModelState, deviceIndex: number, { name, requestIndex, edit }: Fault) {
  return new Promise((onProcessDeath) => {
    let requestCount = 0;
    state.devices[deviceIndex].transport.mockImplementation(async (request) => {
      const sendRequest = () => state.server.handleRequest(request);
      if (requestCount++ !== requestIndex) return sendRequest();
      return FAULTS[name]({ state, deviceIndex, edit, sendRequest, onProcessDeath });
    });
  });
}

/** Drives the real controller. Throws if the server refuses a Snapshot or a device fails on one. */
export async function runOperation(state: ModelState, deviceIndex: number, { name, choice, fault }: Operation) {
  const device = state.devices[deviceIndex];
  const restarts = fault ? [injectFault(state, deviceIndex, fault).then(() => restartDevice(state, deviceIndex))] : [];
  const completion = OPERATIONS[name]({ state, device, deviceIndex, choice });
  await Promise.race([completion, ...restarts]).catch(rethrowUnexpectedError);

  device.transport.mockImplementation(async (request) => state.server.handleRequest(request));
  state.serverDumps.push(new Map(state.server.snapshots));
  // An automatic backup reports its failure only in the queue entry.
  for (const queueEntry of state.devices.map(getQueueEntry)) {
    if (queueEntry?.reason) rethrowUnexpectedError(new BackupError(queueEntry.reason));
  }
}
