import { showSchema, type Show, type ShowInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { shows } from '@/data/database/tables';
import { createRecordTimestamps, getCurrentTimestamp } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { trimmedShowInputSchema } from '@/lib/shows/show-input';
import { getVenueKey } from '@/lib/shows/venue';

import { copySetListJokes } from './performed-joke-sync';
import { detachRecording } from './recording-repository';
import { findShow } from './show-queries';

type ShowChanges = Partial<ShowInput & Pick<Show, 'durationSec'>>;

const editableFieldsSchema = trimmedShowInputSchema.extend({ durationSec: showSchema.shape.durationSec });

/** Copies the jokes of the linked set list into the show. */
export function createShow(database: Database, input: ShowInput): Show {
  const show = {
    ...trimmedShowInputSchema.parse(input),
    ...createRecordTimestamps(),
    id: database.createUuid(),
    durationSec: null,
    audioUri: null,
    audioDurationSec: null,
  };
  runWrite(database, () => {
    insertRows(database, shows, [{ ...show, venueKey: getVenueKey(show) }]);
    copySetListJokes(database, show);
  });
  return show;
}

/** Changes the show's jokes only if `changes` links another set list, or none. */
export function updateShow(database: Database, id: string, changes: ShowChanges): void {
  const show = findShow(database, id);
  if (!show) throw new Error(`No show has id ${id}`);

  const fields = editableFieldsSchema.parse({ ...show, ...changes });
  runWrite(database, () => {
    updateRecord(database, shows, id, { ...fields, venueKey: getVenueKey(fields) });
    if (fields.setListId !== show.setListId) copySetListJokes(database, { id, setListId: fields.setListId });
  });
}

/** Keeps the show's jokes. Queues its audio file for `deleteQueuedFiles`. */
export function deleteShow(database: Database, id: string): void {
  runWrite(database, () => {
    updateRecord(database, shows, id, { deletedAt: getCurrentTimestamp() });
    detachRecording(database, id);
  });
}
