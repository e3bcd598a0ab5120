import { jokeStatusSchema } from '@setlight/schema';

export const JOKE_STATUS_LABELS = { solid: 'Solid', working: 'Working' } as const;
export const JOKE_STATUS_COLORS = { solid: 'success', working: 'warning' } as const;

export const JOKE_STATUS_OPTIONS = jokeStatusSchema.options.map((value) => ({
  value,
  label: JOKE_STATUS_LABELS[value],
}));
