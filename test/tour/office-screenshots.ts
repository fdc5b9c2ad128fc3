import { openOffice } from '../browser/support/pages';
import { addEmployee } from '../support/people';
import { openShop } from '../support/shop';
import { settled } from './inspect';
import {
  abortRequest,
  interceptRequests,
  leaveRequestPending,
  respondWithLongNames,
  respondWithRateLimit,
} from './route-handlers';

const TABLET_VIEWPORT = { width: 820, height: 1180 };
/** Every staff route except /staff/me, without which the office shows no menu. */
const STAFF_DATA_URL = /\/staff\/(?!me$)/;

/** Has the effect of Chrome's "Large" font size setting, apart from media queries. */
async function enlargeText(page) {
  await page.addStyleTag({ content: 'html { font-size: 20px }' });
  await settled(page);
}

export const OFFICE_LOOKS = {
  office: { includesDetails: true },
  'office-tablet': { includesDetails: true, viewport: TABLET_VIEWPORT },
  'office-large-text': { includesDetails: true, waitForPage: enlargeText },
  'office-long-names': { includesDetails: true, handleRoute: respondWithLongNames },
  'office-loading': { handleRoute: leaveRequestPending, waitForPage: (page) => page.waitForTimeout(700) },
  'office-empty': { usesEmptyDatabase: true },
  'office-error': { handleRoute: respondWithRateLimit },
  'office-offline': { handleRoute: abortRequest },
};

/** Writes screenshots/`look`/NAME.png for every section, and with `includesDetails` for its open record too. */
export async function captureOffice(browser, demoShop, demo, look) {
  const { includesDetails, usesEmptyDatabase, viewport, handleRoute, waitForPage = settled } = OFFICE_LOOKS[look];
  const shop = usesEmptyDatabase ? await openShop() : demoShop;

  async function openPage(employee, path) {
    const page = await openOffice(browser, shop.url, employee, path, viewport && { viewport });
    await interceptRequests(page, STAFF_DATA_URL, handleRoute);
    await page.reload();
    await waitForPage(page);
    return page;
  }

  async function capturePage(page, name) {
    await waitForPage(page);
    await page.screenshot({ path: `screenshots/${look}/${name}.png` });
  }

  async function captureSections() {
    const page = await openPage(usesEmptyDatabase ? await addEmployee(shop, 'admin') : await demo.employee('admin'));
    const sectionPaths = await page.locator('nav a').evaluateAll((links) => links.map((link) => link.pathname));
    for (const sectionPath of sectionPaths) {
      const name = sectionPath.split('/').at(-1);
      await page.goto(sectionPath);
      await capturePage(page, name);
      const firstRecord = page.locator('tbody td:first-child button').first();
      if (!includesDetails || !(await firstRecord.isVisible())) continue;
      await firstRecord.click();
      await capturePage(page, `${name}-open`);
    }
  }

  async function captureRolePages() {
    await capturePage(await openPage(null), 'sign-in');

    const tillPage = await openPage(await demo.employee('store'), '/till');
    await tillPage.getByLabel('Карта покупателя').fill((await demo.people.mother.api.getCard()).number);
    await tillPage.keyboard.press('Enter');
    await capturePage(tillPage, 'till-sale');

    for (const role of ['support', 'doctor']) {
      const chatPage = await openPage(await demo.employee(role), '/chats');
      await chatPage.getByRole('main').getByRole('link').first().click();
      await capturePage(chatPage, `chats-${role}`);
    }
  }

  try {
    await captureSections();
    if (includesDetails) await captureRolePages();
  } finally {
    for (const context of browser.contexts()) await context.close();
    if (usesEmptyDatabase) await shop.close();
  }
}
