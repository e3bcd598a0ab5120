import { topicSchema } from '@setlight/schema';
import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import * as z from 'zod';

import { normalizeSearchText } from '@/lib/search-text';

const MAX_SUGGESTION_COUNT = 12;

export const topicFormSchema = z.object({
  name: z
    .string()
    .transform((text) => text.replace(/\s+/g, ' ').trim())
    .pipe(topicSchema),
});

/** Two names are one topic if their keys are equal. */
export function getTopicKey(name: string): string {
  return name.toLowerCase();
}

/** Appends `name`, unless `topics` has it in any letter case. */
export function appendTopic(topics: readonly string[], name: string): string[] {
  return unionBy(topics, [name], getTopicKey);
}

/** Returns the first of `topicsInUse` that contain `enteredText` and are not among `excludedTopics`. */
export function suggestTopics(
  topicsInUse: readonly string[],
  enteredText: string,
  excludedTopics: readonly string[] = [],
): string[] {
  const searchText = normalizeSearchText(enteredText).trim();
  return differenceBy(topicsInUse, excludedTopics, getTopicKey)
    .filter((name) => normalizeSearchText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
