import { addBuyer } from '../support/records.js';
import { addSharedFlat } from '../support/sharing.js';
import { expect, test } from './support/fixtures.js';

test('a manager joins a partner, asks to view a match, and loses the listing when its share ends', async ({
  phone,
  people,
}) => {
  const [holder, manager] = await Promise.all([people.newManager({ name: 'Deux Rives' }), people.newManager()]);
  const flat = await addSharedFlat(holder, { title: 'Graslin' });
  await addBuyer(manager);
  const [own, { code }] = [
    await manager.post('/partners/invites'),
    await holder.post('/partners/invites', { feeSharePct: 40 }),
  ];

  await phone.signIn(manager);
  await phone.openTab('More');
  await phone.tap('Shared listings');
  await phone.tap('Set up sharing');
  await phone.tap(/^Enter a code/);
  await phone.fill({ [phone.fieldName('code')]: own.code });
  await phone.tap('See the invitation');
  await phone.sees(/^This is your own agency’s code/);
  await phone.fill({ [phone.fieldName('code')]: code });
  await phone.tap('See the invitation');
  await phone.tap('Accept the invitation');
  await phone.sees('40% to the buyer’s agency');
  await expect.poll(() => manager.list('/matches')).toHaveLength(1);

  await phone.back();
  await phone.tap(/Graslin/);
  await phone.sees('Read-only');
  await expect(phone.button('Edit')).toHaveCount(0);
  await expect(phone.page.locator('body')).not.toContainText(/Crébillon|Marchand/);
  await phone.tap(/Juliette Faure/);
  await phone.tap('Ask for a viewing');
  await phone.tap('Send the request');
  await phone.sees('Awaiting an answer');

  const [request] = await holder.list('/viewing-requests');
  await holder.patch(`/viewing-requests/${request.id}`, { state: 'declined', reply: 'Sold this morning' });
  await holder.patch(`/properties/${flat.id}`, { status: 'sold' });
  await phone.tap(/Awaiting an answer/);
  await phone.sees('Sold this morning');
  await phone.back();
  await phone.sees('This listing is no longer shared');
});
