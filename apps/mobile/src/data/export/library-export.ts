import dayjs from 'dayjs';

import type { Database } from '@/data/database/database';
import { formatJokesCsv } from '@/lib/export/jokes-csv';
import { formatLibrarySummary, formatLibraryText, type ExportedLibrary } from '@/lib/export/library-text';
import type { FileStore } from '@/platform/files';
import type { PlatformServices } from '@/platform/services';

import { readExportedLibrary } from './export-queries';

export type ExportFormat = 'txt' | 'csv';

const EXPORT_DIRECTORY = 'exports';
// Without it, Excel and some mail apps read a file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const MIME_TYPES: Record<ExportFormat, string> = { txt: 'text/plain', csv: 'text/csv' };

/** Returns the file's URI. Files are deleted on a later day, because a mail app may read them after it returns. */
async function writeExportFile(cacheFiles: FileStore, library: ExportedLibrary, format: ExportFormat): Promise<string> {
  const basePath = `${EXPORT_DIRECTORY}/Setlight-${dayjs(library.exportedAt).format('YYYY-MM-DD')}`;
  for (const path of cacheFiles.listFiles(EXPORT_DIRECTORY)) {
    if (!path.startsWith(basePath)) cacheFiles.deleteFile(path);
  }

  const path = `${basePath}.${format}`;
  const text = format === 'csv' ? formatJokesCsv(library.jokes) : formatLibraryText(library);
  await cacheFiles.writeText(path, BYTE_ORDER_MARK + text);
  return cacheFiles.getUri(path);
}

/** Rejects only if the files cannot be written. */
export async function composeLibraryMail(
  database: Database,
  { cacheFiles, mailComposer }: Pick<PlatformServices, 'cacheFiles' | 'mailComposer'>,
  recipient: string,
): Promise<{ isComposerAvailable: boolean }> {
  const library = readExportedLibrary(database);
  const attachmentUris = [
    await writeExportFile(cacheFiles, library, 'txt'),
    await writeExportFile(cacheFiles, library, 'csv'),
  ];
  const body = `${formatLibrarySummary(library)}\n\nThe text file is for reading. The CSV opens in a spreadsheet.`;
  try {
    await mailComposer.composeMail({ recipient, subject: 'My jokes and set lists', body, attachmentUris });
    return { isComposerAvailable: true };
  } catch {
    return { isComposerAvailable: false };
  }
}

export async function shareLibraryFile(
  database: Database,
  { cacheFiles, shareSheet }: Pick<PlatformServices, 'cacheFiles' | 'shareSheet'>,
  format: ExportFormat,
): Promise<void> {
  const uri = await writeExportFile(cacheFiles, readExportedLibrary(database), format);
  await shareSheet.shareFile({ uri, mimeType: MIME_TYPES[format] });
}
