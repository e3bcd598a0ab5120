import type { Page } from '@playwright/test';

import { getControl } from './controls';
import { dragByTouch, getCenter } from './touch';

/** Drags the handle of the row `label` to the handle of the row `targetLabel`. */
export async function dragRow(page: Page, label: string, targetLabel: string) {
  const handle = getControl(page, `Reorder ${label}`);
  // A trial action waits until the row has stopped moving.
  await handle.hover({ trial: true });
  await dragByTouch(page, await getCenter(handle), await getCenter(getControl(page, `Reorder ${targetLabel}`)));
}
