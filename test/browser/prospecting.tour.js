import { test } from './support/fixtures.js';

const opening = (text) => new RegExp(`^${text}`);
const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView());

test.beforeEach(({ phone }) => phone.signIn({ email: 'claire@erdre.example' }));

test('the estimate', async ({ phone, context }) => {
  const { t, fieldName } = phone;
  await phone.openTab(t('more.title'));
  await phone.tap(t('estimate.title'));
  await phone.fill({
    [fieldName('surfaceM2')]: '64',
    [fieldName('rooms')]: '3',
    [fieldName('address')]: '9 r voltair nantes',
  });
  await phone.picture('estimate-form');
  await phone.tap('9 Rue Voltaire, 44000 Nantes');
  await phone.tap(t('estimate.submit'));
  await phone.picture('estimate');
  const [paper] = await Promise.all([context.waitForEvent('page'), phone.tap(t('estimate.share'))]);
  await paper.pdf({ path: `.cache/screens/${phone.language}/estimate-valuation.pdf`, preferCSSPageSize: true });
  await paper.close();
  await scrollTo(phone.text(t('estimate.comparables')));
  await phone.picture('estimate-comparables');
  await phone.back();
  await phone.tap(phone.label('propertyType', 'land'), 'radio');
  await phone.tap(t('estimate.submit'));
  await phone.picture('estimate-too-few');
  await phone.back();
  await phone.back();

  await phone.openTab(t('properties.title'));
  await phone.fill({ [t('properties.search')]: 'crebillon' });
  await phone.tap(/Graslin/);
  await phone.page.waitForLoadState('networkidle');
  await phone.openTab(t('estimate.title'));
  await phone.sees(t('estimate.refined'));
  await scrollTo(phone.byRole('tab', t('estimate.title')));
  await phone.picture('estimate-of-property');
});

test('prospecting', async ({ phone }) => {
  const { t } = phone;
  async function visit(button, picture, leave = 'common.back') {
    await phone.tap(button);
    await phone.picture(picture);
    await phone.tap(t(leave));
  }
  await scrollTo(phone.text(t('prospecting.title')));
  await phone.picture('prospecting-today');
  await phone.openTab(t('more.title'));
  await phone.tap(t('prospecting.title'));
  await phone.picture('prospecting');
  await visit(t('prospecting.newLead'), 'prospecting-lead');
  await visit(/^Beau T4/, 'prospecting-ad-cold');

  await phone.openTab(t('prospecting.tabs.callback'));
  await phone.tap(/^Appartement T3 64/);
  await phone.picture('prospecting-ad');
  await visit(t('canvassing.record'), 'prospecting-consent', 'common.close');
  await visit(t('prospecting.outcome'), 'prospecting-outcome', 'common.close');
  await visit(opening(t('prospecting.convert')), 'prospecting-convert');
  await scrollTo(phone.text(t('prospecting.log')));
  await phone.picture('prospecting-ad-log');
});

test('ad feeds and the do-not-contact list', async ({ phone }) => {
  const { t } = phone;
  await phone.tap(t('settings.title'));
  await phone.tap(opening(t('doNotContact.title')));
  await phone.picture('objections');
  await phone.tap(t('doNotContact.add'));
  await phone.picture('objections-add');
  await phone.tap(t('common.close'));
  await phone.back();

  await phone.tap(opening(t('adFeeds.title')));
  await phone.picture('ad-feeds');
  await phone.tap(t('adFeeds.test'));
  await phone.picture('ad-feeds-test');
  await phone.tap(t('common.close'));
  await phone.tap(t('adFeeds.new'));
  await phone.picture('ad-feeds-form');
  await phone.tap(t('adFeeds.mapped'), 'switch');
  await scrollTo(phone.text(phone.fieldName('format')));
  await phone.picture('ad-feeds-map');
});
