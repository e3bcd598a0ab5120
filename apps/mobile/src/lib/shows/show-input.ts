import { showInputSchema, type ShowInput } from '@setlight/schema';
import dayjs from 'dayjs';
import * as z from 'zod';

const { venueName, city, state } = showInputSchema.shape;

/** Trims before it validates, so that a venue name of only spaces counts as missing. */
export const trimmedShowInputSchema = showInputSchema.extend({
  venueName: z.string().trim().pipe(venueName),
  city: z.string().trim().pipe(city),
  state: z.string().trim().pipe(state),
});

/** The input of a new show, dated at the current minute. It has the venue and set list of `sourceShow`, if any. */
export function buildNewShowInput(sourceShow: ShowInput | null): ShowInput {
  return {
    performedAt: dayjs().startOf('minute').toISOString(),
    venueName: sourceShow?.venueName ?? '',
    city: sourceShow?.city ?? '',
    state: sourceShow?.state ?? '',
    setListId: sourceShow?.setListId ?? null,
    notes: '',
  };
}
