import { PRINT_LAYOUTS } from '@linteau/core/listing/printAds.js';
import { addPushAccount, FEE_SCHEDULE, LAWFUL, LEASE } from '../support/publishing.js';
import { addAvailableFlat } from '../support/records.js';
import { expect, test } from './support/fixtures.js';
import { takePicture } from './support/pictures.js';

const CLAIRE = { email: 'claire@erdre.example' };
const startingWith = (text) => new RegExp(`^${text}`);
const bringToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function openPublishingTab(phone) {
  await phone.openTab(phone.t('publishing.title'));
  await phone.sees(phone.t('publishing.targets'));
  await bringToTop(phone.byRole('tab', phone.t('publishing.title')));
}

test('a published property, and the settings', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn(CLAIRE);
  await phone.openTab(t('properties.title'));
  await phone.fill({ [t('properties.search')]: 'crebillon' });
  await phone.tap(/Graslin/);
  await openPublishingTab(phone);
  await phone.picture('publishing-tab');
  await bringToTop(phone.text(t('publishing.targets')));
  await phone.picture('publishing-sites');
  await phone.tap(t('publishing.optionsOf', { name: 'SeLoger' }));
  await phone.picture('publishing-target');
  await phone.tap(t('common.close'));
  await phone.tap(startingWith(t('publishing.versions')));
  await phone.picture('publishing-versions');
  await phone.tap(/Graslin/);
  await phone.picture('publishing-version');
  await phone.tap(t('common.close'));
  await phone.back();

  await phone.tap(t('portals.title'));
  await phone.picture('portals');
  await phone.tap(/^SeLoger/);
  await phone.picture('portals-account');
  await phone.back();
  await phone.tap(t('portals.add'));
  await phone.picture('portals-picker');
  await phone.tap(/^Superimmo/);
  await phone.picture('portals-form');
  await phone.back();
  await phone.tap(t('portals.add'));
  await phone.tap(t('portals.other'));
  await phone.tap(t('portals.collected'), 'radio');
  await phone.picture('portals-form-own');
  await phone.tap(t('portals.pushed'), 'radio');
  await phone.back();
  await phone.back();
  await phone.tap(t('publishing.optionsOf', { name: phone.label('ownTarget', 'website') }));
  await phone.tap(t('publishing.openSettings'));
  await phone.picture('portals-website');
  await phone.tap(startingWith(phone.fieldName('webhookUrl')));
  await phone.picture('portals-webhook');
});

test('real-time and foreign portals', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn(CLAIRE);
  await phone.openTab(t('more.title'));
  await phone.tap(t('settings.title'));
  await phone.tap(startingWith(t('portals.title')));
  await phone.tap(/^Leboncoin/);
  await phone.picture('portals-gateway');
  await phone.tap(startingWith(t('portals.sites')));
  await phone.sees('ParuVendu');
  await phone.picture('portals-sites');
  await phone.tap(t('common.close'));
  await phone.back();
  await phone.tap(t('portals.add'));
  await phone.fill({ [t('portals.search')]: t('portals.countries.CH') });
  await phone.tap(/^Flatfox/);
  await phone.picture('portals-form-abroad');
  await phone.back();
  await phone.tap(t('portals.add'));
  await phone.tap(/^Belles Demeures/);
  await phone.tap(t('portals.realTime'), 'radio');
  await phone.picture('portals-form-api');
});

test('publishing that needs a hand', async ({ phone, people }) => {
  const { t } = phone;
  const [standIn] = await (await people.signIn(CLAIRE.email)).list('/portal-accounts');
  const manager = await people.newManager(FEE_SCHEDULE);
  await addAvailableFlat(manager, { ...LAWFUL, title: 'Trois pièces à Graslin' });
  await addAvailableFlat(manager, { ...LAWFUL, ...LEASE, energyClass: 'G', deposit: null, title: 'Sous les toits' });
  await addPushAccount(manager, standIn, { portal: 'superimmo', username: 'agenceduport', password: 'périmé' });
  await addPushAccount(manager, standIn, { portal: 'leboncoin', username: 'agenceduport', confirmed: false });
  await manager.post('/portal-accounts', { portal: 'kyero' });
  await expect.poll(async () => (await manager.get('/today')).failingPortals, { timeout: 20_000 }).toHaveLength(1);

  await phone.signIn(manager);
  await bringToTop(phone.text(t('publishing.troubles')));
  await phone.picture('publishing-today');
  await phone.tap(startingWith(t('publishing.blockedCount', { count: 1 })));
  await phone.picture('publishing-blocked');
  await phone.tap(/Sous les toits/);
  await openPublishingTab(phone);
  await phone.picture('publishing-checklist');
  await phone.tap(startingWith(phone.fieldName('deposit')));
  await phone.picture('property-details-rental');
  await phone.back();
  await phone.tap(startingWith(phone.label('adBlock', 'lettingBan')));
  await phone.picture('publishing-override');
  await phone.tap(t('common.close'));
  await phone.back();
  await phone.back();
  await phone.openTab(t('properties.title'));
  await phone.tap(/Graslin/);
  await openPublishingTab(phone);
  await bringToTop(phone.text(t('publishing.targets')));
  await phone.picture('publishing-error');
  await phone.tap(t('portals.title'));
  for (const [name, picture] of Object.entries({ Superimmo: 'failing', Leboncoin: 'first-upload', Kyero: 'feed' })) {
    await phone.tap(startingWith(name));
    await phone.picture(`portals-${picture}`);
    await phone.back();
  }
});

test('print layouts', async ({ phone, context }) => {
  const { t } = phone;
  await phone.signIn(CLAIRE);
  await phone.openTab(t('more.title'));
  await phone.tap(t('printing.title'));
  await phone.sees(/Saint-Félix/);
  await phone.tap(t('printing.all'));
  await phone.picture('print-batch');
  await phone.tap(t('printing.next'));
  await phone.picture('print-layouts');
  for (const layout of Object.keys(PRINT_LAYOUTS)) {
    await phone.tap(phone.label('printLayout', layout), 'radio');
    const [preview] = await Promise.all([context.waitForEvent('page'), phone.tap(t('printing.preview'))]);
    await preview.waitForLoadState();
    await preview.pdf({ path: `.cache/screens/${phone.language}/print-${layout}.pdf`, preferCSSPageSize: true });
    await preview.close();
  }
});

test('public pages', async ({ phone: { page, language }, people }) => {
  const claire = await people.signIn(CLAIRE.email);
  const { pageUrl } = await claire.get('/website');
  for (const [size, viewport] of Object.entries({
    phone: { width: 390, height: 1900 },
    desk: { width: 1280, height: 1700 },
  })) {
    await page.setViewportSize(viewport);
    await page.goto(pageUrl);
    await takePicture(page, `${language}/site-list-${size}`);
    await page.getByRole('link', { name: /Graslin/ }).click();
    await takePicture(page, `${language}/site-listing-${size}`);
  }
  const [sold] = await claire.list('/properties?status=sold');
  await page.setViewportSize({ width: 390, height: 700 });
  await page.goto(new URL(`/listings/${sold.id}`, pageUrl).href);
  await takePicture(page, `${language}/site-gone`);
});
