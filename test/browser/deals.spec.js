import { FEE_SCHEDULE, LAWFUL } from '../support/publishing.js';
import { addAvailableFlat } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('from the public form to a completed deed with its fee', async ({ phone, people, page }) => {
  const manager = await people.newManager({ ...FEE_SCHEDULE, language: 'en' });
  await addAvailableFlat(manager, { ...LAWFUL, price: 330000 }, { feePayer: 'buyer' });
  const ads = () => manager.list(`/feeds/${manager.agency.websiteFeedToken}/listings.json`);
  await expect.poll(ads).toHaveLength(1);
  await page.goto((await ads())[0].url);
  await phone.fill({ Name: 'Clara Joubert', Phone: '06 39 98 00 05' });
  await phone.tap('Send');
  await phone.sees('Thank you, your message has been sent');

  await phone.signIn(manager);
  await phone.sees('1 min');
  await phone.tap('Add a search');
  await expect(phone.input('Maximum budget')).toHaveValue(/363\s000/);
  await phone.tap('Save');
  await phone.tap('Book a viewing');
  await phone.tap('Save');
  await expect(phone.text('Enquiries to answer')).toHaveCount(0);

  await phone.openTab('Properties');
  await phone.tap(/Flat 3/);
  await phone.tap('Offers');
  await phone.tap('Record an offer');
  await phone.tap('Contact');
  await phone.tap(/^Clara Joubert/);
  await phone.fill({ Amount: '300 000' });
  await phone.tap('Save');
  await phone.tap(/^€300,000/);
  await phone.tap('Make a counter-offer');
  await phone.fill({ 'Counter-offer': '315000' });
  await phone.tap('Save');
  await phone.tap(/^€315,000/);
  await phone.tap('Accept');
  await phone.tap('Confirm');
  await phone.tap(/Open the deal/);
  await phone.tap('The deed is signed');
  await phone.tap('Confirm');
  await phone.sees('Signed');
  await phone.sees('€15,000');
  expect(await manager.list('/properties')).toMatchObject([{ status: 'sold', price: 315000 }]);
});
