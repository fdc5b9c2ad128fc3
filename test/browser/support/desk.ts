import { expect } from '@playwright/test';
import { expectAccessible } from './office-forms';

export const TABLET = { viewport: { width: 820, height: 1180 }, reducedMotion: 'reduce' };

/** The card that shows one large figure under this label. */
export const tallyOf = (page, name) => page.getByRole('group', { name });

/** Neither the page nor a table scrolls sideways, and axe finds nothing serious. */
export async function expectUsable(page) {
  const tooWide = await page
    .locator('html, :has(> table)')
    .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
  expect(tooWide).toBe(0);
  await expectAccessible(page);
}

/** The next such request reaches the server, but its answer doesn't come back. */
export function loseNextAnswer(page, url) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
