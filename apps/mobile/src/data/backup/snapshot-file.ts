import type { Snapshot } from '@setlight/schema';
import dayjs from 'dayjs';

import type { Database } from '@/data/database/database';
import { BackupError } from '@/lib/backup/backup-error';
import { parseSnapshot } from '@/lib/backup/parse-snapshot';
import type { PickedDocument } from '@/platform/files';
import type { PlatformServices } from '@/platform/services';

import { createSnapshotHeader, readSnapshotJson } from './snapshot-queries';

const OUTPUT_DIRECTORY = 'backups';
// Four times the server's limit: a library that has outgrown the cloud must still restore from a file.
const MAX_FILE_SIZE_BYTES = 128 * 1024 * 1024;

export async function shareSnapshotFile(
  { cacheFiles, shareSheet }: Pick<PlatformServices, 'cacheFiles' | 'shareSheet'>,
  database: Database,
  deviceId: string,
): Promise<void> {
  // The receiving app may read a file after the share sheet closes, so each file stays until the next one.
  for (const oldPath of cacheFiles.listFiles(OUTPUT_DIRECTORY)) cacheFiles.deleteFile(oldPath);

  const header = createSnapshotHeader(deviceId);
  const path = `${OUTPUT_DIRECTORY}/Setlight-backup-${dayjs(header.exportedAt).format('YYYY-MM-DD-HHmm')}.json`;
  await cacheFiles.writeText(path, readSnapshotJson(database, header));
  await shareSheet.shareFile({ uri: cacheFiles.getUri(path), mimeType: 'application/json' });
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError('notUtf8', { cause });
  }
}

export async function readSnapshotFile(document: PickedDocument): Promise<Snapshot> {
  if (document.sizeBytes > MAX_FILE_SIZE_BYTES) throw new BackupError('fileTooLarge');
  return parseSnapshot(decodeText(await document.readBytes()));
}
