import { MAX_JOKE_TITLE_LENGTH, MAX_TOPIC_COUNT, type Joke, type JokeInput } from '@setlight/schema';
import uniqBy from 'lodash/uniqBy';

import { indexById, isLive } from '@/lib/backup/snapshot-records';
import { getTopicKey } from '@/lib/jokes/topics';

import { mergeFields, mergeLists } from './merge-fields';
import { mergeOrder } from './merge-order';
import { mergeRecords } from './merge-records';
import { DERIVED_FIELDS } from './nested-records';
import { mapVersions, type Sides, type Versions } from './versions';

const COPY_TITLE_SUFFIX = ' (other version)';
const UUID_LAST_GROUP_LENGTH = 12;

/** A new joke that holds the text that lost a conflict. */
export interface ConflictCopy {
  joke: Joke;
  originalTitle: string;
}

export function mergeJokeContent<T extends JokeInput>(versions: Versions<T>): T {
  const topicLists = mapVersions(versions, (joke) => joke.topics);
  const topics = mergeLists(topicLists, (topic) => topic);
  return { ...mergeFields(versions), topics: uniqBy(topics, getTopicKey).slice(0, MAX_TOPIC_COUNT) };
}

export function mergeJokes(sides: Sides<Joke[]>): Joke[] {
  return mergeOrder(
    sides,
    mergeRecords(sides, { derivedFields: DERIVED_FIELDS.jokes, mergeContent: mergeJokeContent }),
  );
}

/** Whether `joke` has notes that were written since `base` and that `mergedJoke` does not contain. */
export function hasUnmergedNotes(joke: JokeInput, base: JokeInput | undefined, mergedJoke: JokeInput): boolean {
  return joke.notes !== base?.notes && !mergedJoke.notes.includes(joke.notes);
}

/** Returns the text of `joke` that the merge would lose: its notes or, if it has none, its title. */
function findUnmergedText(joke: Joke, base: Joke | undefined, mergedJoke: Joke): string | null {
  if (joke.notes !== '') return hasUnmergedNotes(joke, base, mergedJoke) ? joke.notes : null;
  return joke.title !== base?.title && !mergedJoke.title.includes(joke.title) ? joke.title : null;
}

export function getCopyTitle(title: string): string {
  const characters = Array.from(title).slice(0, MAX_JOKE_TITLE_LENGTH - COPY_TITLE_SUFFIX.length);
  return characters.join('') + COPY_TITLE_SUFFIX;
}

/** Depends only on the copied version, so that two devices that resolve the same conflict create one joke. */
function deriveCopyId({ id, updatedAt }: Joke): string {
  const lastGroup = Math.abs(Date.parse(updatedAt)).toString(16).padStart(UUID_LAST_GROUP_LENGTH, '0');
  return id.slice(0, -UUID_LAST_GROUP_LENGTH) + lastGroup;
}

/** Rule 3 for a joke's text. Each copy shares its original's `sortIndex` and `deletedAt`. */
export function createConflictCopies(
  sides: Sides<Joke[]>,
  mergedJokes: Joke[],
  createUuid: () => string,
): ConflictCopy[] {
  const baseJokesById = indexById(sides.base);
  const mergedJokesById = indexById(mergedJokes);
  const liveNotes = new Set(mergedJokes.filter(isLive).map((joke) => joke.notes));
  const usedIds = new Set([...baseJokesById.keys(), ...mergedJokesById.keys()]);
  const copies: ConflictCopy[] = [];

  for (const version of [...sides.local, ...sides.remote]) {
    const original = mergedJokesById.get(version.id);
    if (!original) continue;
    const notes = findUnmergedText(version, baseJokesById.get(version.id), original);
    if (notes === null || liveNotes.has(notes)) continue;

    const derivedId = deriveCopyId(version);
    const id = usedIds.has(derivedId) ? createUuid() : derivedId;
    const { title, sortIndex, deletedAt } = original;
    usedIds.add(id);
    const joke = { ...version, id, title: getCopyTitle(title), notes, sortIndex, deletedAt };
    copies.push({ joke, originalTitle: title });
  }
  return copies;
}
