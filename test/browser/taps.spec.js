import { addAvailableFlat, addBuyer } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

/** Counted in the page, so that a tap inside a helper counts too. */
async function tapsOf({ page }, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => (window.taps += 1);
  });
  await work();
  return page.evaluate(() => window.taps);
}

test('from Today, a call is logged and a match becomes a viewing in four taps at most', async ({ phone, people }) => {
  const manager = await people.newManager();
  const flat = await addAvailableFlat(manager);
  const buyer = await addBuyer(manager, { phone: '06 39 98 00 01' });
  await expect.poll(() => manager.list(`/matches?contactId=${buyer.id}`)).toHaveLength(1);
  const calls = async () =>
    (await manager.list(`/events?contactId=${buyer.id}`)).filter(({ kind }) => kind === 'call.logged');
  const through = (tab, ...buttons) =>
    tapsOf(phone, async () => {
      if (tab) await phone.openTab(tab);
      for (const name of buttons) await phone.tap(name);
    });
  await phone.signIn(manager);

  expect(await through(null, /^Juliette Faure/, 'Book a viewing', 'Save')).toBe(3);
  await expect
    .poll(() => manager.list('/appointments'))
    .toMatchObject([{ kind: 'viewing', contactId: buyer.id, propertyId: flat.id }]);
  await phone.sees('No new matches');

  expect(await through('Contacts', 'Call Juliette Faure', 'Log the call')).toBe(3);
  await expect.poll(calls).toHaveLength(1);
  await phone.openTab('Today');

  // A call that came in, so with no dialling.
  expect(await through('Contacts', /^Juliette Faure/, 'Log a call', 'Log the call')).toBe(4);
  await expect.poll(calls).toHaveLength(2);

  await phone.tap('Log a call');
  await phone.tap('Tomorrow', 'radio');
  await phone.tap('Log the call');
  await expect.poll(() => manager.list('/tasks')).toMatchObject([{ title: 'Call back', contactId: buyer.id }]);
});
