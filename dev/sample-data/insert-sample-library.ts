import at from 'lodash/at';

import { replaceRecords } from '@/data/backup/replace-records';
import type { Database } from '@/data/database/database';
import { runWrite } from '@/data/database/transaction';
import { createJoke } from '@/data/jokes/joke-repository';
import { createSetList, deleteSetList } from '@/data/set-lists/set-list-repository';
import type { FileStore } from '@/platform/files';

import { extremeLibrary } from './extreme-library';
import { generateLibrary } from './generated-library';
import { insertSampleShow } from './insert-sample-show';
import { createRandom } from './random';
import type { SampleLibrary } from './sample-library';
import { attachSampleRecording } from './sample-recording';
import { typicalLibrary } from './typical-library';

const RANDOM_SEED = 1;

/** Calls `createRecord` from the last input to the first, because each new record is inserted first. */
function createRecordsInOrder<T>(inputs: T[], createRecord: (input: T) => string): string[] {
  return [...inputs].reverse().map(createRecord).reverse();
}

async function insertLibrary(database: Database, documentFiles: FileStore, library: SampleLibrary): Promise<void> {
  const setListIds = runWrite(database, () => {
    const jokeIds = createRecordsInOrder(library.jokes, (input) => createJoke(database, input).id);
    return createRecordsInOrder(library.setLists, ({ name, targetLengthSec, jokeIndexes, isDeleted }) => {
      const input = { name, targetLengthSec, lengthMode: 'auto', manualLengthSec: null } as const;
      const { id } = createSetList(database, input, at(jokeIds, jokeIndexes));
      if (isDeleted) deleteSetList(database, id);
      return id;
    });
  });

  const random = createRandom(RANDOM_SEED);
  for (const sampleShow of library.shows) {
    const showId = runWrite(database, () => insertSampleShow(database, random, sampleShow, setListIds));
    const { hasRecording, durationSec = 0 } = sampleShow;
    if (hasRecording) await attachSampleRecording(database, documentFiles, showId, durationSec);
  }
}

export async function insertSampleLibrary(
  database: Database,
  documentFiles: FileStore,
  sampleName: string,
): Promise<void> {
  if (sampleName === 'typical') return insertLibrary(database, documentFiles, typicalLibrary);
  if (sampleName === 'extreme') return insertLibrary(database, documentFiles, extremeLibrary);
  if (sampleName === 'large') return replaceRecords(database, generateLibrary('large', RANDOM_SEED));
  throw new Error(`sampleName ${sampleName} is not one of typical, extreme, large`);
}
