import { test as baseTest, expect, type ConsoleMessage, type Page } from '@playwright/test';

export { expect };

/** React logs each error that a boundary catches. The browser's own messages, such as a 404, have no arguments. */
function isUnexpectedError(message: ConsoleMessage) {
  return message.type() === 'error' && message.args().length > 0 && !message.text().includes('Simulated');
}

/** Returns an array to which each error that the app throws or logs is added. */
export function collectErrorMessages(page: Page) {
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (isUnexpectedError(message)) errorMessages.push(message.text());
  });
  return errorMessages;
}

/** Each test gets a new device with no data, and fails if the app throws or logs an error. */
export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,
  page: async ({ page }, runTest) => {
    const errorMessages = collectErrorMessages(page);
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});
