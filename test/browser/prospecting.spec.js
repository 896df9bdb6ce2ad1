import { startAdFeeds } from '../../dev/servers/adFeeds.js';
import { addFlat } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('6. Estimating with too few comparables', async ({ phone, people, context }) => {
  const manager = await people.newManager();
  // Away from the sample's public sales, which every agency sees.
  const angers = { address: '3 rue Saint-Aubin, 49100 Angers', lat: 47.4695, lng: -0.553 };
  const addSold = (price) => addFlat(manager, { ...angers, status: 'sold', surfaceM2: 50, price });
  await Promise.all([200_000, 250_000].map(addSold));
  await phone.signIn(manager);
  await phone.openTab('More');
  await phone.tap('Estimate');
  await phone.fill({ Address: angers.address, Surface: '50' });
  await phone.tap('Get the estimate');
  await phone.sees('Not enough data');
  await expect(phone.text(/€/)).toHaveCount(0);

  await addSold(350_000);
  await phone.back();
  await phone.fill({ Surface: '100' });
  await phone.tap('Get the estimate');
  await phone.sees('From €450,000 to €600,000');
  await phone.sees(/^Approximate/);
  const [paper] = await Promise.all([context.waitForEvent('page'), phone.tap('Valuation as a PDF')]);
  await expect(paper.locator('strong').first()).toHaveText('500 000 €');
});

test('8. Scheduling a private-ad callback', async ({ phone, people }) => {
  const manager = await people.newManager({ language: 'en' });
  await manager.post('/ads', { title: 'Flat near Graslin', phone: '06 39 98 00 01' });
  await phone.signIn(manager);
  await phone.tap('1 new ad');
  await phone.tap(/^Flat near Graslin/);
  await phone.sees(/^No consent to call/);
  await expect(phone.button('Call')).toBeDisabled();

  await phone.tap('Record the outcome');
  await phone.tap('Callback', 'radio');
  await phone.tap('Save');
  await phone.sees('A callback needs a date');
  await phone.tap('Tomorrow', 'radio');
  await phone.tap('Save');
  await phone.back();
  await phone.back();
  await expect(phone.button(/^Call back: Flat near Graslin.*Tomorrow/)).toBeVisible();
});

test('from a new feed to a seller and a draft', async ({ phone, people }) => {
  const provider = await startAdFeeds();
  try {
    await phone.signIn(await people.newManager());
    await phone.tap('Settings');
    await phone.tap(/^Ad feeds/);
    await phone.tap('New feed');
    await phone.fill({ Name: 'Pige', 'Feed address': `${provider.url}/particuliers.json` });
    await phone.tap('Save and test');
    await phone.sees('Maison 5 pièces 118 m² avec jardin');
    await phone.tap('Start collecting');
    await phone.sees('8 read');
  } finally {
    await provider.close();
  }
  await phone.tap('Edit Pige');
  await phone.tap('Remove');
  await phone.tap('Remove');
  await phone.sees('No feeds yet');
  await phone.back();
  await phone.back();

  await phone.tap('8 new ads');
  await phone.tap(/^Maison 5 pièces/);
  await phone.tap(/^Convert/);
  await expect(phone.input('Name')).toHaveValue('');
  await expect(phone.input('Surface')).toHaveValue('118');
  await phone.fill({ Name: 'Odile Perraud' });
  await phone.tap('Convert');
  await phone.sees('Draft');
});
