import type { MergeSummary } from '@/lib/merge/merge-summary';
import { formatCount, formatInteger, truncateText } from '@/lib/text';

const MAX_NAMED_JOKE_COUNT = 3;
const MAX_TITLE_LENGTH = 40;

function joinPhrases(phrases: string[]): string {
  return phrases.length < 2 ? phrases.join('') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

function describeChanges({ jokeCount, setListCount, showCount, deletionCount }: MergeSummary): string {
  const countsByNoun = { bit: jokeCount, 'set list': setListCount, show: showCount, deletion: deletionCount };
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return phrases.length === 0 ? '' : `From your other device: ${joinPhrases(phrases)}.`;
}

function describeConflicts({ conflictCopies }: MergeSummary): string {
  if (conflictCopies.length === 0) return '';

  const phrases = conflictCopies
    .slice(0, MAX_NAMED_JOKE_COUNT)
    .map((copy) => `“${truncateText(copy.originalTitle, MAX_TITLE_LENGTH)}”`);
  const unnamedCount = conflictCopies.length - phrases.length;
  if (unnamedCount > 0) phrases.push(`${formatInteger(unnamedCount)} more, marked “other version”`);
  return `Kept both versions of ${joinPhrases(phrases)}.`;
}

/** Returns an empty string if the merge changed no record's content. */
export function describeMerge(summary: MergeSummary): string {
  return `${describeChanges(summary)} ${describeConflicts(summary)}`.trim();
}
