import { addAvailableFlat, addFlat, GRASLIN } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('"near me" explains a refused permission, then filters; a pin of the map opens its property', async ({
  phone,
  people,
  context,
}) => {
  const manager = await people.newManager();
  await addFlat(manager, { title: 'Next door' });
  await addFlat(manager, { title: 'Far away', lat: 47.5 });
  await context.grantPermissions([]);
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap('Near me', 'checkbox');
  await phone.sees('Your position is not available');
  await phone.tap('Cancel');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: GRASLIN.lat, longitude: GRASLIN.lng });
  await phone.tap('Near me', 'checkbox');
  await phone.sees(/0\skm/);
  await expect(phone.text('Far away')).toHaveCount(0);
  await phone.tap('Show the map');
  await phone.tap('1 property');
  await phone.tap(/^Next door/);
  await phone.sees('No active mandate');
});

test('details, an amendment and a transfer all show in History', async ({ phone, people, page }) => {
  const manager = await people.newManager();
  await people.newColleague(manager);
  await addAvailableFlat(manager);
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Flat, 3/);
  await phone.tap(/^Details/);
  await phone.tap('Edit, Energy');
  await page.getByRole('radiogroup', { name: 'Energy class' }).getByRole('radio', { name: 'D' }).click();
  await phone.fill({ 'Yearly energy cost, from': '1 500', 'Yearly energy cost, to': '900' });
  await phone.openTab('Ad');
  await phone.tap('Save');
  await phone.sees('Cannot be more than the maximum');
  await phone.fill({ 'Yearly energy cost, from': '600' });
  await phone.tap('Save');
  await phone.sees('€600');
  await phone.back();

  await phone.tap(/^Mandate no/);
  await phone.tap('Amend');
  await phone.fill({ Price: '270000' });
  await phone.tap('Enter in the register');
  await phone.sees('Amendment');
  await phone.back();
  await phone.tap(/Agent in charge/);
  await phone.tap('Alex Bernard');
  await phone.tap('Transfer');
  await phone.openTab('History');
  for (const line of [
    'Agent in charge · Camille Martin → Alex Bernard',
    'Price · €280,000 → €270,000',
    'Energy class · D',
  ])
    await phone.sees(line);
});
