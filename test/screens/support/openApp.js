import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../../App.js';
import { TEST_PASSWORD } from '../../../dev/backend/people.js';
import { createMemoryApi } from '../../../dev/memory/api.js';
import { withFaults } from '../../../dev/memory/faults.js';
import { memoryPeople } from '../../../dev/memory/people.js';
import { createPhoneBooks } from '../../../dev/memory/phoneBooks.js';
import { createPhoneFiles, createPhoneStorage } from '../../support/phoneStorage.js';

export const tap = async (name, role = 'button') =>
  void fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
export const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
export const sees = (text) => waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

/** A device for Jest. Set its `fault` to the name of one to get such answers. */
export function createTestDevice(adapter, overrides) {
  const device = {
    apiUrl: 'https://linteau.example',
    fault: null,
    transport: withFaults(adapter, () => device.fault),
    storage: createPhoneStorage(),
    files: createPhoneFiles(),
    newId: () => crypto.randomUUID(),
    languages: () => ['en'],
    network: { isOnline: async () => true, watch: () => () => {} },
    photos: { clearCache: async () => {} },
    documents: { clear: async () => {} },
    links: { open: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    crashes: { report: jest.fn(console.error) },
    maps: { available: true, Map: ({ label }) => <View aria-label={label} /> },
    DateInput: ({ children }) => children,
    ...createPhoneBooks(),
    ...overrides,
  };
  return device;
}

export async function signIn(device, { email }) {
  render(<App device={device} />);
  await type('E-mail', email);
  await type('Password', TEST_PASSWORD);
  await tap('Sign in');
  await screen.findByRole('button', { name: 'New contact' });
}

/** The whole app on the in-memory API, signed in as the manager of an agency that `furnish(manager)` has filled. */
export async function openApp({ furnish, ...overrides } = {}) {
  const api = createMemoryApi();
  const manager = await memoryPeople(api).newManager();
  const records = await furnish?.(manager);
  const device = createTestDevice(api.adapter, overrides);
  await signIn(device, manager);
  return { device, manager, records };
}
