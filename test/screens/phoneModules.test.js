import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Sentry from '@sentry/react-native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { withOverlays } from '../../src/components/Overlay.js';
import { createCrashReporter } from '../../src/device/crashes.js';
import { DateInput } from '../../src/device/DateInput.js';
import { photos } from '../../src/device/photos.js';
import { i18n } from '../../src/i18n/index.js';
import { SessionContext } from '../../src/queries/session.js';
import { tap } from './support/openApp.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));

test.each([
  ['date', '2027-03-27', new Date(2027, 2, 28, 12), '2027-03-28'],
  ['time', '09:00', new Date(2001, 0, 15, 0, 5), '00:05'],
])('the system’s %s picker gives back text', async (mode, value, picked, expected) => {
  const [onChange, { open }] = [jest.fn(), DateTimePickerAndroid];
  const children = <DateInput mode={mode} value={value} label="When" onChange={onChange} />;
  render(<SessionContext value={{}}>{withOverlays({ children })}</SessionContext>);
  await tap('When');

  const picker = Platform.OS === 'ios' ? screen.UNSAFE_getByType(DateTimePicker).props : open.mock.lastCall[0];
  act(() => picker.onValueChange({}, picked));
  if (Platform.OS === 'ios') await tap(i18n.t('common.done'));
  await waitFor(() => expect(onChange.mock.calls).toEqual([[expected]]));
});

test('Sentry starts only with a DSN, and keeps no trail of requests', () => {
  createCrashReporter(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
  const [dsn, error] = ['https://key@sentry.example/1', new Error('A bug')];
  createCrashReporter(dsn).report(error);
  expect(Sentry.init).toHaveBeenCalledWith({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('a camera that is closed gives no photo, and one whose storage is refused counts as refused', async () => {
  launchCameraAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect([await photos.pick('camera', 1), await photos.pick('camera', 1)]).toEqual([[], null]);
});
