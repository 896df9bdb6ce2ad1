import { act, screen } from '@testing-library/react-native';
import { i18n, restoreLanguage } from '../../src/i18n/index.js';
import TabNavigator from '../../src/navigation/TabNavigator.js';
import { createPhoneStorage } from '../support/phoneStorage.js';
import { addFlat } from '../support/records.js';
import { openApp, sees, tap, type } from './support/openApp.js';

test('the language follows the phone until one is chosen, which then outlasts a restart', async () => {
  await restoreLanguage({ storage: createPhoneStorage(), languages: () => ['br', 'fr', 'en'] });
  expect(i18n.language).toBe('fr');

  const { device } = await openApp();
  await tap('Settings');
  await tap('Français', 'radio');
  await sees('Réglages');
  await act(() => restoreLanguage(device));
  expect(i18n.language).toBe('fr');
});

test('a deposit over its cap is warned of as it is typed', async () => {
  const { records } = await openApp({
    furnish: (manager) => addFlat(manager, { transaction: 'rent', price: 890, rentCharges: 60, furnished: false }),
  });
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  act(() => navigation.navigate('PropertyDetailsForm', { id: records.id, field: 'deposit' }));
  await type('Deposit', '1 660');
  await sees('The law caps this deposit at €830.');
  await type('Deposit', '830');
  expect(screen.queryByText(/The law caps/)).toBeNull();
});
