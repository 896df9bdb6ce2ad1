import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Long enough for a sheet to fade in, and for the map to name its towns.
const SETTLE_MS = 600;
const RAW_CODE = /\b(undefined|NaN|null)\b|\[object|\d{4}-\d\d-\d\dT\d/;

/** Runs in the page. */
function wordsSplitOverLines() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const split = [];
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(/(?<!\S)\p{L}+(?!\S)/gu)) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) split.push(word);
    }
  }
  return split;
}

/** Saves a picture under .cache/screens, and checks what a picture cannot show. */
export async function takePicture(page, name, { fullPage } = {}) {
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot({ path: `.cache/screens/${name}.png`, fullPage });
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(RAW_CODE);
  expect.soft(await page.evaluate(wordsSplitOverLines), name).toEqual([]);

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
