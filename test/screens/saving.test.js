import { screen } from '@testing-library/react-native';
import { addFlat, addSeller } from '../support/records.js';
import { openApp, sees, tap, type } from './support/openApp.js';

async function enterContact(name) {
  await tap('New contact');
  await type('Name', name);
  await tap('Save');
}

test('bad input is named beside its field, and the form keeps what was typed', async () => {
  await openApp();
  await tap('New property');
  await type('Price', 'cheap');
  await type('Surface', '64,5');
  await type('Rooms', '51');
  await tap('Save');
  await sees('Enter a number');
  await sees('Must be at most 50');
  expect(screen.getByLabelText('Surface')).toHaveDisplayValue('64,5');
});

test('a 5xx offers a retry, and a 401 returns to Sign-in', async () => {
  const { device } = await openApp({ furnish: addSeller });
  device.fault = 500;
  await tap('Contacts', 'tab');
  await sees('This could not be loaded');
  device.fault = null;
  await tap('Try again');
  await sees('Hélène Marchand');
  device.fault = 401;
  await tap('Properties', 'tab');
  await sees(/^Please sign in again/);
});

test('a slow answer does not keep the form open', async () => {
  const { device } = await openApp();
  device.fault = 'slow';
  await enterContact('Paul Lacave');
  await sees('Pending sync');
});

test('a full phone says so, and keeps the form open', async () => {
  const { device } = await openApp({ crashes: { report: () => {} } });
  device.storage.capacity = 0;
  await enterContact('Paul Lacave');
  await sees(/storage is full/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paul Lacave');
});

test('Fix reopens a refused record on what was typed', async () => {
  const { device, manager } = await openApp();
  device.fault = 'offline';
  await enterContact('Paul Lacave');
  await sees('Pending sync');
  await tap('Back');
  await tap('1 change not sent yet');
  device.fault = 409;
  await tap('Sync now');
  await sees('Not saved');
  device.fault = null;
  await tap('Fix');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Paul Lacave');
  await type('Name', 'Paul Lacave-Roy');
  await tap('Save');
  await sees('Everything is in sync');
  expect(await manager.list('/contacts')).toMatchObject([{ name: 'Paul Lacave-Roy' }]);
});

test('a new password needs a connection, and never enters the queue', async () => {
  const { device } = await openApp();
  await tap('Settings');
  await tap(/^Password/);
  device.fault = 'offline';
  await type('Current password', 'the old passphrase');
  await type(/^New password/, 'the new passphrase');
  await tap('Change the password');
  await sees(/This needs a connection/);
  expect([...device.storage.rows.values()].join()).not.toContain('passphrase');
});

test('a mandate needs a connection, never fires later, syncs its seller first, and survives a lost answer', async () => {
  const { device, manager } = await openApp({ furnish: addFlat });
  await tap('New mandate');
  await tap('Property');
  await tap(/Flat, 3/);
  device.fault = 'offline';
  await tap('Seller');
  await enterContact('Hélène Marchand');
  await screen.findByRole('button', { name: 'Seller, Hélène Marchand' });
  await type('Fee', '5');
  await tap('Enter in the register');
  await sees(/This needs a connection/);
  expect([...device.storage.rows.values()].join()).not.toContain('/mandates');

  device.fault = ({ url }) => url === '/mandates' && 'lost';
  await tap('Enter in the register');
  await screen.findByRole('button', { name: 'Try again' });
  device.fault = null;
  await tap('Try again');
  await sees(/^Entered under no\. 1/);
  expect(await manager.list('/mandates')).toMatchObject([{ number: 1, sellers: [{ name: 'Hélène Marchand' }] }]);
});
