import type { Page } from '@playwright/test';

/** Everything that the app has put in this browser's storage, as one text. */
export const storedText = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
