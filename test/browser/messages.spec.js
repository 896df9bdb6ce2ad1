import { later } from '@linteau/core/dates.js';
import { freshEmail } from '../../dev/backend/people.js';
import { addAvailableFlat, addBuyer, addSeller } from '../support/records.js';
import { expect, nextMail, test } from './support/fixtures.js';

async function openContact(phone, manager, name) {
  await phone.signIn(manager);
  await phone.openTab('Contacts');
  await phone.tap(name);
}

test('5. Flagging an inactive buyer', async ({ phone, people, request }) => {
  const manager = await people.newManager();
  const buyer = await addBuyer(manager, { lastActivityAt: later(new Date(), -31 * 24 - 1, 'hour') });
  await expect(await request.post('/dev/daily')).toBeOK();
  await openContact(phone, manager, /Juliette Faure.*Inactive/);
  await phone.openTab('Messages');
  await expect(phone.button(/^Follow-up.*Sent/)).toBeVisible();
  expect(await manager.list(`/messages?contactId=${buyer.id}`)).toMatchObject([{ purpose: 'followUp' }]);

  await phone.tap('Log a reply');
  await phone.tap('Save');
  await expect.poll(async () => (await manager.get(`/contacts/${buyer.id}`)).inactive).toBe(false);
});

test('9. Blocking a text message without consent', async ({ phone, people }) => {
  const manager = await people.newManager();
  await addBuyer(manager, { phone: '06 39 98 00 01' });
  await openContact(phone, manager, /^Juliette Faure/);
  await phone.tap('Message');
  await phone.tap('SMS', 'radio');
  await phone.fill({ Text: 'Bonjour' });
  await phone.tap('Preview');
  await phone.sees(/^Sending is blocked/);
  await phone.sees('No SMS consent');
  await expect(phone.button('Send')).toHaveCount(0);
  expect(await manager.list('/messages')).toEqual([]);
});

test('from a new template to an e-mail, and out by its unsubscribe link', async ({ phone, people }) => {
  const manager = await people.newManager();
  const seller = await addSeller(manager, { email: freshEmail(), consentEmail: true });
  await addSeller(manager, { name: 'Paul Lacave' });
  await phone.signIn(manager);
  await phone.tap('Settings');
  await phone.tap(/^Templates/);
  await phone.tap('New template');
  await phone.fill({ Name: 'Vœux', Subject: 'Bonne année', Text: 'Bonjour {{ nom }}' });
  await phone.tap('Save');
  await phone.sees(/^Line 1, character 12: “nom”/);
  await phone.fill({ Text: '' });
  await phone.input('Text').pressSequentially('Bonjour ');
  await phone.tap('Insert a placeholder');
  await phone.tap('Recipient’s name');
  await phone.sees('Bonjour <Recipient’s name>');
  await phone.tap('Save');
  await phone.sees('Sent by agents');
  await phone.back();
  await phone.back();

  await phone.openTab('More');
  await phone.tap('Messages');
  await phone.tap('New message');
  await phone.tap('Template');
  await phone.tap(/^Vœux/);
  await phone.tap('Recipients');
  await phone.tap('Tick those listed');
  await phone.tap('Done');
  await phone.tap('Preview');
  await phone.sees('No e-mail address');
  await phone.tap('Send');
  await expect(phone.button(/^Hélène Marchand Bonne année Sent/)).toBeVisible();

  const { text } = await nextMail(seller.email);
  expect(text).toContain('Bonjour Hélène Marchand');
  await phone.page.goto(/http\S+/.exec(text)[0]);
  await phone.tap('Me désinscrire');
  await phone.sees('Votre désinscription est enregistrée');
});

test('a report that cannot be mailed becomes a letter, which is printed and posted', async ({
  phone,
  people,
  context,
}) => {
  const manager = await people.newManager();
  const seller = await addSeller(manager, { postalAddress: '12 rue Crébillon, 44000 Nantes' });
  await addAvailableFlat(manager, {}, { sellerContactId: seller.id });
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Flat, 3/);
  await phone.openTab('Seller report');
  await phone.sees('not reported');
  await phone.tap('Make the report');
  await phone.tap('Send it as a letter');
  await expect(phone.button(/By hand.*To post/)).toBeVisible();
  await phone.back();
  await phone.openTab('Today');
  await phone.tap(/^To post/);

  const [paper] = await Promise.all([context.waitForEvent('page'), phone.tap('Print the letter')]);
  await expect(paper.locator('address')).toHaveText(/Hélène Marchand\s12 rue Crébillon\s44000 Nantes/);
  await phone.tap('Mark as posted');
  await phone.sees('No letter is waiting');
});
