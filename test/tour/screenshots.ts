// npm run screenshots -- [LOOK…] [SCREEN…] writes screenshots/LOOK/SCREEN.png.
import { chromium } from '@playwright/test';
import { hostApp } from '../browser/support/app-host';
import { launchOptions } from '../browser/support/chromium';
import { openApp } from '../browser/support/pages';
import { addShopper } from '../support/people';
import { openShop } from '../support/shop';
import { tourDemo } from './demo';
import { pressIfVisible, settled } from './inspect';
import { captureOffice, OFFICE_LOOKS } from './office-screenshots';
import { interceptRequests, leaveRequestPending, respondWithLongNames, respondWithRateLimit } from './route-handlers';

const SMALL = { width: 320, height: 640 };
const DATA = /\/api\/(?!media|uploads)/;

// A browser has no text size setting that NativeWind follows, so the type scale is raised by 40% here.
const LARGE_TEXT = Object.entries({ xs: 12, sm: 14, base: 16, lg: 18, xl: 20, '2xl': 24 })
  .map(
    ([name, size]) =>
      `.text-${name}:not([role=tablist] *, [aria-hidden] *) { font-size: ${size * 1.4}px; line-height: 1.3 }`,
  )
  .concat(`input, textarea { font-size: ${16 * 1.4}px !important }`)
  .join('\n');

const LOOKS = {
  390: {},
  320: { viewport: SMALL },
  'large-text': { after: (page) => page.addStyleTag({ content: LARGE_TEXT }) },
  'long-names': { viewport: SMALL, handleRoute: respondWithLongNames },
  loading: { handleRoute: leaveRequestPending, wait: (page) => page.waitForTimeout(1000) },
  empty: { newcomer: true },
  error: { handleRoute: respondWithRateLimit },
  offline: {
    async after(page, network) {
      // The app writes its query cache to storage at most once per second.
      await page.waitForTimeout(1200);
      network.cut();
      await page.reload();
    },
  },
};

const asked = process.argv.slice(2);
const among = (names) =>
  names.some((name) => asked.includes(name)) ? names.filter((name) => asked.includes(name)) : names;

const shop = await openShop();
const network = await hostApp(shop.url);
const browser = await chromium.launch(launchOptions);

async function shootApp(look, { people, screens }) {
  const { viewport = { width: 390, height: 844 }, handleRoute, after, wait = settled, newcomer } = LOOKS[look];
  const wanted = among(screens.map(({ name }) => name));
  for (const [who, person] of Object.entries(people)) {
    const page = await openApp(
      browser,
      network.url,
      person && newcomer ? await addShopper(shop, { address: null }) : person,
      'about:blank',
      { viewport },
    );
    await interceptRequests(page, DATA, handleRoute);
    for (const { name, path, controls } of screens.filter(
      (screen) => screen.who === who && wanted.includes(screen.name),
    )) {
      await page.goto(path);
      await wait(page);
      if (after) await after(page, network).then(() => wait(page));
      for (const control of controls) await pressIfVisible(page, control);
      await page.screenshot({ path: `screenshots/${look}/${name}.png` });
      network.restore();
    }
    await page.context().close();
  }
}

try {
  const demo = await tourDemo(shop);
  for (const look of among(Object.keys({ ...LOOKS, ...OFFICE_LOOKS }))) {
    await (look in OFFICE_LOOKS ? captureOffice(browser, shop, demo, look) : shootApp(look, demo));
    console.log(`screenshots/${look}`);
  }
} finally {
  await browser.close();
  network.close();
  await shop.close();
}
