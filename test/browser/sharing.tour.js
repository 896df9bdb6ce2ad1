import { startAdFeeds } from '../../dev/servers/adFeeds.js';
import { kyero } from '../../server/features/publishing/formats/kyero.js';
import { fileOf, SAMPLE_ADS } from '../support/sampleAds.js';
import { test } from './support/fixtures.js';

const CLAIRE = { email: 'claire@erdre.example' };

async function openSharedListings(phone, person) {
  await phone.signIn(person);
  await phone.openTab(phone.t('more.title'));
  await phone.tap(phone.t('sharing.title'));
  return {
    t: phone.t,
    row: (text) => phone.tap(new RegExp(`^${text}`)),
    scrollTo: (text) => phone.byRole('heading', text).evaluate((element) => element.scrollIntoView()),
    async glance(button, name) {
      await phone.tap(button);
      await phone.picture(name);
      await phone.tap(phone.t('common.close'));
    },
  };
}

test('shared listings', async ({ phone }) => {
  const { t, scrollTo, glance } = await openSharedListings(phone, CLAIRE);
  await phone.picture('shared-in');
  await glance(t('sharing.filters'), 'shared-filters');
  await phone.tap(/tramway/);
  await phone.picture('shared-listing');
  await scrollTo(t('sharing.holder'));
  await phone.picture('shared-listing-holder');
  await scrollTo(t('sharing.yourBuyers'));
  await phone.picture('shared-listing-buyers');
  await phone.tap(/^François Garnier/);
  await phone.picture('shared-match');
  await phone.tap(t('viewingRequests.ask'));
  await phone.picture('viewing-request-form');
  await phone.back();
  await phone.back();
  await phone.tap(t('properties.showMap'));
  await phone.picture('shared-map');
  await phone.tap(t('position.count', { count: 1 }));
  await phone.picture('shared-map-spot');
  await phone.tap(t('common.close'));
  await phone.tap(t('properties.showList'));
  await phone.fill({ [t('sharing.search')]: 'pornic' });
  await phone.tap(/Villa/);
  await phone.picture('shared-listing-outside');
  await phone.back();
  await phone.tap(t('common.clear'));
  await phone.openTab(t('sharing.tabs.out'));
  await phone.picture('shared-out');
});

test('viewing requests', async ({ phone }) => {
  const { t, glance } = await openSharedListings(phone, CLAIRE);
  await phone.openTab(t('sharing.tabs.viewings'));
  await phone.picture('viewing-requests');
  await phone.tap(/tramway/);
  await phone.picture('viewing-request-accepted');
  await phone.back();
  await phone.tap(/Terrasse/);
  await phone.picture('viewing-request-received');
  await glance(t('viewingRequests.actions.accepted'), 'viewing-request-answer');
  await phone.tap(/^Terrasse/);
  const sharingRow = new RegExp(`^${phone.fieldName('sharedScope')}`);
  await phone.button(sharingRow).scrollIntoViewIfNeeded();
  await phone.picture('viewing-request-property');
  await glance(sharingRow, 'viewing-request-scope');
});

test('partners and groupings', async ({ phone }) => {
  const { t, row, glance } = await openSharedListings(phone, CLAIRE);
  await phone.tap(t('partners.title'));
  await phone.picture('partners');
  await glance(t('partners.invite'), 'partners-invite');
  await glance(t('groupings.found'), 'partners-found');
  await row('Exclusivités');
  await phone.picture('partners-grouping');
  await glance(/^\w{5}-\w{5}/, 'partners-code');
  await phone.tap(t('partners.endings.membership.action'));
  await phone.picture('partners-leave');
});

test('a first partner, and an outside grouping', async ({ phone, people }) => {
  const [manager, inviter] = await Promise.all([
    people.newManager(),
    people.newManager({ name: 'Cabinet Saint-Nicolas' }),
  ]);
  await manager.patch('/sharing', { defaultScope: 'grouping' });
  const { t, row } = await openSharedListings(phone, manager);
  await phone.picture('partners-nothing-shared');
  await phone.tap(t('sharing.setUp'));
  await phone.picture('partners-none');
  await row(t('partners.enterCode'));
  await phone.fill({ [phone.fieldName('code')]: (await inviter.post('/partners/invites')).code });
  await phone.picture('partners-enter-code');
  await phone.tap(t('partners.seeInvite'));
  await phone.picture('partners-invitation');
  await phone.tap(t('common.close'));

  await phone.tap(t('outsideGroupings.add'));
  await phone.picture('outside-add');
  await row(t('outsideGroupings.send'));
  await phone.picture('outside-send');
  await phone.back();

  const server = await startAdFeeds();
  let file = String(await fileOf(kyero, [SAMPLE_ADS.land, SAMPLE_ADS.rental, SAMPLE_ADS.underOffer])).replace(
    'EUR',
    'GBP',
  );
  await phone.tap(t('outsideGroupings.add'));
  await row(t('outsideGroupings.receive'));
  await phone.picture('outside-receive');
  await phone.fill({
    [phone.fieldName('name')]: 'Fichier Presqu’île',
    [phone.fieldName('feedAddress')]: server.serve(() => file),
  });
  await phone.tap(t('common.save'));
  await phone.sees(t('outsideGroupings.lastRead'));
  file = file.slice(0, -300);
  await phone.tap(t('outsideGroupings.pull'));
  await phone.sees(t('outsideGroupings.stockKept'));
  await phone.picture('outside-broken');
  await server.close();
});
