import { tourDemo } from '../tour/demo';
import { pressIfVisible, phoneFaults, settled } from '../tour/inspect';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/office-forms';

test.describe.configure({ timeout: 900_000 });

test('no screen of the app has a serious axe finding, a small target or raw text', async ({ shop, phone }) => {
  const { people, screens } = await tourDemo(shop);
  for (const [who, person] of Object.entries(people)) {
    const page = await phone(person, '/', { viewport: { width: 320, height: 640 } });
    for (const { name, path, press } of screens.filter((screen) => screen.who === who)) {
      await page.goto(path);
      await settled(page);
      if (press) await pressIfVisible(page, press);
      expect.soft(await phoneFaults(page), name).toEqual([]);
      await expect.soft(expectAccessible(page), name).resolves.toBeUndefined();
    }
  }
});

test('no page of the office has a serious axe finding', async ({ shop, office }) => {
  const page = await office(await (await tourDemo(shop)).employee('admin'));
  await settled(page);
  const sections = await page.getByRole('navigation').getByRole('link').all();
  expect(sections.length).toBeGreaterThan(20);
  for (const section of sections) {
    await section.click();
    await settled(page);
    await expect.soft(expectAccessible(page), page.url()).resolves.toBeUndefined();
  }
});
