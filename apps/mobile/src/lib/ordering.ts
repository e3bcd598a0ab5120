/**
 * Moves the record `id` to the index that the record `targetId` has now.
 * Identifiers, unlike indexes, mean the same in a filtered list and in the whole list.
 */
export interface MoveRequest {
  id: string;
  targetId: string;
}

export function moveItem<T extends { id: string }>(items: readonly T[], { id, targetId }: MoveRequest): T[] {
  const fromIndex = items.findIndex((item) => item.id === id);
  const toIndex = items.findIndex((item) => item.id === targetId);
  if (fromIndex < 0 || toIndex < 0) throw new RangeError(`id ${id} or targetId ${targetId} is not in items`);

  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}
