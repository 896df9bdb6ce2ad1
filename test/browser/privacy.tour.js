import { addFlat, addMandate, addSeller } from '../support/records.js';
import { test } from './support/fixtures.js';

test('personal data', async ({ phone, people }) => {
  const { t } = phone;
  const starting = (key) => new RegExp(`^${t(key)}`);
  const manager = await people.newManager();
  const lastActivityAt = '2022-05-12T10:00:00Z';
  const seller = await addSeller(manager, {
    phone: '0639980005',
    consentSms: true,
    consentSource: 'written',
    lastActivityAt,
  });
  await addMandate(manager, await addFlat(manager), { sellerContactId: seller.id, endDate: '2022-06-30' });
  await addSeller(manager, {
    name: 'Marchand Hélène',
    email: 'helene@example.org',
    phone: '0639980006',
    lastActivityAt,
  });
  await addSeller(manager, { name: 'Jean-Baptiste de La Rochebrochard', lastActivityAt });

  await phone.signIn(manager);
  await phone.openTab(t('more.title'));
  await phone.tap(t('settings.title'));
  await phone.tap(starting('privacy.title'));
  await phone.picture('privacy-review');
  await phone.tap(/^Hélène Marchand/);
  await phone.picture('privacy-contact');
  await phone.tap(t('merging.title'));
  await phone.picture('privacy-merge');
  await phone.tap(/^Marchand Hélène/);
  await phone.picture('privacy-merge-outcome');
  await phone.tap(t('merging.confirm'));
  await phone.tap(starting('privacy.title'));
  await phone.picture('privacy-choices');
  await phone.tap(starting('erasure.title'));
  await phone.tap(t('erasure.understood'), 'switch');
  await phone.picture('privacy-erase');
  await phone.tap(t('erasure.confirm'));
  await phone.sees(t('erasure.done'));
  await phone.picture('privacy-erased');
  await phone.tap(t('common.close'));
  await phone.text(t('privacy.erasures')).click();
  await phone.picture('privacy-erasures');
  await phone.tap(/Camille Martin/);
  await phone.picture('privacy-receipt');
});
