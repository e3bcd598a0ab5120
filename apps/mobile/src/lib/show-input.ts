import { showInputSchema } from '@setlight/schema';
import * as z from 'zod';

const { venueName, city, state } = showInputSchema.shape;

/** Trims before it validates, so that a venue name of only spaces counts as missing. */
export const trimmedShowInputSchema = showInputSchema.extend({
  venueName: z.string().trim().pipe(venueName),
  city: z.string().trim().pipe(city),
  state: z.string().trim().pipe(state),
});
