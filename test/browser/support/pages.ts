const stored = (state) => ({ state, version: 0 });

async function open(browser, origin, path, storage, options) {
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  const context = await browser.newContext({
    baseURL: origin,
    locale: 'ru-RU',
    timezoneId: 'Europe/Moscow',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** The app on a phone of its own, past the welcome, and signed in if a shopper is given. */
export function openApp(browser, origin, shopper, path = '/', options = {}) {
  const session = shopper && { tokens: shopper.tokens, session: stored({ profileId: shopper.id }) };
  return open(
    browser,
    origin,
    path,
    { milestones: stored({ welcomed: true }), ...session },
    { viewport: { width: 390, height: 844 }, ...options },
  );
}

/** The office in a browser of its own, signed in if an employee is given. */
export function openOffice(browser, origin, employee, path = '', options = {}) {
  return open(
    browser,
    origin,
    `/office${path}`,
    { 'office.tokens': employee?.tokens ?? null },
    { viewport: { width: 1366, height: 860 }, ...options },
  );
}

/** Text that can be seen now. Screens beneath the current one stay in the page, hidden. */
export const seen = (page, text, options = {}) =>
  page.getByText(text, options).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
