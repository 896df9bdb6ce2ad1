import { screen } from '@testing-library/react-native';
import { addSeller } from '../support/records.js';
import { openApp, sees, tap, type } from './support/openApp.js';

test('a text shows its parts, needs a connection, keeps what was typed, and leaves once', async () => {
  const { device, manager } = await openApp({
    furnish: (client) => addSeller(client, { phone: '0639980001', consentSms: true }),
  });
  await tap('Contacts', 'tab');
  await tap(/^Hélène Marchand/);
  await tap('Message');
  await type('Text', `À bientôt, {{ contact.name }} ${'!'.repeat(40)}`);
  device.fault = 'offline';
  await tap('Preview');
  await sees(/This needs a connection/);
  expect(screen.getByLabelText('Text')).toHaveDisplayValue(/bientôt/);

  device.fault = ({ url, method }) => url === '/messages' && method === 'post' && 'lost';
  await tap('Try again');
  await sees('2 SMS parts');
  await tap('Send');
  await screen.findByRole('button', { name: 'Try again' });
  device.fault = null;
  await tap('Try again');
  await sees('Message queued');
  expect(await manager.list('/messages')).toMatchObject([{ channel: 'sms', parts: 2 }]);
});
