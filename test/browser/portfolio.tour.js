import { test } from './support/fixtures.js';

test.beforeEach(({ phone }) => phone.signIn({ email: 'claire@erdre.example' }));

test('properties', async ({ phone }) => {
  const { t } = phone;
  await phone.picture('today');
  await phone.tap(new RegExp(`^\\d+ ${t('matches.newCount', { count: 1 })}`));
  await phone.picture('matches');
  await phone.back();
  await phone.openTab(t('properties.title'));
  await phone.openTab(t('properties.tabs.available'));
  await phone.picture('properties');
  await phone.tap(t('properties.showMap'));
  await phone.picture('properties-map');
  await phone.tap(t('properties.showList'));
  await phone.tap(t('properties.new'));
  await phone.fill({ [phone.fieldName('address')]: '8 rue du Moulin, Saint-Séb' });
  await phone.picture('property-form');
  await phone.back();
  await phone.tap(t('form.leave'));
  await phone.fill({ [t('properties.search')]: 'crebillon' });
  await phone.tap(/Graslin/);
  await phone.picture('property');
  await phone.tap(t('properties.changeStatus'));
  await phone.picture('property-status');
  await phone.tap(t('common.close'));
  await phone.tap(/Crébillon/);
  await phone.picture('property-pin');
  await phone.tap(t('common.close'));
  await phone.tap(t('photos.manage'));
  await phone.picture('property-photos');
  await phone.tap(t('photos.number', { number: 2 }));
  await phone.picture('property-gallery');
  await phone.tap(t('common.close'));
  await phone.back();
  await phone.button(/Juliette Faure/).scrollIntoViewIfNeeded();
  await phone.picture('property-matches');
  await phone.openTab(t('history.title'));
  await phone.text(t('history.created')).scrollIntoViewIfNeeded();
  await phone.picture('property-history');
  await phone.tap(new RegExp(`^${t('details.title')}`));
  await phone.picture('property-details');
  await phone.tap(`${t('common.edit')}, ${t('details.sections.ad')}`);
  for (const section of ['ad', 'layout', 'energy', 'coOwnership']) {
    await phone.openTab(t(`details.sections.${section}`));
    await phone.picture(`property-details-${section}`);
  }
});

test('contacts', async ({ phone }) => {
  const { t } = phone;
  await phone.openTab(t('contacts.title'));
  await phone.picture('contacts');
  await phone.tap(t('contacts.new'));
  await phone.fill({ [phone.fieldName('name')]: 'Faure Juliette' });
  await phone.picture('contact-form');
  await phone.tap(t('contacts.openExisting', { name: 'Juliette Faure' }));
  await phone.picture('contact');
  await phone.tap(new RegExp(`^${t('consent.title')}`));
  await phone.picture('contact-consent');
  await phone.tap(t('common.close'));
  await phone.tap(t('calls.call'));
  await phone.picture('contact-call');
  await phone.tap(t('common.close'));
  await phone.tap(/Graslin/);
  await phone.picture('contact-match');
  await phone.tap(t('common.close'));
  await phone.picture('contact-matches');
  await phone.tap(t('matches.map'));
  await phone.picture('contact-matching-map');
  await phone.back();
  await phone.tap(/220.000/);
  await phone.picture('contact-search');
  await phone.tap(t('searches.draw'));
  await phone.picture('contact-search-area');
});

test('register and settings', async ({ phone }) => {
  const { t } = phone;
  await phone.openTab(t('more.title'));
  await phone.picture('more');
  await phone.tap(t('mandates.title'));
  await phone.picture('mandates');
  await phone.tap(t('mandates.new'));
  await phone.picture('mandate-form');
  await phone.back();
  await phone.page
    .getByRole('button', { name: /^N(o\.|°) \d/ })
    .first()
    .click();
  await phone.picture('mandate');
  for (const action of ['amend', 'cancel']) {
    await phone.tap(t(`mandates.${action}`));
    await phone.picture(`mandate-${action}`);
    await phone.tap(t('common.close'));
  }
  await phone.back();
  await phone.back();
  await phone.tap(t('settings.title'));
  await phone.picture('settings');
  for (const [name, key] of Object.entries({
    profile: 'profile.title',
    password: 'profile.password',
    agency: 'agencyForm.title',
    health: 'health.title',
  })) {
    await phone.tap(new RegExp(`^${t(key)}`));
    await phone.picture(`settings-${name}`);
    await phone.back();
  }
  await phone.tap(new RegExp(`^${t('team.title')}`));
  await phone.picture('settings-team');
  await phone.tap(t('team.invite'));
  await phone.picture('settings-invite');
  await phone.tap(t('common.close'));
  await phone.tap(/^Karim/);
  await phone.tap(t('team.actions.handover'));
  await phone.picture('settings-handover');
});
