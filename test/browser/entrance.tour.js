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
});
