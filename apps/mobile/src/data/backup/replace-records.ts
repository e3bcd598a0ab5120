import type { PerformedJoke } from '@setlight/schema';
import { eq, getTableColumns, isNotNull } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { readRows } from '@/data/database/read-rows';
import { saveSortIndexes } from '@/data/database/sort-indexes';
import { jokes, performedJokes, setListItems, setLists, shows, waveforms } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { insertJokeRows } from '@/data/jokes/joke-rows';
import { PERFORMED_JOKE_COLUMNS } from '@/data/shows/performed-joke-queries';
import { normalizeRecords, type SnapshotRecords } from '@/lib/backup/snapshot-records';
import { getVenueKey } from '@/lib/shows/venue';

import { deleteOutdatedRecords } from './outdated-records';
import { readRecords } from './snapshot-queries';

/** The shows that have a recording on this device, with their child rows. */
interface RecordedRows {
  shows: (typeof shows.$inferSelect)[];
  performedJokes: PerformedJoke[];
  waveforms: (typeof waveforms.$inferSelect)[];
}

function readRecordedRows(database: Database): RecordedRows {
  const { orm } = database;
  const hasRecording = isNotNull(shows.audioUri);
  const performedJokesQuery = orm
    .select(PERFORMED_JOKE_COLUMNS)
    .from(performedJokes)
    .innerJoin(shows, eq(shows.id, performedJokes.showId))
    .where(hasRecording);
  return {
    shows: readRows(database, orm.select().from(shows).where(hasRecording)),
    performedJokes: readRows(database, performedJokesQuery),
    waveforms: orm
      .select(getTableColumns(waveforms))
      .from(waveforms)
      .innerJoin(shows, eq(shows.id, waveforms.showId))
      .where(hasRecording)
      .all(),
  };
}

function insertRecords(database: Database, records: SnapshotRecords, recordedRows: RecordedRows): void {
  const recordedShowsById = new Map(recordedRows.shows.map((show) => [show.id, show]));
  const showRows = records.shows.map((show) => {
    const { audioUri, audioDurationSec } = recordedShowsById.get(show.id) ?? show;
    return { ...show, audioUri, audioDurationSec, venueKey: getVenueKey(show) };
  });

  insertJokeRows(database, records.jokes);
  insertRows(database, setLists, records.setLists);
  insertRows(database, setListItems, records.items);
  insertRows(database, shows, showRows);
  insertRows(database, performedJokes, records.performedJokes);
}

function moveMissingShowsToTrash(database: Database, records: SnapshotRecords, recordedRows: RecordedRows): void {
  const showIds = new Set(records.shows.map((show) => show.id));
  const missingShows = recordedRows.shows.filter((show) => !showIds.has(show.id));
  const missingPerformedJokes = recordedRows.performedJokes.filter((joke) => !showIds.has(joke.showId));

  insertRows(database, shows, missingShows);
  insertRows(database, performedJokes, missingPerformedJokes);
  // Not `deleteShow`, which discards the recording.
  for (const show of missingShows) {
    if (show.deletedAt === null) updateRecord(database, shows, show.id, { deletedAt: getCurrentTimestamp() });
  }
}

/**
 * Replaces every record atomically. Recordings stay attached by show id, and a recorded show that `records` lacks
 * moves to Trash with its recording. `storedRecords` must be the records that the database holds now.
 */
export function replaceRecords(
  database: Database,
  records: SnapshotRecords,
  storedRecords = readRecords(database),
): void {
  runWrite(database, () => {
    const recordedRows = readRecordedRows(database);
    database.orm.delete(waveforms).run();
    const newRecords = normalizeRecords(records);
    const missingRecords = deleteOutdatedRecords(database, storedRecords, newRecords);
    saveSortIndexes(database, jokes, newRecords.jokes);
    saveSortIndexes(database, setLists, newRecords.setLists);
    insertRecords(database, missingRecords, recordedRows);
    moveMissingShowsToTrash(database, records, recordedRows);
    insertRows(database, waveforms, recordedRows.waveforms);
  });
}
