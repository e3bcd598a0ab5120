import { SCHEMA_VERSION, type Joke, type Snapshot } from '@setlight/schema';
import { count, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type { Database } from '@/data/database/database';
import { jokes, jokeTexts, jokeTopics, performedJokes, setListItems, setLists, shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import type { RecordCounts, SnapshotRecords } from '@/lib/snapshot-records';

function readJokes({ orm }: Database): Joke[] {
  const topicRows = orm
    .select({ jokeId: jokeTopics.jokeId, name: jokeTopics.name })
    .from(jokeTopics)
    .orderBy(jokeTopics.position)
    .all();
  const topicsByJokeId = groupBy(topicRows, 'jokeId');

  const { notesPreview, ...columns } = getTableColumns(jokes);
  return orm
    .select({ ...columns, notes: jokeTexts.notes })
    .from(jokes)
    .innerJoin(jokeTexts, eq(jokeTexts.jokeId, jokes.id))
    .all()
    .map((joke) => ({ ...joke, topics: topicsByJokeId[joke.id]?.map((topic) => topic.name) ?? [] }));
}

function readShows({ orm }: Database): Snapshot['shows'] {
  const { venueKey, audioUri, audioDurationSec, ...columns } = getTableColumns(shows);
  const rows = orm.select(columns).from(shows).all();
  return rows.map((show) => ({ ...show, audioUri: null, audioDurationSec: null }));
}

/** Every record, Trash included, with the audio fields cleared. */
export function readRecords(database: Database): SnapshotRecords {
  return {
    jokes: readJokes(database),
    setLists: database.orm.select().from(setLists).all(),
    items: database.orm.select().from(setListItems).all(),
    shows: readShows(database),
    performedJokes: database.orm.select().from(performedJokes).all(),
  };
}

export function readSnapshot(database: Database, deviceId: string, baseRevisions: string[] = []): Snapshot {
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: getCurrentTimestamp(),
    deviceId,
    baseRevisions,
    ...readRecords(database),
  };
}

export function listRecordedShowIds({ orm }: Database): string[] {
  const rows = orm.select({ id: shows.id }).from(shows).where(isNotNull(shows.audioUri)).all();
  return rows.map((show) => show.id);
}

export function countLocalRecords({ orm }: Database): RecordCounts {
  function countLiveRows(table: typeof jokes | typeof setLists | typeof shows): number {
    return orm.select({ rowCount: count() }).from(table).where(isNull(table.deletedAt)).get()?.rowCount ?? 0;
  }

  return { jokeCount: countLiveRows(jokes), setListCount: countLiveRows(setLists), showCount: countLiveRows(shows) };
}
