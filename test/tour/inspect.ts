/** Waits until nothing is loading and the pictures are drawn. */
export async function settled(page) {
  const isStill = () =>
    document.body.innerText.trim() &&
    ![...document.querySelectorAll('[aria-label="Загрузка"]')].some((skeleton) => skeleton.checkVisibility()) &&
    [...document.images].every((image) => image.complete || image.loading === 'lazy');
  // Twice, because one answer often starts the next request.
  for (let pass = 0; pass < 2; pass += 1) {
    await page.waitForFunction(isStill);
    await page.waitForTimeout(200);
  }
}

/** Presses the control with this accessible `name` and waits for the sheet animation. Loading states may lack it. */
export async function pressIfVisible(page, name) {
  const control = page
    .getByRole('button', { name })
    .or(page.getByRole('tab', { name }))
    .or(page.getByRole('switch', { name }));
  if (!(await control.isVisible())) return;
  await control.click();
  await page.waitForTimeout(1000);
}

/** Faults of a phone screen that axe doesn't look for. */
export function phoneFaults(page) {
  return page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map((role) => `[role=${role}]`);
    const small = [...document.querySelectorAll([...roles, 'input', 'textarea'].join())]
      .filter((control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `target under 44: ${control.ariaLabel ?? control.innerText}`);
    const leaked =
      document.body.innerText.match(/undefined|NaN|\bnull\b|\[object|[\da-f]{8}-[\da-f]{4}-|\b[a-z]+_[a-z]+\b/g) ?? [];
    const wide = document.documentElement.scrollWidth > innerWidth ? ['scrolls sideways'] : [];
    return [...small, ...leaked.map((text) => `raw text: ${text}`), ...wide];
  });
}
