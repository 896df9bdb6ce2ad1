import { printAds } from '@linteau/core/listing/printAds.js';
import { startFtpPortal } from '../../dev/servers/ftpPortal.js';
import { startPortalApis } from '../../dev/servers/portalApis/index.js';
import { PORTAL_PASSWORD } from '../../dev/servers/portalFiles.js';
import { startSftpPortal } from '../../dev/servers/sftpPortal.js';
import { addPushAccount, FEE_SCHEDULE, LAWFUL, LEASE, receivedBy } from '../support/publishing.js';
import { addAvailableFlat } from '../support/records.js';
import { sampleAd } from '../support/sampleAds.js';
import { expect, test } from './support/fixtures.js';

const UPLOAD = { timeout: 20_000 };
let ftp;
let sftp;
let apis;

test.beforeAll(
  async () => ([ftp, sftp, apis] = await Promise.all([startFtpPortal(0), startSftpPortal(0), startPortalApis()])),
);
test.afterAll(() => Promise.all([ftp.close(), sftp.close(), apis.close()]));

test('7. Removing a sold property from portals', async ({ phone, people }) => {
  const manager = await people.newManager(FEE_SCHEDULE);
  const property = await addAvailableFlat(manager, { ...LAWFUL, title: 'Graslin' });
  const places = [];
  for (const [portal, server] of Object.entries({ seloger: ftp, leboncoin: ftp, jinka: sftp })) {
    places.push([server, await addPushAccount(manager, server, { portal })]);
  }
  const received = () => places.map((place) => receivedBy(...place).map(({ key }) => key));
  const pills = (state) => phone.page.getByText(state, { exact: true });

  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Graslin/);
  await phone.openTab('Publishing');
  // The website is the fourth.
  await expect(pills('Live')).toHaveCount(4, UPLOAD);
  expect(received()).toEqual(places.map(() => [property.reference]));

  await phone.tap(phone.t('properties.changeStatus'));
  await phone.tap(/^Sold/);
  await expect(pills('Removed')).toHaveCount(4, UPLOAD);
  expect(received()).toEqual([[], [], []]);
});

test('a manager adds a portal, tests it, confirms the first upload, and prints the stock', async ({
  phone,
  people,
  context,
}) => {
  const manager = await people.newManager(FEE_SCHEDULE);
  await addAvailableFlat(manager, { ...LAWFUL, title: 'Graslin' });
  await addAvailableFlat(manager, { title: 'Sans DPE' });
  await phone.signIn(manager);
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tap(/^Portals/);
  await phone.tap('Add a portal');
  await phone.tap(/^Superimmo/);
  await phone.fill({
    'Agency id at the portal': 'port44',
    'Server address': ftp.url,
    'User name': 'journey',
    Password: 'mistyped',
  });
  await phone.tap('Save');
  await phone.sees('1 ad in the file');
  await phone.sees('1 ad left out');
  await phone.tap('Test');
  await phone.sees(/530 Login incorrect/);
  await phone.tap('Edit');
  await phone.fill({ Password: PORTAL_PASSWORD });
  await phone.tap('utf-8', 'radio');
  await phone.tap('Save');
  await phone.sees('Poliris · 4.11 · utf-8');
  await phone.tap('Test');
  await phone.sees('The connection works');
  expect(ftp.filesOf('journey')).toEqual([]);
  await phone.tap('Start publishing');
  await expect.poll(() => ftp.filesOf('journey'), UPLOAD).toEqual(['linteau_port44.zip']);

  for (let step = 0; step < 3; step += 1) await phone.back();
  await phone.tap('Print ads');
  await phone.sees('Graslin');
  await phone.tap('Choose all');
  await phone.tap('Choose the layout');
  await phone.tap('Make the PDF');
  await phone.sees('1 ad cannot be printed');
  const [printed] = await Promise.all([context.waitForEvent('page'), phone.tap('Go on with the others')]);
  await expect(printed.getByRole('heading')).toHaveText(['Graslin']);
  await expect.poll(() => manager.list('/publications?target=print&state=live')).toHaveLength(1);
});

test('a manager reaches Leboncoin in real time, adds a site, and sees what each one says', async ({
  phone,
  people,
}) => {
  const manager = await people.newManager(FEE_SCHEDULE);
  await addAvailableFlat(manager, { ...LAWFUL, title: 'Graslin' });
  const { url, signInUrl } = apis.accountFor('ubiflow-api');
  await phone.signIn(manager);
  await phone.openTab('Properties');
  await phone.tap(/Graslin/);
  await phone.openTab('Publishing');
  await phone.tap(/portal/i);
  await phone.tap('Add a portal');
  await phone.fill({ 'Name or country': 'lebon' });
  await phone.tap(/^Leboncoin/);
  await phone.tap('Real time', 'radio');
  await phone.fill({
    'Agency id at the portal': 'ag44',
    'User name': 'journey',
    Password: PORTAL_PASSWORD,
    'API address': url,
    [phone.fieldName('signInUrl')]: signInUrl,
  });
  await phone.tap('Save');
  await phone.tap(/^Sites served/);
  await phone.tap('Bien’ici', 'checkbox');
  await phone.tap('Save');
  await phone.sees('Leboncoin, Bien’ici');
  await phone.tap('Start publishing');
  await expect.poll(() => manager.list('/publications?target=leboncoin&state=live'), UPLOAD).toHaveLength(1);
  await phone.back();
  await phone.back();
  await phone.sees('Une photo au moins est exigée');
  await expect(phone.byRole('button', phone.t('publishing.seeOn', { name: 'Leboncoin' }))).toBeVisible();
});

test('nine wordy rentals fit one page of the press grid, with every mention', async ({ page }) => {
  const ad = sampleAd(
    {
      ...{ ...LEASE, energyClass: 'F', furnished: true, rentControlled: true, rentCeiling: 810, rentSupplement: 29.5 },
      ...{ city: 'Saint-Sébastien-sur-Loire', bedrooms: 2, floor: 3, lift: true },
      title: 'Grand trois pièces traversant, entièrement rénové, avec balcon et vue sur la Loire',
      description: 'Séjour lumineux, cuisine équipée, deux chambres au calme sur cour. '.repeat(8),
    },
    { agent: { selfEmployedNumber: 'Nantes 912 345 678' } },
  );
  await page.setContent(printAds({ ads: Array(9).fill(ad), layout: 'press', pictures: {}, agency: ad.agency }));
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(String(pdf).match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
  for (const mention of Object.values(ad.mentions)) await expect(page.locator('article').last()).toContainText(mention);
});
