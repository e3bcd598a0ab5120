import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';

import { listLiveRecordsInOrder, type SortedRecord } from '@/lib/backup/snapshot-records';

import { mapSides, type Sides } from './versions';

function mergeIdOrders({ base, local, remote }: Sides<string[]>): string[] {
  const isLocalOrderUsed = isEqual(remote, base) || !isEqual(intersection(local, base), intersection(base, local));
  return isLocalOrderUsed ? [...difference(remote, local), ...local] : [...difference(local, remote), ...remote];
}

/** Rule 5: sets the `sortIndex` of each live record in `mergedRecords`. */
export function mergeOrder<T extends SortedRecord>(sides: Sides<T[]>, mergedRecords: T[]): T[] {
  const ids = mergeIdOrders(mapSides(sides, (records) => listLiveRecordsInOrder(records).map(({ id }) => id)));
  const sortIndexesById = new Map(ids.map((id, sortIndex) => [id, sortIndex]));
  return mergedRecords.map((record) => {
    const sortIndex = sortIndexesById.get(record.id);
    return sortIndex === undefined || record.deletedAt !== null ? record : { ...record, sortIndex };
  });
}
