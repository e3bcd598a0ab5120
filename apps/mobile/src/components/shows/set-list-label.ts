import type { SetListLink } from '@/data/shows/show-queries';

export const DELETED_SET_LIST_LABEL = '(deleted set list)';

/** Returns null if the show has no set list. */
export function getSetListLabel({ setListId, setListName }: SetListLink): string | null {
  if (setListId === null) return null;
  return setListName ?? DELETED_SET_LIST_LABEL;
}
