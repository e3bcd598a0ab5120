import { useState } from 'react';

export interface JokeSelection {
  /** The selected jokes that are listed. One that a filter hides is left out, so no action changes it unseen. */
  jokeIds: string[];
  isAllSelected: boolean;
  isSelected: (jokeId: string) => boolean;
  selectOnly: (jokeIds: string[]) => void;
  toggleJoke: (jokeId: string) => void;
  toggleAll: () => void;
}

export function useJokeSelection(listedJokes: readonly { id: string }[] = []): JokeSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const listedIds = listedJokes.map((joke) => joke.id);
  const jokeIds = listedIds.filter((id) => selectedIds.has(id));
  const isAllSelected = jokeIds.length > 0 && jokeIds.length === listedIds.length;

  function selectOnly(ids: string[]): void {
    setSelectedIds(new Set(ids));
  }

  function toggleJoke(jokeId: string): void {
    setSelectedIds((currentIds) => {
      const newIds = new Set(currentIds);
      if (newIds.has(jokeId)) newIds.delete(jokeId);
      else newIds.add(jokeId);
      return newIds;
    });
  }

  return {
    jokeIds,
    isAllSelected,
    isSelected: (jokeId) => selectedIds.has(jokeId),
    selectOnly,
    toggleJoke,
    toggleAll: () => selectOnly(isAllSelected ? [] : listedIds),
  };
}
