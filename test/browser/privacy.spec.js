import { addSeller } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('merging a duplicate, then erasing the person', async ({ phone, people }) => {
  const manager = await people.newManager({ language: 'en' });
  await addSeller(manager, { phone: '0639980005' });
  await addSeller(manager, { name: 'Marchand Hélène', email: 'helene@example.org' });
  await phone.signIn(manager);
  await phone.openTab('Contacts');
  await phone.tap(/^Hélène Marchand/);
  await phone.tap('Merge a duplicate');
  await phone.tap(/^Marchand Hélène/);
  await phone.sees('After the merge');
  await phone.tap('Merge');
  await phone.tap(/^Personal data/);
  expect(await manager.list('/contacts')).toMatchObject([{ phone: '+33639980005', email: 'helene@example.org' }]);

  await phone.tap(/^Erase this person/);
  await expect(phone.button('Erase for good')).toBeDisabled();
  await phone.tap('I understand that this is final', 'switch');
  await phone.tap('Erase for good');
  await phone.sees('Person erased');
  await phone.sees('Do-not-contact fingerprint');
  await phone.tap('Close');
  await phone.sees(phone.t('contacts.empty'));
});
