import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { lastCode } from '../../support/people';
import { button } from './pages';

// Left alone, the decoder would download its own code.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')),
  },
});

/** What a scanner pointed at the screen reads. */
export async function scan(page) {
  return (await readBarcodes(await page.screenshot(), { formats: ['EAN-13'] })).map(({ text }) => text);
}

export const sheet = (page, name) => page.getByRole('dialog', { name });
export const link = (page, name) => page.getByRole('link', { name });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Goes from the sign-in button to just after the code. */
export async function signIn(shop, page, phone) {
  await button(page, 'Войти по телефону').click();
  await field(page, 'Телефон').fill(phone);
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из СМС')).toBeVisible();
  await field(page, 'Код из СМС').fill(lastCode(shop, phone));
}

export async function fillAddress(page) {
  await field(page, 'Город').fill('Казань');
  await field(page, 'Улица').fill('ул. Пушкина');
  await field(page, 'Дом').fill('7');
}

export async function confirmOrder(page, total) {
  await button(page, `Заказать за ${total}`).click();
  await button(page, 'Отлично').click();
}

export async function applyCode(page, title, code) {
  await button(page, new RegExp(`^${title}`)).click();
  await field(page, 'Введите код').fill(code);
  await button(page, 'Применить').click();
}

export async function expectBonuses(page, balance, pending) {
  await page.goto('/card', { waitUntil: 'commit' });
  // The cached card is rendered first, and the assertions must be on the server's values.
  await page.waitForResponse((response) => response.url().endsWith('/api/card') && response.ok());
  await expect(page.getByLabel(`Можно потратить: ${balance}`, { exact: true })).toBeVisible();
  await expect(page.getByLabel(`Ожидают: ${pending}`, { exact: true })).toBeVisible();
}

export async function dragSliderToEnd(page) {
  const slider = page.getByRole('slider');
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 15, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Waits for the icon font first: a phone bundles it, but the web build downloads it and throws if that fails. */
export async function enableAirplaneMode(page) {
  await page.waitForFunction(() => [...document.fonts].some((font) => font.status === 'loaded'));
  await page.context().setOffline(true);
}
