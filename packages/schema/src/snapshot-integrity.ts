import type { Joke, PerformedJoke, SetList, SetListItem, Show } from './records';

interface RecordCollections {
  jokes: Joke[];
  setLists: SetList[];
  items: SetListItem[];
  shows: Show[];
  performedJokes: PerformedJoke[];
}

function findDuplicateError<T>(label: string, records: T[], getKey: (record: T) => string): string | undefined {
  const keys = new Set<string>();
  for (const record of records) {
    const key = getKey(record);
    if (keys.has(key)) return `${label} ${key} is repeated`;
    keys.add(key);
  }
  return undefined;
}

function findReferenceError(label: string, referencedIds: string[], parents: { id: string }[]): string | undefined {
  const parentIds = new Set(parents.map(getId));
  const missingId = referencedIds.find((id) => !parentIds.has(id));
  return missingId && `${label} ${missingId} refers to a missing record`;
}

function getId(record: { id: string }): string {
  return record.id;
}

/** Returns a description of the first repeated key or dangling reference, if there is one. */
export function findIntegrityError(collections: RecordCollections): string | undefined {
  const { jokes, setLists, items, shows, performedJokes } = collections;
  const itemSetListIds = items.map((item) => item.setListId);
  const itemJokeIds = items.map((item) => item.jokeId);
  const performedShowIds = performedJokes.map((performedJoke) => performedJoke.showId);

  return (
    findDuplicateError('jokes.id', jokes, getId) ??
    findDuplicateError('setLists.id', setLists, getId) ??
    findDuplicateError('items.id', items, getId) ??
    findDuplicateError('shows.id', shows, getId) ??
    findDuplicateError('performedJokes.id', performedJokes, getId) ??
    findDuplicateError('items (setListId, jokeId)', items, (item) => `(${item.setListId}, ${item.jokeId})`) ??
    findDuplicateError('performedJokes (showId, jokeId)', performedJokes, (row) => `(${row.showId}, ${row.jokeId})`) ??
    findReferenceError('items.setListId', itemSetListIds, setLists) ??
    findReferenceError('items.jokeId', itemJokeIds, jokes) ??
    findReferenceError('performedJokes.showId', performedShowIds, shows)
  );
}
