import { jokeInputSchema, showInputSchema } from '@setlight/schema';

import { hasConflict } from '@/lib/merge/merge-fields';
import { getCopyTitle, hasUnmergedNotes, mergeJokeContent } from '@/lib/merge/merge-jokes';
import { mergeShowFields } from '@/lib/merge/merge-shows';
import { mapVersions, type Versions } from '@/lib/merge/versions';

import type { Draft } from './draft-repository';

/** What Save did with text that changed in the record while the draft changed it too. */
export type DraftConflict =
  | { resolution: 'copied'; copyTitle: string }
  | { resolution: 'appended' }
  | { resolution: 'replaced'; replacedText: string };

interface DraftMerge {
  values: Draft['values'];
  /** The values of a new record that keeps the other version. */
  copyValues?: Draft['values'];
  conflict?: DraftConflict;
}

function findReplacedText<T>(versions: Versions<T>, fieldNames: (keyof T)[]): DraftConflict | undefined {
  const replacedTexts = fieldNames.filter((name) => hasConflict(versions, name)).map((name) => versions.other[name]);
  const replacedText = replacedTexts.filter((text) => text !== '').join(', ');
  return replacedText === '' ? undefined : { resolution: 'replaced', replacedText };
}

function mergeJokeDraft(formVersions: Versions<Draft['values']>): DraftMerge {
  const versions = mapVersions(formVersions, (values) => jokeInputSchema.parse(values));
  const values = mergeJokeContent(versions);
  if (!hasUnmergedNotes(versions.other, versions.base, values)) {
    return { values, conflict: findReplacedText(versions, ['title']) };
  }

  const copyTitle = getCopyTitle(versions.other.title);
  return { values, copyValues: { ...versions.other, title: copyTitle }, conflict: { resolution: 'copied', copyTitle } };
}

function mergeShowDraft(formVersions: Versions<Draft['values']>): DraftMerge {
  const versions = mapVersions(formVersions, (values) => showInputSchema.parse(values));
  const values = mergeShowFields(versions);
  const conflict = findReplacedText(versions, ['venueName', 'city', 'state']);
  const hasAppendedLines = hasConflict(versions, 'notes') && values.notes !== versions.preferred.notes;
  return { values, conflict: conflict ?? (hasAppendedLines ? { resolution: 'appended' } : undefined) };
}

/** Merges by the rules of `mergeSnapshots`, with the draft as `preferred` and the stored record as `other`. */
export function mergeDraft(recordType: Draft['recordType'], versions: Versions<Draft['values']>): DraftMerge {
  return recordType === 'joke' ? mergeJokeDraft(versions) : mergeShowDraft(versions);
}
