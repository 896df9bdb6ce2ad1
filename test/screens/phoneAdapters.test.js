import { readdirSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';

// The packages' own JavaScript runs here, throwing stubs included. Only the native module under it is replaced,
// by one that notes each call, to be looked up in the Swift or the Kotlin source.

const calls = [];
const noting = (answers) =>
  Object.fromEntries(
    Object.entries(answers).map(([name, answer]) => [
      name,
      (...args) => {
        calls.push({ name, args });
        return answer?.();
      },
    ]),
  );

function nativeClass(methods = {}, statics = {}) {
  class Native {}
  Object.assign(Native.prototype, noting(methods));
  return Object.assign(Native, noting(statics));
}

const granted = () => ({ granted: true });
const TIMES = { start: '2027-01-07T09:00:00.000Z', end: '2027-01-07T10:00:00.000Z' };
const nativeEvent = () => ({
  id: '7',
  title: 'Visite',
  startDate: TIMES.start,
  endDate: TIMES.end,
  location: '',
  notes: null,
});
const calendars = [];

const NATIVE = {
  CalendarNext: {
    ExpoCalendar: nativeClass({ createEvent: nativeEvent, listEvents: () => [nativeEvent()] }),
    ExpoCalendarEvent: nativeClass({ update: null, delete: null }),
    ExpoCalendarAttendee: nativeClass(),
    ExpoCalendarReminder: nativeClass(),
    ...noting({
      requestCalendarPermissions: granted,
      getCalendarPermissions: granted,
      getCalendars: () => calendars,
      getSourcesSync: () => [
        { id: 'google', type: 'caldav', name: 'Gmail' },
        { id: 'phone', type: 'local' },
      ],
      createCalendar: () => (calendars[0] = { title: 'Linteau', allowsModifications: true }),
      getEventById: nativeEvent,
    }),
  },
  ExpoContactsNext: {
    Contact: nativeClass({ patch: null, delete: null }, { create: null, getAllDetails: () => [] }),
    ...noting({
      requestPermissionsAsync: granted,
      getPermissionsAsync: () => ({ granted: true, accessPrivileges: 'limited' }),
    }),
  },
};

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
modulesCore.requireNativeModule = (name) => NATIVE[name] ?? requireNativeModule(name);

function fieldsOf(value) {
  if (Array.isArray(value)) return value.flatMap(fieldsOf);
  if (value?.constructor !== Object) return [];
  return Object.entries(value).flatMap(([field, item]) => (item === undefined ? [] : [field, ...fieldsOf(item)]));
}

/** The functions that were called, and the fields that were sent, which the package's native side does not declare. */
function undeclaredIn(packageName) {
  const folder = `node_modules/${packageName}/${Platform.OS}`;
  const source = readdirSync(folder, { recursive: true })
    .filter((file) => /next\/.*\.(swift|kt)$/i.test(file))
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
    .join('\n');
  return calls
    .splice(0)
    .flatMap(({ name, args }) => [
      ...(source.includes(`Function("${name}")`) ? [] : [name]),
      ...fieldsOf(args).filter((field) => !new RegExp(`@Field\\s+va[rl] ${field}\\b`).test(source)),
    ]);
}

test('every call of the calendar adapter exists in expo-calendar, and none is a throwing stub', async () => {
  const { calendar } = jest.requireActual('../../src/device/calendar.js');
  const event = { title: 'Visite', ...TIMES, location: null, notes: '' };
  expect([await calendar.access({ ask: true }), await calendar.access({ ask: false })]).toEqual(['granted', 'granted']);
  await calendar.create({ ...event, timeZone: 'Europe/Paris' });
  await calendar.create(event);
  expect(await calendar.list()).toEqual([{ ...event, deviceEventId: '7' }]);
  await calendar.update('7', event);
  await calendar.remove('7');
  calendars[0].isVisible = false;
  expect(await calendar.access({ ask: false })).toBe('hidden');

  const account = Platform.select({
    ios: { sourceId: 'phone' },
    android: { accessLevel: 'owner', source: { isLocalAccount: true } },
  });
  expect(calls.filter(({ name }) => name === 'createCalendar')).toMatchObject([{ args: [account] }]);
  expect(undeclaredIn('expo-calendar')).toEqual([]);
});

test('every call of the contacts adapter exists in expo-contacts, and none is a throwing stub', async () => {
  const { addressBook } = jest.requireActual('../../src/device/addressBook.js');
  const copies = jest.requireActual('../../src/phoneSync/contactCopies.js').contactCopies({ addressBook });
  const contact = { name: 'Juliette Faure', phone: '+33639980001', email: 'juliette@example.org' };
  expect([await addressBook.access({ ask: true }), await addressBook.access({ ask: false })]).toEqual([
    'granted',
    'limited',
  ]);
  await addressBook.list();
  await copies.write(contact, 'mark');
  await copies.write(contact, 'mark', { id: '7' });
  await copies.remove({ id: '7' });

  expect(calls.slice(2).map(({ name }) => name)).toEqual(['getAllDetails', 'create', 'patch', 'delete']);
  expect(calls[2].args[0]).not.toContain(undefined);
  expect(undeclaredIn('expo-contacts')).toEqual([]);
});
