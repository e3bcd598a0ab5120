import difference from 'lodash/difference';
import union from 'lodash/union';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { inIdList } from '@/data/database/in-id-list';
import { shows } from '@/data/database/tables';
import type { FileStore } from '@/platform/files';

const DELETION_QUEUE_KEY = 'fileDeletionQueue';

function readQueuedPaths(database: Database): string[] {
  return readDeviceState(database, DELETION_QUEUE_KEY, z.array(z.string())) ?? [];
}

function listAttachedPaths({ orm }: Database, paths: string[]): string[] {
  const rows = orm.select({ audioUri: shows.audioUri }).from(shows).where(inIdList(shows.audioUri, paths)).all();
  return rows.flatMap((row) => row.audioUri ?? []);
}

/** Deletes the audio files at `paths`, except any that a show refers to. Returns the paths whose deletion failed. */
export function deleteUnattachedFiles(database: Database, files: FileStore, paths: string[]): string[] {
  const failedPaths = [];
  for (const path of difference(paths, listAttachedPaths(database, paths))) {
    try {
      files.deleteFile(path);
    } catch (error) {
      console.warn(`Deleting ${path} failed`, error);
      failedPaths.push(path);
    }
  }
  return failedPaths;
}

/** Call it in the transaction that supersedes the audio at `paths`, so that process death cannot orphan a file. */
export function enqueueFileDeletions(database: Database, paths: string[]): void {
  writeDeviceState(database, DELETION_QUEUE_KEY, union(readQueuedPaths(database), paths));
}

/** Call it after the commit, and at launch. It never throws: a path that fails stays in the queue. */
export function deleteQueuedFiles(database: Database, files: FileStore): void {
  try {
    const paths = readQueuedPaths(database);
    if (paths.length === 0) return;
    const failedPaths = deleteUnattachedFiles(database, files, paths);
    writeDeviceState(database, DELETION_QUEUE_KEY, failedPaths);
  } catch (error) {
    console.warn(`Updating the device state ${DELETION_QUEUE_KEY} failed`, error);
  }
}
