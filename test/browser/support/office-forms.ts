import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { button } from './pages';

export const field = (page, label) => page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
export const row = (page, text) => page.getByRole('row').filter({ hasText: text });

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function choose(page, label, option) {
  await field(page, label).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

/** Sends the open form, and waits for it to close. */
export async function save(page, action = 'Сохранить') {
  await button(page, action).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Notifications are skipped unless `includeNotifications` is set, because one may close while axe is reading it. */
export async function expectAccessible(page, { includeNotifications = false } = {}) {
  // axe reports low contrast for text in the middle of an opacity transition.
  await page.addStyleTag({ content: '* { transition: none !important }' });
  const axe = new AxeBuilder({ page });
  if (!includeNotifications) axe.exclude('.mantine-Notifications-root');
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
}
