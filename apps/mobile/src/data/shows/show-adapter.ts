import { showInputSchema, type ShowInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import type { RecordAdapter } from '@/data/drafts/edit-session';
import { trimmedShowInputSchema } from '@/lib/shows/show-input';
import { resolveVenue } from '@/lib/shows/venue';

import { findShow, listVenues } from './show-queries';
import { createShow, updateShow } from './show-repository';

function completeVenue(database: Database, values: ShowInput): ShowInput {
  return { ...values, ...resolveVenue(listVenues(database), values) };
}

export const showAdapter: RecordAdapter<ShowInput> = {
  recordType: 'show',
  formSchema: trimmedShowInputSchema.required(),
  getDraftLabel: (values) => values.venueName,
  findValues: (database, id) => {
    const show = findShow(database, id);
    return show && !show.deletedAt ? showInputSchema.parse(show) : null;
  },
  createRecord: (database, values) => createShow(database, completeVenue(database, values)),
  updateRecord: (database, id, values) => {
    const isRenamed = values.venueName !== findShow(database, id)?.venueName;
    updateShow(database, id, isRenamed ? completeVenue(database, values) : values);
  },
};
