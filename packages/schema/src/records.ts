import * as z from 'zod';

import {
  MAX_CITY_LENGTH,
  MAX_JOKE_DURATION_SEC,
  MAX_JOKE_NOTES_LENGTH,
  MAX_JOKE_TITLE_LENGTH,
  MAX_SET_LENGTH_SEC,
  MAX_SET_LIST_NAME_LENGTH,
  MAX_STATE_LENGTH,
  MAX_TOPIC_COUNT,
  MAX_TOPIC_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from './limits';

const NORMALIZED_TIMESTAMP_PATTERN = /\.\d{3}Z$/;

// A Snapshot has thousands of timestamps, and testing one is much faster than converting it.
function normalizeTimestamp(value: string): string {
  return NORMALIZED_TIMESTAMP_PATTERN.test(value) ? value : new Date(value).toISOString();
}

/** Parses to UTC with milliseconds, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ offset: true }).transform(normalizeTimestamp);

const nonNegativeIntegerSchema = z.int().min(0);
const optionalSecondsSchema = nonNegativeIntegerSchema.nullable().default(null);
const optionalSetLengthSchema = nonNegativeIntegerSchema.max(MAX_SET_LENGTH_SEC).nullable().default(null);

// Forms show the messages in this file beside their fields.
function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Shorten this to ${maxLength.toLocaleString('en-US')} characters or fewer.`);
}

function hasUniqueTopics(topics: string[]): boolean {
  return new Set(topics.map((topic) => topic.toLowerCase())).size === topics.length;
}

const recordFields = {
  id: z.guid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
};

export const jokeStatusSchema = z.enum(['solid', 'working']);
export const lengthModeSchema = z.enum(['auto', 'manual']);
export const ratingSchema = z.enum(['high', 'medium', 'low']);
export const topicSchema = createTextSchema(MAX_TOPIC_LENGTH).min(1, 'Type a topic.');

export const jokeInputSchema = z.object({
  title: createTextSchema(MAX_JOKE_TITLE_LENGTH).min(1, 'A title is required.'),
  notes: createTextSchema(MAX_JOKE_NOTES_LENGTH),
  status: jokeStatusSchema,
  durationSec: nonNegativeIntegerSchema.max(MAX_JOKE_DURATION_SEC),
  topics: z
    .array(topicSchema)
    .max(MAX_TOPIC_COUNT, `A bit can have up to ${MAX_TOPIC_COUNT} topics.`)
    .refine(hasUniqueTopics, 'This bit already has that topic.')
    .default([]),
});

export const jokeSchema = jokeInputSchema.extend({ ...recordFields, sortIndex: nonNegativeIntegerSchema });

export const setListInputSchema = z.object({
  name: createTextSchema(MAX_SET_LIST_NAME_LENGTH).min(1, 'A name is required.'),
  lengthMode: lengthModeSchema,
  manualLengthSec: optionalSetLengthSchema,
  targetLengthSec: optionalSetLengthSchema,
});

export const setListSchema = setListInputSchema.extend({ ...recordFields, sortIndex: nonNegativeIntegerSchema });

export const setListItemSchema = z.object({
  id: z.guid(),
  setListId: z.guid(),
  jokeId: z.guid(),
  position: nonNegativeIntegerSchema,
});

export const showInputSchema = z.object({
  performedAt: timestampSchema,
  venueName: createTextSchema(MAX_VENUE_NAME_LENGTH).min(1, 'A venue is required.'),
  city: createTextSchema(MAX_CITY_LENGTH),
  state: createTextSchema(MAX_STATE_LENGTH),
  /** May refer to a deleted or purged set list. */
  setListId: z.guid().nullable().default(null),
  notes: z.string(),
});

export const showSchema = showInputSchema.extend({
  ...recordFields,
  durationSec: optionalSecondsSchema,
  /** Relative to the document directory, whose absolute path changes between app versions on iOS. */
  audioUri: z.string().nullable().default(null),
  audioDurationSec: optionalSecondsSchema,
});

export const performedJokeSchema = z.object({
  id: z.guid(),
  showId: z.guid(),
  /** May refer to a deleted or purged joke. */
  jokeId: z.guid(),
  /** A copy of the joke's title, displayed once the joke is purged. */
  title: jokeInputSchema.shape.title,
  position: nonNegativeIntegerSchema,
  startSec: optionalSecondsSchema,
  rating: ratingSchema.nullable().default(null),
});

export type JokeStatus = z.infer<typeof jokeStatusSchema>;
export type LengthMode = z.infer<typeof lengthModeSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type JokeInput = z.infer<typeof jokeInputSchema>;
export type Joke = z.infer<typeof jokeSchema>;
export type SetListInput = z.infer<typeof setListInputSchema>;
export type SetList = z.infer<typeof setListSchema>;
export type SetListItem = z.infer<typeof setListItemSchema>;
export type ShowInput = z.infer<typeof showInputSchema>;
export type Show = z.infer<typeof showSchema>;
export type PerformedJoke = z.infer<typeof performedJokeSchema>;
