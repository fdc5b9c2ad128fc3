import { expect } from '@playwright/test';

/** Everything that the app has persisted, as one string. */
export const readStorage = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

/** Cache writes are throttled, so a test waits for `expectedText` to be persisted before it restarts the app. */
export const waitForStorage = (page, expectedText) => expect.poll(() => readStorage(page)).toContain(expectedText);
