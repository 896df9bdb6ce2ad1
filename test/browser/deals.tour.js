import { test } from './support/fixtures.js';

test.beforeEach(({ phone }) => phone.signIn({ email: 'claire@erdre.example' }));

async function pictureSheet(phone, button, name) {
  await phone.tap(button);
  await phone.picture(name);
  await phone.tap(phone.t('common.close'));
}

test('enquiries', async ({ phone }) => {
  const { t } = phone;
  await phone.picture('enquiries-today');
  await phone.tap(/^Clara Joubert/);
  await phone.picture('enquiry');
  await phone.back();
  await phone.tap(t('enquiries.new'));
  await phone.picture('enquiry-form');
  await phone.back();
  await phone.openTab(t('more.title'));
  await phone.tap(t('enquiries.title'));
  await phone.picture('enquiries');
  await phone.back();
  await phone.tap(t('activity.title'));
  await phone.text(t('sales.bySource')).evaluate((heading) => heading.scrollIntoView());
  await phone.picture('deals-activity');
  await phone.back();
  await phone.tap(t('settings.title'));
  await phone.tap(new RegExp(`^${t('inbox.title')}`));
  await phone.picture('enquiries-inbox');
  await pictureSheet(phone, t('inbox.connect'), 'enquiries-mailbox');
});

test('offers and deals', async ({ phone }) => {
  const { t } = phone;
  await phone.openTab(t('more.title'));
  await phone.tap(t('deals.title'));
  await phone.picture('deals');
  await phone.tap(/Benoît Lacombe/);
  await phone.picture('deal');
  await pictureSheet(phone, `${t('common.edit')}, ${t('deals.schedule')}`, 'deal-schedule');
  await pictureSheet(phone, `${t('common.edit')}, ${phone.fieldName('feePct')}`, 'deal-money');
  await pictureSheet(phone, t('deals.complete.sale'), 'deal-completion');
  await pictureSheet(phone, t('deals.fail'), 'deal-failure');
  await phone.back();
  await phone.back();
  await phone.openTab(t('properties.title'));
  await phone.fill({ [t('properties.search')]: 'Dervallières' });
  await phone.tap(/785/);
  await phone.tap(t('offers.title'));
  await phone.picture('offers');
  await pictureSheet(phone, /Lemoine/, 'offer-steps');
  await phone.tap(t('offers.record'));
  await phone.picture('offer-form');
});
