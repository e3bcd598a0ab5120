import type { JokeStatus, LengthMode, Rating } from '@setlight/schema';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// Timestamps are ISO 8601 strings in UTC.
const timestampColumns = {
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
};

/** Kept narrow, because lists read and reorders rewrite every row. The long text is in `jokeTexts`. */
export const jokes = sqliteTable('jokes', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  /** The title after `normalizeSearchText`, because SQLite has no collation that ignores accents. */
  titleKey: text('title_key').notNull(),
  notesPreview: text('notes_preview').notNull(),
  status: text('status').$type<JokeStatus>().notNull(),
  durationSec: integer('duration_sec').notNull(),
  sortIndex: integer('sort_index').notNull(),
  ...timestampColumns,
});

export const jokeTexts = sqliteTable('joke_texts', {
  jokeId: text('joke_id')
    .primaryKey()
    .references(() => jokes.id, { onDelete: 'cascade' }),
  notes: text('notes').notNull(),
});

/** Apart from `jokeTexts`, because a search reads every row. */
export const jokeSearchTexts = sqliteTable('joke_search_texts', {
  jokeId: text('joke_id')
    .primaryKey()
    .references(() => jokes.id, { onDelete: 'cascade' }),
  /** The title and notes after `normalizeSearchText`. */
  searchText: text('search_text').notNull(),
});

export const jokeTopics = sqliteTable(
  'joke_topics',
  {
    jokeId: text('joke_id')
      .notNull()
      .references(() => jokes.id, { onDelete: 'cascade' }),
    /** `name` in lower case. */
    topicKey: text('topic_key').notNull(),
    name: text('name').notNull(),
    position: integer('position').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jokeId, table.topicKey] }),
    index('joke_topics_topic_key_joke_id').on(table.topicKey, table.jokeId),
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
  },
  (table) => [
    uniqueIndex('performed_jokes_show_id_joke_id').on(table.showId, table.jokeId),
    index('performed_jokes_show_id_position').on(table.showId, table.position, table.startSec),
    index('performed_jokes_joke_id_show_id').on(table.jokeId, table.showId),
  ],
);

/** JSON values that belong to this device and are never in a Snapshot, such as drafts. */
export const deviceState = sqliteTable('device_state', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
