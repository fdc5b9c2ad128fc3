import { test as base, expect } from '@playwright/test';
import { openShop } from '../../support/shop';
import { hostApp } from './app-host';
import { openApp, openOffice } from './pages';

/** Hands a test a way to open pages, and fails it if any of them throws. */
async function withPages(provide, openPage) {
  const pages = [];
  const crashes = [];
  await provide(async (...args) => {
    const page = await openPage(...args);
    page.on('pageerror', (error) => crashes.push(error.stack));
    pages.push(page);
    return page;
  });
  for (const page of pages) await page.context().close();
  expect(crashes).toEqual([]);
}

/** Each test has its own server and database. */
export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  shop: async ({}, provide) => {
    const shop = await openShop();
    await provide(shop);
    await shop.close();
  },
  /** The link between phones and the server: `cut()` and `restore()`. */
  network: async ({ shop }, provide) => {
    const host = await hostApp(shop.url);
    await provide(host);
    host.close();
  },
  /** `await phone(shopper or null, path)` */
  phone: ({ browser, network }, provide) => withPages(provide, (...args) => openApp(browser, network.url, ...args)),
  /** `await office(employee or null, path)` */
  office: ({ browser, shop }, provide) => withPages(provide, (...args) => openOffice(browser, shop.url, ...args)),
});

export { expect };
export { button, seen } from './pages';
