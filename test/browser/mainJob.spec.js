import { addBuyer, addFlat, addMandate, DISTRICT, GRASLIN } from '../support/records.js';
import { createAgency } from './support/entrance.js';
import { expect, test } from './support/fixtures.js';

async function enterFlat(phone) {
  await phone.tap('New property');
  await phone.fill({ Price: '280 000', Surface: '64,5', Rooms: '3', Address: '12 rue Crébillon, 44000 Nantes' });
  await phone.tap('Save');
  await phone.tapMap(GRASLIN);
  await phone.tap('Confirm the pin');
}

test('1. Creating an agency', async ({ phone, people }) => {
  await createAgency(phone, people);
  await phone.sees('Getting started');
  await phone.sees('No new matches');
  await phone.tap('Settings');
  await phone.sees('Manager');
});

test('2. Blocking a property without a mandate', async ({ phone, people }) => {
  const manager = await people.newManager();
  const { id } = await addFlat(manager);
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Flat, 3/);
  await phone.tap('Change status');
  await phone.tap(/^Available/);
  await phone.sees('Active mandate required');
  await phone.tap('Cancel');
  await phone.sees('Draft');
  expect((await manager.get(`/properties/${id}`)).status).toBe('draft');
});

test('3. Numbering mandates', async ({ phone, people }) => {
  const manager = await people.newManager();
  const flat = await addFlat(manager);
  const { sellerContactId } = await addMandate(manager, flat);
  await addMandate(manager, flat, { sellerContactId });
  await phone.signIn(manager);
  await phone.openTab('More');
  await phone.tap('Mandates');
  await phone.tap(/^No\. 2/);
  await phone.tap('Cancel the mandate');
  await phone.fill({ Reason: 'Entered twice' });
  await phone.tap('Confirm the cancellation');
  await phone.sees(/^Cancelled on .*Entered twice/);
  await phone.back();

  await phone.tap('New mandate');
  await phone.tap('Property');
  await phone.tap(/Flat, 3/);
  await expect(phone.button('Seller, Hélène Marchand')).toBeVisible();
  await phone.fill({ Fee: '5' });
  await phone.tap('Enter in the register');
  await expect(phone.button(/^No\. 3 Exclusive Active/)).toBeVisible();
  await expect(phone.button(/^No\. 2 Exclusive Cancelled/)).toBeVisible();
});

test('4. Matching a buyer', async ({ phone, people }) => {
  const manager = await people.newManager();
  const buyer = await addBuyer(manager);
  await phone.signIn(manager);
  await enterFlat(phone);
  await expect(phone.button(/Juliette Faure Score 100 out of 100.*Alert queued/)).toBeVisible();
  expect(await manager.list(`/messages?contactId=${buyer.id}`)).toMatchObject([
    { channel: 'email', purpose: 'alert', status: 'queued' },
  ]);
});

test('12. Limiting agent access', async ({ phone, people }) => {
  const manager = await people.newManager();
  const [agent, colleague] = [await people.newColleague(manager), await people.newColleague(manager)];
  await addFlat(colleague, { title: 'A colleague’s flat' });
  await addFlat(agent, { title: 'My own flat' });
  const controls = ['Edit', 'Change status', 'Add photos', /Add a mandate/].map(phone.button);

  await phone.signIn(agent);
  await phone.openTab('Properties');
  await phone.tap(/My own flat/);
  for (const control of controls) await expect(control).toBeVisible();
  await phone.back();
  await phone.tap(/A colleague’s flat/);
  await phone.sees('No active mandate');
  for (const control of controls) await expect(control).toHaveCount(0);
});

test('“available” leads through its mandate, and a drawn area finds the flat', async ({ phone, people }) => {
  const manager = await people.newManager();
  await addFlat(manager);
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Flat, 3/);
  await phone.tap('Change status');
  await phone.tap(/^Available/);
  await phone.tap('Add a mandate');
  await phone.tap('Seller');
  await phone.tap('New contact');
  await phone.fill({ Name: 'Hélène Marchand' });
  await phone.tap('Save');
  await expect(phone.button('Seller, Hélène Marchand')).toBeVisible();
  await phone.fill({ Fee: '4,5' });
  await phone.tap('Enter in the register');
  await phone.sees('Available');
  await phone.back();

  await phone.openTab('Today');
  await phone.tap('New contact');
  await phone.fill({ Name: 'Juliette Faure' });
  await phone.tap('Save');
  await phone.tap('Add a search');
  await phone.tap('Flat', 'checkbox');
  await phone.fill({ 'Minimum budget': '200.000', 'Maximum budget': '300 000 €', 'Minimum rooms': '3' });
  await phone.tap('Draw an area');
  await expect(phone.byRole('group', 'Map').getByText('Nantes')).toBeVisible();
  await phone.tap('Zoom −');
  for (const corner of DISTRICT) await phone.tapMap(corner);
  await phone.tap('Keep this area');
  await phone.tap('Save');

  await expect(phone.button(/Score 100 out of 100/)).toBeVisible();
});

test('a forgotten password is reset', async ({ phone, people, page }) => {
  const { email } = await people.newManager();
  await page.goto('/');
  await phone.fill({ 'E-mail': email, Password: 'not the password' });
  await phone.tap('Sign in');
  await phone.sees('Wrong e-mail or password.');
  await phone.tap('Forgot your password?');
  await phone.tap('Send me a code');
  await phone.fill({ Code: await people.codeSentTo(email), 'New password': 'a brand new password' });
  await phone.tap('Change the password');
  await phone.sees('Hello, Camille');
});
