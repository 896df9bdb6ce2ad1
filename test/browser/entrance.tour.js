import { freshEmail, TEST_PASSWORD } from '../../dev/backend/people.js';
import { test } from './support/fixtures.js';

test('entrance and a new agency', async ({ phone, people, page }) => {
  const { t, fieldName } = phone;
  const email = freshEmail('c');
  await page.goto('/');
  await phone.picture('entrance-sign-in');
  await phone.tap(t('entrance.forgot'));
  await phone.picture('entrance-reset');
  await phone.back();
  await phone.tap(t('entrance.signUp'));
  await phone.fill({
    [fieldName('displayName')]: 'Camille Martin',
    [fieldName('email')]: email,
    [fieldName('password')]: 'short',
  });
  await phone.tap(t('entrance.sendCode'));
  await phone.picture('entrance-sign-up');
  await phone.fill({ [fieldName('password')]: TEST_PASSWORD });
  await phone.tap(t('entrance.sendCode'));
  await phone.fill({ [fieldName('code')]: await people.codeSentTo(email) });
  await phone.picture('entrance-code');
  await phone.tap(t('entrance.confirm'));
  await phone.fill({ [t('join.create.field')]: 'Agence Graslin' });
  await phone.picture('entrance-join');
  await phone.tap(t('join.create.submit'));
  await phone.sees(t('today.start.title'));
  await phone.picture('state-empty-today');
  await phone.openTab(t('properties.title'));
  await phone.picture('state-empty-properties');

  await phone.flip('fault', 'slow');
  await phone.openTab(t('contacts.title'));
  await phone.picture('state-loading');
  await phone.flip('fault', 'offline');
  await phone.tap(t('contacts.new'));
  await phone.fill({ [fieldName('name')]: 'Paul Lacave' });
  await phone.tap(t('common.save'));
  await phone.sees(t('sync.pending'));
  await phone.picture('state-offline-contact');
  await phone.back();
  await phone.openTab(t('more.title'));
  await phone.tap(t('mandates.title'));
  await phone.picture('state-failed');
  await phone.back();
  await phone.tap(t('sync.count', { count: 1 }));
  await phone.flip('fault', '409');
  await phone.tap(t('sync.now'));
  await phone.picture('state-sync');
});
