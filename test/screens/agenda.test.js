import { screen, waitFor } from '@testing-library/react-native';
import { addSeller } from '../support/records.js';
import { openApp, sees, tap, type } from './support/openApp.js';

test('with no signal, a task opens from Today and is finished, and the next one shows at once', async () => {
  const furnish = (client) => client.post('/tasks', { title: 'Ask for the plans', dueAt: '2020-01-06T09:00:00Z' });
  const { device, manager } = await openApp({ furnish });
  device.fault = 'offline';
  await tap(/^Ask for the plans/);
  await tap('Finish the task');
  await tap('Book the next one', 'switch');
  await type('Next task', 'Send the plans');
  await tap('Mark as done');
  await sees('Reopen the task');
  await tap('Back');
  await sees('Send the plans');
  expect(screen.getByLabelText('0 Tasks due')).toBeOnTheScreen();

  device.fault = null;
  await tap('1 change not sent yet');
  await tap('Sync now');
  await sees('Everything is in sync');
  expect(await manager.list('/tasks')).toMatchObject([{ state: 'done' }, { title: 'Send the plans', state: 'open' }]);
});

test('a booking starts from a contact and reaches the phone’s calendar, which signing out offers to clear', async () => {
  const { device } = await openApp({ furnish: addSeller });
  await tap('Calendar', 'tab');
  await tap('Sync to phone', 'switch');
  await tap('Contacts', 'tab');
  await tap(/Hélène Marchand/);
  await tap('Book a time');
  await tap('Save');
  await waitFor(async () =>
    expect(await device.calendar.list()).toMatchObject([{ title: 'Estimation · Hélène Marchand' }]),
  );

  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  await tap('Back');
  await tap('Today', 'tab');
  await tap('Settings');
  await tap('Sign out');
  await tap('Remove the copies');
  await screen.findByLabelText('Password');
  expect(await device.calendar.list()).toEqual([]);
});
