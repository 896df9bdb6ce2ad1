import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Linking, Modal, Platform, StyleSheet } from 'react-native';
import App from '../../App.js';
import { toast } from '../../src/components/index.js';
import { links } from '../../src/device/links.js';
import TabNavigator from '../../src/navigation/TabNavigator.js';
import SignUpScreen from '../../src/screens/entrance/SignUpScreen.js';
import { addSeller } from '../support/records.js';
import { createTestDevice, openApp, sees, tap, type } from './support/openApp.js';

// What a phone does and a browser does not: the back button, the keyboard, and modals in windows of their own.

const KEYBOARD = 300;
const modals = () => screen.UNSAFE_queryAllByType(Modal);

/** Android hands its back button to the topmost modal, and otherwise to the navigator. */
const pressBack = () =>
  act(async () => {
    if (modals().length > 0) modals().at(-1).props.onRequestClose();
    else screen.UNSAFE_getByType(TabNavigator).props.navigation.dispatch({ type: 'GO_BACK', source: undefined });
  });

const raiseKeyboard = () =>
  act(() =>
    DeviceEventEmitter.emit(Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }), {
      endCoordinates: { height: KEYBOARD },
    }),
  );

const roomUnder = (node) =>
  node ? Math.max(StyleSheet.flatten(node.props.style)?.paddingBottom ?? 0, roomUnder(node.parent)) : 0;

async function openCallSheet() {
  await openApp({ furnish: addSeller });
  await tap('Contacts', 'tab');
  await tap(/Hélène Marchand/);
  await tap('Log a call');
}

test('a form stays above the keyboard, and the back button asks before its text is lost', async () => {
  await openApp();
  await tap('New contact');
  await type('Name', 'Paul Lacave');
  raiseKeyboard();
  expect(roomUnder(screen.getByRole('button', { name: 'Save' }))).toBeGreaterThanOrEqual(KEYBOARD);

  await pressBack();
  expect(modals()).toHaveLength(1);
  await pressBack();
  expect(modals()).toHaveLength(0);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paul Lacave');
});

test('a sheet stays above the keyboard, and the back button closes it unless it holds text', async () => {
  await openCallSheet();
  await pressBack();
  expect(modals()).toHaveLength(0);

  await tap('Log a call');
  await type('Note', 'Rappeler lundi');
  raiseKeyboard();
  expect(roomUnder(screen.getByLabelText('Note'))).toBeGreaterThanOrEqual(KEYBOARD);
  await pressBack();
  expect(modals()).toHaveLength(2);
  await pressBack();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rappeler lundi');
});

test('on iOS, a sheet starts to close only once the dialog over it has gone', async () => {
  await openCallSheet();
  await type('Note', 'Rappeler lundi');
  await pressBack();
  const leavesAtOnce = Modal.getMockImplementation();
  Modal.mockImplementation(({ children }) => children);
  await tap('Discard');
  await act(async () => {});

  const stages = [];
  while (modals().length > 0) {
    stages.push(modals().map(({ props }) => props.visible));
    await act(async () => modals().at(-1).props.onDismiss());
  }
  Modal.mockImplementation(leavesAtOnce);
  expect(stages).toEqual(Platform.select({ ios: [[true, false], [false]], android: [] }));
});

test('a toast shows over an open sheet, outlasts it, and is read aloud', async () => {
  await openCallSheet();
  act(() => toast.failed('Not sent'));
  expect(within(modals()[0]).getByText('Not sent')).toBeOnTheScreen();
  await pressBack();
  expect([modals().length, screen.getAllByText('Not sent').length]).toEqual([0, 1]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not sent');
});

test('a call that the phone does not place is neither logged nor reported as a crash', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:+33639980001'));
  const { device } = await openApp({ links, furnish: (manager) => addSeller(manager, { phone: '0639980001' }) });
  await tap('Contacts', 'tab');
  await tap('Call Hélène Marchand');
  await sees('The call was not placed.');
  await waitFor(() => expect([modals(), device.crashes.report.mock.calls]).toEqual([[], []]));
});

test('back from the code step returns to the sign-up form as it was typed', async () => {
  const accepting = async () => ({ status: 200, headers: {}, data: {} });
  render(<App device={createTestDevice(accepting)} />);
  await tap(/Create an account/);
  await type('E-mail', 'camille@example.org');
  await type('Password', 'a long password');
  await type(/name/i, 'Camille Martin');
  await tap(/code/i);
  await screen.findByLabelText('Code');

  await act(async () => screen.UNSAFE_getByType(SignUpScreen).props.navigation.goBack());
  expect(screen.getByLabelText(/name/i)).toHaveDisplayValue('Camille Martin');
});
