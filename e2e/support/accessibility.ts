import type { Page } from '@playwright/test';

import { expect } from './fixtures';

const MIN_TOUCH_TARGET = 44;
// react-native-web gives every Pressable a tabindex, with or without a role.
const CONTROL_SELECTOR =
  '#root :is([tabindex="0"], button, a, input, select, textarea):not([aria-hidden=true], [aria-hidden=true] *)';

/** Runs in the page, so it can use nothing from this module's scope. */
function measureControls(elements: HTMLElement[]) {
  return elements.map((element) => ({
    name: element.ariaLabel || element.innerText.trim(),
    hasRole: Boolean(element.role) || element.tagName !== 'DIV',
    width: element.offsetWidth,
    height: element.offsetHeight,
  }));
}

/** Asserts that each visible control has a role, an accessible name and a large enough touch target. */
export async function expectAccessibleControls(page: Page) {
  const controls = await page.locator(CONTROL_SELECTOR).filter({ visible: true }).evaluateAll(measureControls);
  const failingControls = controls.filter(
    ({ name, hasRole, width, height }) => !name || !hasRole || Math.min(width, height) < MIN_TOUCH_TARGET,
  );
  const message = `Controls without a role, a name or ${MIN_TOUCH_TARGET} points at width ${page.viewportSize()?.width}`;
  expect.soft(failingControls, message).toEqual([]);
}
