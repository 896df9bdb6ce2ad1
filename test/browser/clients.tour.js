import { writeFile } from 'node:fs/promises';
import { fileForm } from '../../dev/backend/client.js';
import { freshEmail, TEST_PASSWORD } from '../../dev/backend/people.js';
import { AGENCIES } from '../../dev/sample/agencies.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { LAWFUL } from '../support/publishing.js';
import { addAvailableFlat, addBuyer, addSeller } from '../support/records.js';
import { nextMail, test } from './support/fixtures.js';
import { takePicture } from './support/pictures.js';

const pictureWhole = ({ page, language }, name) => takePicture(page, `${language}/clients/${name}`, { fullPage: true });

async function pictureMail(phone, name, address) {
  await phone.page.goto('about:blank');
  await phone.page.setContent((await nextMail(address)).html);
  await pictureWhole(phone, `mail-${name}`);
}

test('account e-mails', async ({ phone, people }) => {
  const headers = { 'accept-language': phone.language };
  const manager = await people.newManager({ language: phone.language });
  const signUp = { displayName: 'Camille Martin', password: TEST_PASSWORD };
  for (const [name, client, path, body] of [
    ['sign-up', people.stranger, '/auth/sign-up', { ...signUp, email: freshEmail() }],
    ['known-address', people.stranger, '/auth/sign-up', { ...signUp, email: manager.email }],
    ['reset', people.stranger, '/auth/forgot-password', { email: manager.email }],
    ['invite', manager, '/invites', { email: freshEmail() }],
  ]) {
    await client.post(path, body, headers);
    await pictureMail(phone, name, body.email);
  }
});

test('what clients receive and open', async ({ phone, people }) => {
  const { page, language, fieldName } = phone;
  const manager = await people.newManager({ ...AGENCIES[0].details, language });
  const seller = await addSeller(manager, {
    email: freshEmail(),
    consentEmail: true,
    postalAddress: '12 rue Crébillon\n44000 Nantes',
  });
  const buyer = await addBuyer(manager, {}, { minRooms: 4 });
  const { key } = await manager.post('/media', fileForm((await picturesOf('flat', 0))[0]));
  const flat = await addAvailableFlat(manager, { ...LAWFUL, photoKeys: [key] }, { sellerContactId: seller.id });
  const submit = () => page.getByRole('button').first().click();

  await pictureMail(phone, 'alert', buyer.email);
  const links = await page.getByRole('link').evaluateAll((all) => all.map(({ href }) => href));
  for (const [name, link] of Object.entries({ alert: links[0], unsubscribe: links.at(-1) })) {
    await page.goto(link);
    await pictureWhole(phone, `${name}-question`);
    await submit();
    await pictureWhole(phone, `${name}-answer`);
  }
  await page.goto(links.at(-1).slice(0, -4));
  await pictureWhole(phone, 'dead-link');

  await page.goto(new URL(`/listings/${flat.id}`, links[0]).href);
  await pictureWhole(phone, 'listing');
  await phone.fill({ [fieldName('name')]: 'Clara Joubert' });
  await submit();
  await pictureWhole(phone, 'enquiry-refused');
  await phone.fill({ [fieldName('phone')]: '06 39 98 62 97' });
  await submit();
  await pictureWhole(phone, 'enquiry-sent');
  await page.goto(`${(await manager.get('/website')).pageUrl}?type=land`);
  await pictureWhole(phone, 'no-listings');

  await manager.post('/seller-reports', { propertyId: flat.id });
  await pictureMail(phone, 'report', seller.email);
  const templates = await manager.list(`/templates?language=${language}`);
  for (const builtIn of ['presentation', 'mandateThanks']) {
    const { id: templateId, channel } = templates.find((template) => template.builtIn === builtIn);
    await manager.post('/messages', { templateId, channel, contactIds: [seller.id], propertyId: flat.id });
  }
  await pictureMail(phone, 'presentation', seller.email);

  const [letter] = await manager.list('/messages?channel=letter');
  for (const [name, path] of Object.entries({ letter: `/messages/${letter.id}/pdf`, register: '/register.pdf' }))
    await writeFile(`.cache/screens/${language}/clients/${name}.pdf`, await manager.get(path));
});
