import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import TabNavigator from '../../src/navigation/TabNavigator.js';
import { addBuyer, addSeller } from '../support/records.js';
import { openApp, sees, tap, type } from './support/openApp.js';

const navigation = () => screen.UNSAFE_getByType(TabNavigator).props.navigation;
const openScreens = () =>
  navigation()
    .getState()
    .routes.map(({ name }) => name);
const goTo = (...route) => act(async () => navigation().navigate(...route));

/** Both taps land before the screen is drawn again. */
async function tapTwice(name) {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  await act(async () => [button, button].forEach((target) => fireEvent.press(target)));
}

test('a double tap opens one screen, goes one step back, and dials once', async () => {
  const { device } = await openApp({ furnish: (manager) => addSeller(manager, { phone: '06 39 98 00 01' }) });
  await tap('Contacts', 'tab');
  await tapTwice(/^Hélène Marchand/);
  await tap('Edit');
  expect(openScreens()).toEqual(['Tabs', 'Contact', 'ContactForm']);
  await tapTwice('Back');
  expect(openScreens()).toEqual(['Tabs', 'Contact']);
  await tapTwice('Call');
  expect(device.links.open).toHaveBeenCalledTimes(1);
});

test('removing a record from its form does not ask about what was typed there', async () => {
  const { manager, records: buyer } = await openApp({ furnish: addBuyer });
  const [search] = await manager.list(`/criteria?contactId=${buyer.id}`);
  await goTo('SearchForm', { contactId: buyer.id, id: search.id });
  await tap('House', 'checkbox');
  await tap('Remove');
  await screen.findByRole('button', { name: 'Cancel' });
  await tap('Remove');
  await waitFor(() => expect(openScreens()).toEqual(['Tabs']));
});

test('the same note, written twice with no signal, is logged twice', async () => {
  const {
    device,
    manager,
    records: ad,
  } = await openApp({ furnish: (client) => client.post('/ads', { title: 'Panneau' }) });
  device.fault = ({ method }) => method === 'patch' && 'offline';
  await goTo('PrivateAd', { id: ad.id });
  for (const note of ['No answer', 'No answer']) {
    await tap(/outcome/i);
    await type('Note', note);
    await tap('Save');
    await waitFor(() => expect(screen.queryAllByLabelText('Note').length).toBe(0));
  }
  device.fault = null;
  await goTo('Sync');
  await sees('Everything is in sync');
  expect((await manager.get(`/ads/${ad.id}`)).log.map(({ note }) => note)).toEqual(['No answer', 'No answer']);
});

test('records that only the phone holds name their contact, and show under no other, after a restart too', async () => {
  const { device, records: seller } = await openApp({ furnish: addSeller });
  await tap('Contacts', 'tab');
  await sees('Hélène Marchand');
  await waitFor(() => expect([...device.storage.rows.values()].join()).toContain('Hélène Marchand'));
  device.fault = 'offline';
  for (const route of [['AppointmentForm'], ['EnquiryForm', { defaults: { contactId: seller.id } }]]) {
    await goTo(...route);
    await tap('Save');
    await waitFor(() => expect(openScreens()).toEqual(['Tabs']));
  }

  screen.unmount();
  render(<App device={device} />);
  await screen.findByRole('button', { name: 'New contact' });
  await goTo('Contact', { id: seller.id, tab: 'appointments' });
  await sees('Hélène Marchand');
  expect(screen.queryAllByText('Pending sync')).toHaveLength(0);
  await goTo('Enquiries');
  expect(screen.getByText('Hélène Marchand')).toBeOnTheScreen();
});
