import { showInputSchema, type ShowInput } from '@setlight/schema';

import type { RecordAdapter } from '@/data/drafts/edit-session';
import { trimmedShowInputSchema } from '@/lib/show-input';

import { findShow } from './show-queries';
import { createShow, updateShow } from './show-repository';

export const showAdapter: RecordAdapter<ShowInput> = {
  recordType: 'show',
  formSchema: trimmedShowInputSchema.required(),
  getDraftLabel: (values) => values.venueName,
  findValues: (database, id) => {
    const show = findShow(database, id);
    return show && !show.deletedAt ? showInputSchema.parse(show) : null;
  },
  createRecord: createShow,
  updateRecord: updateShow,
};
