import type { JokeStatus, LengthMode, Rating } from '@setlight/schema';
import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// Timestamps are ISO 8601 strings in UTC.
const timestampColumns = {
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
};

/** Kept narrow, because lists read and reorders rewrite every row. The long text is in `jokeTexts`. */
export const jokes = sqliteTable(
  'jokes',
  {
    /** Local to this database. It is declared, because VACUUM can change an implicit rowid. */
    rowId: integer('row_id').primaryKey(),
    id: text('id').notNull().unique(),
    sortIndex: integer('sort_index').notNull(),
    status: text('status').$type<JokeStatus>().notNull(),
    durationSec: integer('duration_sec').notNull(),
    title: text('title').notNull(),
    /** The title after `normalizeSearchText`, because SQLite has no collation that ignores accents. */
    titleKey: text('title_key').notNull(),
    notesPreview: text('notes_preview').notNull(),
    ...timestampColumns,
  },
  (table) => [index('jokes_deleted_at').on(table.deletedAt).where(isNotNull(table.deletedAt))],
);

export const jokeTexts = sqliteTable('joke_texts', {
  jokeRowId: integer('joke_row_id')
    .primaryKey()
    .references(() => jokes.rowId, { onDelete: 'cascade' }),
  notes: text('notes').notNull(),
});

/** Triggers keep the FTS5 table `joke_search_index` equal to this one. */
export const jokeSearchTexts = sqliteTable('joke_search_texts', {
  jokeRowId: integer('joke_row_id')
    .primaryKey()
    .references(() => jokes.rowId, { onDelete: 'cascade' }),
  /** The title and notes after `normalizeSearchText`. */
  searchText: text('search_text').notNull(),
});

export const jokeTopics = sqliteTable(
  'joke_topics',
  {
    jokeRowId: integer('joke_row_id')
      .notNull()
      .references(() => jokes.rowId, { onDelete: 'cascade' }),
    /** `name` in lower case. */
    topicKey: text('topic_key').notNull(),
    name: text('name').notNull(),
    position: integer('position').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jokeRowId, table.topicKey] }),
    index('joke_topics_topic_key').on(table.topicKey, table.jokeRowId, table.name),
  ],
);

export const setLists = sqliteTable('set_lists', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  lengthMode: text('length_mode').$type<LengthMode>().notNull(),
  manualLengthSec: integer('manual_length_sec'),
  targetLengthSec: integer('target_length_sec'),
  sortIndex: integer('sort_index').notNull(),
  ...timestampColumns,
});

export const setListItems = sqliteTable(
  'set_list_items',
  {
    id: text('id').primaryKey(),
    setListId: text('set_list_id')
      .notNull()
      .references(() => setLists.id, { onDelete: 'cascade' }),
    jokeId: text('joke_id')
      .notNull()
      .references(() => jokes.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
  },
  (table) => [
    uniqueIndex('set_list_items_set_list_id_joke_id').on(table.setListId, table.jokeId),
    index('set_list_items_joke_id').on(table.jokeId),
  ],
);

export const shows = sqliteTable(
  'shows',
  {
    id: text('id').primaryKey(),
    performedAt: text('performed_at').notNull(),
    venueName: text('venue_name').notNull(),
    city: text('city').notNull(),
    state: text('state').notNull(),
    /** The result of `getVenueKey`. */
    venueKey: text('venue_key').notNull(),
    /** Not a foreign key, because it outlives a purged set list. */
    setListId: text('set_list_id'),
    durationSec: integer('duration_sec'),
    audioUri: text('audio_uri'),
    audioDurationSec: integer('audio_duration_sec'),
    ...timestampColumns,
    notes: text('notes').notNull(),
  },
  (table) => [
    index('shows_performed_at').on(table.performedAt),
    index('shows_venue_key').on(table.venueKey),
    index('shows_set_list_id').on(table.setListId),
  ],
);

export const waveforms = sqliteTable('waveforms', {
  showId: text('show_id')
    .primaryKey()
    .references(() => shows.id, { onDelete: 'cascade' }),
  /** Evenly spaced levels of the show's recording, each in [0, 1]. */
  levels: text('levels', { mode: 'json' }).$type<number[]>().notNull(),
});

export const performedJokes = sqliteTable(
  'performed_jokes',
  {
    id: text('id').primaryKey(),
    showId: text('show_id')
      .notNull()
      .references(() => shows.id, { onDelete: 'cascade' }),
    /** Not a foreign key, because it outlives a purged joke. */
    jokeId: text('joke_id').notNull(),
    title: text('title').notNull(),
    position: integer('position').notNull(),
    startSec: integer('start_sec'),
    rating: text('rating').$type<Rating>(),
    /** The show's, or null while the show is deleted. Triggers write this column and the next. */
    performedAt: text('performed_at'),
    venueKey: text('venue_key'),
  },
  (table) => [
    uniqueIndex('performed_jokes_show_id_joke_id').on(table.showId, table.jokeId),
    index('performed_jokes_show_id_position').on(table.showId, table.position, table.startSec),
    // These cover a joke's history and a venue's.
    index('performed_jokes_joke_id').on(
      table.jokeId,
      table.performedAt,
      table.showId,
      table.position,
      table.startSec,
      table.rating,
    ),
    index('performed_jokes_venue_key')
      .on(table.venueKey, table.jokeId, table.performedAt)
      .where(isNotNull(table.performedAt)),
  ],
);

/** JSON values that belong to this device and are never in a Snapshot, such as drafts. */
export const deviceState = sqliteTable('device_state', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
