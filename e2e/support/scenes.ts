import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectAccessibleControls } from './accessibility';
import { test } from './fixtures';
import { SAFE_AREA_INSETS, VIEWPORTS, type ViewportName } from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;
const REPAINT_DELAY_MS = 100;

interface Scene {
  /** For example `/set-lists?sample=typical`. */
  url: string;
  /** Defaults to all. `arrange` runs once, in the first. */
  viewportNames?: ViewportName[];
  arrange?: (page: Page) => Promise<unknown>;
}

const ALL_VIEWPORT_NAMES: ViewportName[] = ['phone', 'smallPhone', 'phoneLandscape', 'tablet', 'tabletLandscape'];

/** In each viewport, checks the controls and writes `screenshots/<name>/<width>x<height>-<scheme>.png`. */
export function defineScene(name: string, { url, viewportNames = ALL_VIEWPORT_NAMES, arrange }: Scene) {
  test(name, async ({ page }) => {
    await page.goto(url);
    await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
    const session = await page.context().newCDPSession(page);

    for (const [index, viewportName] of viewportNames.entries()) {
      const { width, height } = VIEWPORTS[viewportName];
      await page.setViewportSize({ width, height });
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[viewportName] });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (index === 0 && arrange) {
        await arrange(page);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
      await expectAccessibleControls(page);

      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_DELAY_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${width}x${height}-${colorScheme}.png`) });
      }
    }
  });
}
