import type { PerformedJoke, ShowInput } from '@setlight/schema';
import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';

import { hasConflict, mergeFields, mergeLists } from './merge-fields';
import { isEdited, mergeRecords } from './merge-records';
import { DERIVED_FIELDS, type NestedShow } from './nested-records';
import { mapVersions, type Sides, type Versions } from './versions';

const LINE_BREAK_PATTERN = /\r?\n/;

function appendMissingLines(notes: string, otherNotes: string): string {
  const missingLines = difference(otherNotes.split(LINE_BREAK_PATTERN), notes.split(LINE_BREAK_PATTERN));
  return [notes, ...missingLines].filter((text) => text !== '').join('\n');
}

/** Rules 2 and 3 for a show's own fields. */
export function mergeShowFields<T extends ShowInput>(versions: Versions<T>): T {
  const show = mergeFields(versions);
  if (!hasConflict(versions, 'notes')) return show;
  return { ...show, notes: appendMissingLines(show.notes, versions.other.notes) };
}

function mergePerformedJokes(lists: Versions<PerformedJoke[]>): PerformedJoke[] {
  const jokesById = mapVersions(lists, (list) => keyBy(list, 'jokeId'));
  const keptJokes = mergeLists(
    lists,
    (joke) => joke.jokeId,
    // Rule 4: a new rating or start time wins over the joke's removal from the show.
    (joke) => isEdited(joke, jokesById.base?.[joke.jokeId], DERIVED_FIELDS.shows),
  );

  return keptJokes.map((joke) => {
    const { base, preferred, other } = mapVersions(jokesById, (jokes) => jokes[joke.jokeId]);
    if (!preferred || !other) return joke;
    // A joke that both sides added started with no rating and no start time on each.
    return mergeFields({ base: base ?? { ...other, rating: null, startSec: null }, preferred, other });
  });
}

function mergeShowContent(versions: Versions<NestedShow>): NestedShow {
  const jokeLists = mapVersions(versions, (show) => show.performedJokes);
  return { ...mergeShowFields(versions), performedJokes: mergePerformedJokes(jokeLists) };
}

export function mergeShows(sides: Sides<NestedShow[]>, recordedShowIds: readonly string[]): NestedShow[] {
  return mergeRecords(sides, {
    derivedFields: DERIVED_FIELDS.shows,
    mergeContent: mergeShowContent,
    retainedIds: new Set(recordedShowIds),
  });
}
