import * as z from 'zod';

import { MAX_BASE_REVISION_COUNT } from './limits';
import {
  jokeSchema,
  performedJokeSchema,
  setListItemSchema,
  setListSchema,
  showSchema,
  timestampSchema,
} from './records';
import { findIntegrityError } from './snapshot-integrity';

export const SCHEMA_VERSION = 1;

const snapshotShowSchema = showSchema.extend({
  audioUri: z.null().default(null),
  audioDurationSec: z.null().default(null),
});

export const snapshotSchema = z
  .object({
    schemaVersion: z.int().min(1),
    exportedAt: timestampSchema,
    deviceId: z.guid(),
    jokes: z.array(jokeSchema),
    setLists: z.array(setListSchema),
    items: z.array(setListItemSchema),
    shows: z.array(snapshotShowSchema),
    performedJokes: z.array(performedJokeSchema).default([]),
    /** The revisions that this Snapshot descends from, newest first. */
    baseRevisions: z.array(z.guid()).max(MAX_BASE_REVISION_COUNT).default([]),
  })
  .superRefine((snapshot, context) => {
    const message = findIntegrityError(snapshot);
    if (message) context.addIssue({ code: 'custom', message });
  });

export type Snapshot = z.infer<typeof snapshotSchema>;
