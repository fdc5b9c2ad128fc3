import { addEmployee } from '../support/people';
import { tourDemo } from '../tour/demo';
import { pressIfVisible, phoneFaults, settled } from '../tour/inspect';
import { button, expect, test } from './support/fixtures';
import { expectAccessible, fill } from './support/office-forms';

test.describe.configure({ timeout: 900_000 });

test('no screen of the app has a serious axe finding, a small target or raw text', async ({ shop, phone }) => {
  const { people, screens } = await tourDemo(shop);
  for (const [who, person] of Object.entries(people)) {
    const page = await phone(person, '/', { viewport: { width: 320, height: 640 } });
    for (const { name, path, controls } of screens.filter((screen) => screen.who === who)) {
      await page.goto(path);
      await settled(page);
      for (const control of controls) await pressIfVisible(page, control);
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

test('an office notification has no serious axe finding', async ({ shop, office }) => {
  const page = await office(await addEmployee(shop, 'manager'), '/categories');
  await button(page, 'Новая категория').click();
  await fill(page, { Название: 'Одежда' });
  await button(page, 'Сохранить').click();

  // Hovering cancels the notification's auto-close timeout.
  await page.getByRole('alert').hover();

  await expectAccessible(page, { includeNotifications: true });
  await expect(page.getByRole('alert')).toHaveText('Сохранено');
});
