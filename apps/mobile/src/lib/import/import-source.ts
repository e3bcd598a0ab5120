import sumBy from 'lodash/sumBy';

import type { PickedDocument } from '@/platform/files';

import { ImportError } from './import-error';
import { assertImportSize } from './import-limits';
import { detectDelimiter, guessCsvDelimiter } from './table-delimiter';

export interface ImportSource {
  /** Null for pasted text. */
  fileName: string | null;
  text: string;
  /** Null if `text` is not a table. */
  delimiter: string | null;
  /** Whether the file's extension declares a table. */
  isTableFile: boolean;
}

// Some Android providers report a name with no extension.
const SUPPORTED_EXTENSIONS = ['', 'txt', 'text', 'md', 'markdown', 'csv', 'tsv'];
const SPREADSHEET_EXTENSIONS = ['xlsx', 'xls', 'numbers', 'ods', 'gsheet'];
const CLOSING_FENCE = '\n```';

function getExtension(fileName: string): string {
  return /\.([a-z][a-z\d]*)$/.exec(fileName.toLowerCase())?.[1] ?? '';
}

function assertSupportedFormat({ name }: PickedDocument): void {
  const extension = getExtension(name);
  if (SUPPORTED_EXTENSIONS.includes(extension)) return;
  const advice = SPREADSHEET_EXTENSIONS.includes(extension)
    ? 'Save the sheet as “CSV UTF-8”, or copy its cells and paste them here.'
    : 'Save it as plain text, or copy its text and paste it here.';
  throw new ImportError(`Can’t read “${name}”`, `Setlight reads .txt, .md, .csv and .tsv files. ${advice}`);
}

function createEncodingError(fileName: string): ImportError {
  return new ImportError(
    `“${fileName}” isn’t UTF-8 text`,
    'Open it and choose Save As. In Excel, pick “CSV UTF-8”. In a text editor, set the encoding to UTF-8.',
  );
}

function decodeText(bytes: Uint8Array, fileName: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError(fileName);
  }
}

/** Chat apps wrap copied text in a Markdown code fence. */
function removeCodeFence(text: string): string {
  const content = text.trim();
  const openingFence = /^```\w*\r?\n/.exec(content)?.[0];
  return openingFence && content.endsWith(CLOSING_FENCE)
    ? content.slice(openingFence.length, -CLOSING_FENCE.length)
    : text;
}

async function readFileSource({ name, readBytes }: PickedDocument): Promise<ImportSource> {
  const text = removeCodeFence(decodeText(await readBytes(), name));
  // NUL is valid UTF-8, but SQLite ends a string at it.
  if (text.includes('\0')) throw createEncodingError(name);

  const extension = getExtension(name);
  let delimiter = detectDelimiter(text);
  if (extension === 'tsv') delimiter ??= '\t';
  if (extension === 'csv') delimiter ??= guessCsvDelimiter(text);
  return { fileName: name, text, delimiter, isTableFile: extension === 'csv' || extension === 'tsv' };
}

/** Checks every format and the total size before it reads any file. */
export async function readFileSources(documents: PickedDocument[]): Promise<ImportSource[]> {
  documents.forEach(assertSupportedFormat);
  assertImportSize(sumBy(documents, 'sizeBytes'));

  const sources = [];
  for (const document of documents) sources.push(await readFileSource(document));
  return sources;
}

export function createPastedSource(pastedText: string): ImportSource {
  assertImportSize(pastedText.length);
  const text = removeCodeFence(pastedText);
  return { fileName: null, text, delimiter: detectDelimiter(text), isTableFile: false };
}
