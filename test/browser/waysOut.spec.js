import { addBuyer, addFlat, addSeller, FLAT } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { openFromMore, seesButton, tapAll } from './support/moves.js';

test('an offer with no mandate, and a message with no consent, lead to what they lack', async ({ phone, people }) => {
  const manager = await people.newManager();
  const seller = await addSeller(manager, { email: 'helene@example.org' });
  const [flat, buyer] = [await addFlat(manager, { contactId: seller.id }), await addBuyer(manager)];
  await manager.post('/offers', { propertyId: flat.id, contactId: buyer.id, amount: 270000 });
  await phone.signIn(manager);
  await openFromMore(phone, 'Deals');
  await phone.openTab('Offers');
  await tapAll(phone, /^€270,000/, 'Accept', 'Confirm', 'Add a mandate');
  await seesButton(phone, 'Seller, Hélène Marchand');
  await phone.fill({ Fee: '5' });
  await tapAll(phone, 'Enter in the register', /^€270,000/, 'Accept', 'Confirm');
  await phone.sees('€13,500');

  await tapAll(phone, /^Flat, 3/, 'Hélène Marchand Seller', 'Message');
  await phone.fill({ Subject: 'Offre', Text: 'Bonjour' });
  await tapAll(phone, 'Preview', /^Hélène Marchand No e-mail consent/, 'Edit');
  await phone.tap('Agrees to e-mails', 'switch');
  await phone.tap('Save');
  await seesButton(phone, 'Consent E-mails');
  await tapAll(phone, 'Back', 'Preview');
  await phone.sees('1 ready to send');
});

test('a known contact’s ad converts to them, and a seller who enquires becomes a buyer too', async ({
  phone,
  people,
}) => {
  const manager = await people.newManager();
  const { id: contactId, phone: number } = await addSeller(manager, { phone: '06 39 98 00 01' });
  await manager.post('/ads', { ...FLAT, title: 'T3 Graslin', phone: number });
  await manager.post('/enquiries', { contactId });
  await phone.signIn(manager);
  await tapAll(phone, 'Add a search', 'Save', '1 new ad', /^T3 Graslin/, /^Convert/, 'Use Hélène Marchand', 'Convert');
  await seesButton(phone, 'Hélène Marchand Seller');
  expect(await manager.list('/contacts')).toMatchObject([{ id: contactId, kind: 'both' }]);
});
