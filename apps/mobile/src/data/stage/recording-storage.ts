import { SECONDS_PER_MINUTE } from '@/lib/duration';
import { RECORDING_BITS_PER_SEC } from '@/platform/audio';
import type { FileStore } from '@/platform/files';

const RECORDING_BYTES_PER_SEC = RECORDING_BITS_PER_SEC / 8;
const LOW_STORAGE_BYTES = 50_000_000;
// The segments and the remuxed file exist together until the save is committed.
const COPY_COUNT = 2;

/** Returns how many minutes can still be recorded and saved, or null unless free space is known to be low. */
export function getLowStorageMinutes(files: FileStore): number | null {
  const freeBytes = files.getFreeSpaceBytes();
  if (freeBytes === null || freeBytes >= LOW_STORAGE_BYTES) return null;
  return Math.floor(freeBytes / COPY_COUNT / RECORDING_BYTES_PER_SEC / SECONDS_PER_MINUTE);
}
