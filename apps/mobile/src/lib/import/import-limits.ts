import { formatInteger } from '@/lib/text';

import { ImportError } from './import-error';

const MAX_IMPORT_SIZE_MB = 20;
const BYTES_PER_MB = 1_000_000;
const MAX_IMPORT_JOKE_COUNT = 10_000;

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_SIZE_MB * BYTES_PER_MB) return;
  throw new ImportError(
    'That’s too much at once',
    `The limit is ${MAX_IMPORT_SIZE_MB} MB. Import it in smaller parts.`,
  );
}

export function assertJokeCount(jokeCount: number): void {
  if (jokeCount <= MAX_IMPORT_JOKE_COUNT) return;
  throw new ImportError(
    'That’s too many bits at once',
    `The limit is ${formatInteger(MAX_IMPORT_JOKE_COUNT)} bits. Import them in smaller parts.`,
  );
}
