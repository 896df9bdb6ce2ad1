import { addDays, instantAt, later, localDate } from '@linteau/core/dates.js';
import { addAvailableFlat, addBuyer } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const onThePhone = (page, book) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), `linteau-dev|${book}`);

test('11. Denying calendar permission', async ({ phone, people }) => {
  await phone.signIn(await people.newManager());
  await phone.flip('calendarAccess', 'denied');
  await phone.openTab('Calendar');
  await phone.tap('Sync to phone', 'switch');
  await expect(phone.text('No access to the phone’s calendar, so sync is off.')).toBeInViewport();
  await phone.sees(/does not have permission to use the calendar/);
  await expect(phone.byRole('switch', 'Sync to phone')).not.toBeChecked();
  await phone.tap('Open the phone’s settings');
  expect(await phone.page.evaluate(() => localStorage.getItem('linteau-dev|opened'))).toBe('the phone’s settings');
});

test('a match becomes a viewing, which the phone copies and Activity counts until it is called off', async ({
  phone,
  page,
  people,
}) => {
  const manager = await people.newManager();
  await addAvailableFlat(manager);
  const buyer = await addBuyer(manager, { phone: '06 39 98 00 01' });
  await expect.poll(() => manager.list(`/matches?contactId=${buyer.id}`)).toHaveLength(1);
  const viewings = async () => (await manager.list('/activity?from=2020-01-01&to=2099-12-31'))[0].viewings;

  await phone.signIn(manager);
  for (const name of [/Juliette Faure/, 'Book a viewing', 'Save']) await phone.tap(name);
  await phone.openTab('Calendar');
  await phone.tap('Sync to phone', 'switch');
  await expect.poll(() => onThePhone(page, 'calendar')).toMatchObject([{ title: 'Visite · Juliette Faure' }]);
  await expect.poll(viewings).toBe(1);

  const [{ id }] = await manager.list('/appointments');
  const start = new Date().toISOString();
  await manager.patch(`/appointments/${id}`, { start, end: later(start, 1, 'hour') });
  await page.reload();
  await expect.poll(() => onThePhone(page, 'calendar')).toMatchObject([{ start }]);
  await phone.tap(phone.t('calls.callName', buyer));
  await phone.tap(phone.t('calls.save'));
  await phone.sees(phone.t('calls.logged'));
  await phone.tap(/Viewing · Juliette Faure/);
  await phone.tap('Call it off');
  await expect.poll(() => onThePhone(page, 'calendar')).toEqual([]);
  await expect.poll(viewings).toBe(0);

  await phone.back();
  await phone.openTab('More');
  await phone.tap('Activity');
  await expect(phone.byRole('img', 'Calls, Camille Martin: 1 against 0')).toBeVisible();
});

test('the development panel shows the phone’s contacts, and revoking access there turns their sync off', async ({
  phone,
  page,
  people,
}) => {
  const manager = await people.newManager();
  await addBuyer(manager);
  await phone.signIn(manager);
  const desk = await page.context().newPage();
  await desk.setViewportSize({ width: 1200, height: 900 });
  await desk.goto('/');

  for (const name of ['Settings', /^Calendar and contact sync/]) await phone.tap(name);
  await phone.tap('Sync my contacts', 'switch');
  await desk.getByText('Contacts on the phone (1)').click();
  await expect(desk.getByText('Juliette Faure')).toBeVisible();
  await desk.getByLabel('Contacts access').selectOption('denied');
  await phone.sees(/does not have permission to use your contacts/);
  await expect(phone.byRole('switch', 'Sync my contacts')).not.toBeChecked();
});

test.describe('on a phone in another zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a Réunion agency’s midnight stays on its day, a clash warns, and an early end is refused', async ({
    phone,
    people,
  }) => {
    const timeZone = 'Indian/Reunion';
    const manager = await people.newManager({ timeZone });
    const day = addDays(localDate(new Date(), timeZone), 1);
    const start = instantAt(day, '00:00', timeZone);
    await manager.post('/appointments', { kind: 'other', title: 'Inventory', start, end: later(start, 1, 'hour') });

    await phone.signIn(manager);
    await phone.openTab('Calendar');
    await phone.sees('This day is free.');
    await phone.tap('New appointment');
    await phone.fill({ 'Start, date': day, 'Start, time': '00:30' });
    await phone.sees(/00:00–01:00 · Inventory$/);
    await phone.fill({ 'End, time': '00:15' });
    await phone.tap('Save');
    await phone.sees('Cannot be before the start');
    await phone.fill({ 'End, time': '01:15' });
    await phone.tap('Save');
    await phone.tap('Day', 'radio');
    await phone.tap('Later');
    await expect(phone.button(/^Viewing, 00:30–01:15/)).toBeVisible();
    await expect(phone.button(/^Inventory, 00:00–01:00/)).toBeVisible();
  });
});
