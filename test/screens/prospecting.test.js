import { screen } from '@testing-library/react-native';
import { openApp, sees, tap, type } from './support/openApp.js';

test('with no signal, a lead is added and given a callback, and cannot be dialled without consent', async () => {
  const { device } = await openApp();
  await tap('More', 'tab');
  await tap('Prospecting');
  await sees('No ads yet');
  device.fault = 'offline';
  await tap('New lead');
  await type('Title', 'Sign on a balcony');
  await type('Phone', '06 39 98 00 01');
  await tap('Save');
  await sees(/^No consent to call/);
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();

  await tap('Record the outcome');
  await tap('Callback', 'radio');
  await tap('Tomorrow', 'radio');
  await tap('Save');
  await sees(/^Callback · /);
  await sees('Pending sync');
});
