import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Long enough for a sheet to fade in, and for the map to name its towns.
const SETTLE_MS = 600;
const RAW_CODE = /\b(undefined|NaN|null)\b|\[object|\d{4}-\d\d-\d\dT\d/;

/** Saves a picture under .cache/screens, and checks what a picture cannot show. */
export async function takePicture(page, name, { fullPage } = {}) {
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot({ path: `.cache/screens/${name}.png`, fullPage });
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(RAW_CODE);

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .exclude('[aria-hidden=true]')
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
      name,
    )
    .toEqual([]);
  return picture;
}
