import { test as base, expect } from '@playwright/test';
import { createClient, httpTransport } from '../../../dev/backend/client.js';
import { peopleOf } from '../../../dev/backend/people.js';
import { phoneOn } from './phone.js';
import { watchRequestBudget } from './requestBudget.js';

export { expect };

/** The next unread mail to an address, once it has come. */
export async function nextMail(address) {
  const front = createClient(httpTransport(process.env.LINTEAU_APP_URL));
  let mail;
  await expect
    .poll(async () => (mail = await front.post('/mailbox/take-unread', { address })).subject, { intervals: [50] })
    .toBeTruthy();
  return mail;
}

// The browser logs each failed request, and refusals and a cut network are part of what is tested.
const isFault = (message) => message.type() === 'error' && !message.text().startsWith('Failed to load resource');

/** The app in a page. An error in its console fails the test. */
async function lendPhone({ page, locale }, provide, { file }) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => isFault(message) && faults.push(message.text()));
  const overBudget = await watchRequestBudget(page);
  await provide(phoneOn(page, locale.slice(0, 2)));
  expect(faults).toEqual([]);
  // Only a tour pauses on each screen, so that a request can be put down to the right tap.
  if (file.endsWith('.tour.js')) expect(overBudget()).toEqual([]);
}

export const test = base.extend({
  baseURL: ({ browserName }, provide) => provide(browserName && process.env.LINTEAU_APP_URL),

  /** Makes accounts and records through the API. */
  people: ({ baseURL }, provide) => provide(peopleOf({ transport: httpTransport(`${baseURL}/api`), nextMail })),

  phone: lendPhone,

  async secondPhone({ browser, locale }, provide, info) {
    const context = await browser.newContext();
    await lendPhone({ page: await context.newPage(), locale }, provide, info);
    await context.close();
  },
});
