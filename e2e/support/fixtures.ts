import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Each test gets a new device with no data, and fails if the app throws an uncaught error. */
export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,
  page: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
