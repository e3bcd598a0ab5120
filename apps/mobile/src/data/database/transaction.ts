import * as z from 'zod';

import type { Database } from './database';
import { readDeviceState, writeDeviceState } from './device-state';

const CHANGE_COUNT_KEY = 'changeCount';

/** The number of committed transactions that changed the user's records. */
export function getChangeCount(database: Database): number {
  return readDeviceState(database, CHANGE_COUNT_KEY, z.int()) ?? 0;
}

/** Returns the function that removes `listener`. */
export function subscribeToChanges(database: Database, listener: () => void): () => void {
  database.changeListeners.add(listener);
  return () => database.changeListeners.delete(listener);
}

function runSynchronously<T>(operation: () => T): T {
  const result = operation();
  // The driver would commit at the first await and never roll back.
  if (result instanceof Promise) throw new TypeError('A transaction operation must not return a Promise');
  return result;
}

/** Runs `operation` atomically. Use it for device state, and `runWrite` for the user's records. */
export function runTransaction<T>(database: Database, operation: () => T): T {
  if (database.transaction) return runSynchronously(operation);

  const transaction = { hasChanges: false };
  let result: T;
  database.transaction = transaction;
  try {
    result = database.orm.transaction(() => {
      const operationResult = runSynchronously(operation);
      if (transaction.hasChanges) writeDeviceState(database, CHANGE_COUNT_KEY, getChangeCount(database) + 1);
      return operationResult;
    });
  } finally {
    database.transaction = null;
  }

  if (transaction.hasChanges) database.changeListeners.forEach((listener) => listener());
  return result;
}

/** Runs `operation` atomically, increments the change count in the same transaction and notifies the listeners. */
export function runWrite<T>(database: Database, operation: () => T): T {
  return runTransaction(database, () => {
    if (database.transaction) database.transaction.hasChanges = true;
    return operation();
  });
}
