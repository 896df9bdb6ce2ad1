import { picturesOf } from '../../dev/sample/pictures.js';
import { addFlat, addSeller } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const asFile = (buffer, index) => ({ name: `photo${index}.jpg`, mimeType: 'image/jpeg', buffer });

async function editPhoneOffline(phone, people) {
  const manager = await people.newManager();
  const { id } = await addSeller(manager, { phone: '06 39 98 00 01' });
  await phone.signIn(manager);
  await phone.openTab('Contacts');
  await phone.sees('Hélène Marchand');
  await phone.page.context().setOffline(true);
  await phone.tap(/^Hélène Marchand/);
  await phone.tap('Edit');
  await phone.fill({ Phone: '06 39 98 00 02' });
  await phone.tap('Save');
  await phone.sees('Pending sync');
  return { manager, url: `/contacts/${id}` };
}

test('10. Editing offline', async ({ phone, people, context }) => {
  const { manager, url } = await editPhoneOffline(phone, people);
  await phone.sees('06 39 98 00 02');
  expect((await manager.get(url)).phone).toBe('+33639980001');

  await context.setOffline(false);
  await expect(phone.text('Pending sync')).toHaveCount(0);
  expect((await manager.get(url)).phone).toBe('+33639980002');
});

test('a list that cannot be read again says that it is a saved copy, until it can', async ({ phone, people, page }) => {
  const manager = await people.newManager();
  await addSeller(manager);
  await phone.signIn(manager);
  await phone.openTab('Contacts');
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('Marchand');
  await phone.flip('airplane', 'on');
  await page.reload();
  await phone.openTab('Contacts');
  await phone.sees('Hélène Marchand');
  await phone.sees(/^Offline · saved on \d/);

  await phone.flip('airplane', '');
  await phone.openTab('Today');
  await expect(phone.text(/^Offline/)).toHaveCount(0);
});

test('a conflict shows both values, and keeps the one chosen', async ({ phone, people, context }) => {
  const { manager, url } = await editPhoneOffline(phone, people);
  await manager.patch(url, { phone: '06 39 98 00 03', notes: 'From the office' });
  await context.setOffline(false);
  await phone.sees('Not saved');
  await phone.back();
  await phone.tap('1 change not sent yet');
  await phone.tap('Fix');
  await expect(phone.byRole('radio', 'Their value 06 39 98 00 03')).toBeVisible();
  await phone.tap('My value 06 39 98 00 02', 'radio');
  await phone.tap('Keep these values');
  await phone.sees('Everything is in sync');
  expect(await manager.get(url)).toMatchObject({ phone: '+33639980002', notes: 'From the office' });
});

test('a contact, a property and ten photos made with no signal survive a restart, and arrive once', async ({
  phone,
  people,
  page,
}) => {
  const manager = await people.newManager();
  const pictures = (await Promise.all([0, 1, 2, 3].map((seed) => picturesOf('house', seed)))).flat().slice(0, 10);
  await phone.signIn(manager);
  await phone.sees('Getting started');
  await phone.flip('airplane', 'on');

  await phone.tap('New contact');
  await phone.fill({ Name: 'Paul Lacave' });
  await phone.tap('Save');
  await phone.sees('Pending sync');
  await phone.back();
  await expect(phone.button('1 change not sent yet')).toBeVisible();
  await phone.tap('New property');
  await phone.fill({ Price: '410000', Surface: '120', Rooms: '5', Address: '3 rue des Caves, Vertou' });
  await phone.pickFiles('Library', pictures.map(asFile));
  await expect(phone.button('Remove photo 10')).toBeVisible();
  await phone.tap('Save');
  await phone.sees('10 to upload');

  await page.reload();
  await phone.tap('12 changes not sent yet');
  await phone.flip('airplane', '');
  await phone.tap('Sync now');
  await phone.sees('Everything is in sync');
  expect(await manager.list('/contacts')).toMatchObject([{ name: 'Paul Lacave' }]);
  expect((await manager.list('/properties')).map(({ city, photoKeys }) => [city, photoKeys.length])).toEqual([
    ['Vertou', 10],
  ]);
});

test('photos are reordered and removed, and a file that is no image is refused', async ({ phone, people }) => {
  const manager = await people.newManager();
  const { id } = await addFlat(manager);
  const keys = async () => (await manager.get(`/properties/${id}`)).photoKeys;
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Flat, 3/);
  await phone.tap('Add photos');
  await phone.pickFiles(
    'Library',
    [Buffer.from('not a picture'), ...(await picturesOf('flat', 1)).slice(0, 3)].map(asFile),
  );
  await phone.sees(/^This file is not a JPEG/);
  await expect(phone.button('Photo 3')).toBeVisible();

  const [first, second, third] = await keys();
  await phone.tap('Make photo 3 the cover');
  await expect.poll(keys).toEqual([third, first, second]);
  await phone.tap('Remove photo 2');
  await phone.tap('Remove');
  await expect.poll(keys).toEqual([third, second]);
  await phone.tap('Photo 1');
  await phone.tap('Next photo');
  await phone.sees('2 / 2');
});

test('the development panel cuts the network of the app in its frame', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  await page.getByLabel('Airplane mode').check();
  const app = page.frameLocator('iframe');
  await app.getByLabel('E-mail').fill('someone@example.org');
  await app.getByLabel('Password', { exact: true }).fill('any password');
  await app.getByRole('button', { name: 'Sign in' }).click();
  await expect(app.getByText(/This needs a connection/)).toBeVisible();
});
