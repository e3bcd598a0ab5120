export const JOKE_SORT_ORDERS = ['manual', 'updatedAt', 'title', 'duration', 'lastPerformedAt'] as const;

export type JokeSortOrder = (typeof JOKE_SORT_ORDERS)[number];
