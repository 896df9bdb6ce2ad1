import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from '../../dev/memory/api.js';
import { memoryPeople } from '../../dev/memory/people.js';
import { addAvailableFlat } from '../support/records.js';
import { createTestDevice, sees, signIn, tap } from './support/openApp.js';

test('the checklist opens the missing field, and filling it puts the ad live', async () => {
  const api = createMemoryApi();
  const manager = await memoryPeople(api).newManager({ feeScheduleUrl: 'https://port.example/honoraires' });
  await addAvailableFlat(manager, { title: 'Graslin', climateClass: 'B', energyCostMin: 980, energyCostYears: [2023] });
  await signIn(createTestDevice(api.adapter), manager);
  await tap(/^Properties/, /button|tab/);
  await tap(/Graslin/);
  await tap('Publishing', 'tab');
  await sees('Missing: Energy class');
  fireEvent.press(screen.getByText('Energy class'));
  fireEvent.press((await screen.findAllByRole('radio', { name: 'D' }))[0]);
  await tap('Save');
  await sees('Live');
  expect(screen.queryByText('Required before the ad can go out')).toBeNull();
});
