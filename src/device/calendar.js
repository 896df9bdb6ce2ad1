import { isRunningInExpoGo } from 'expo';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { BRAND } from '@linteau/core/brand.js';
import { later } from '@linteau/core/dates.js';

const NAME = 'Linteau';
// iOS searches four years at most.
const SEARCHED_DAYS = 730;

const ownCalendars = async () =>
  (await getCalendars(EntityTypes.EVENT)).filter(
    ({ title, allowsModifications }) => title === NAME && allowsModifications,
  );

// The default account will not do, since Google's and Exchange's take no new calendar from an app.
function account() {
  if (Platform.OS === 'android') {
    return {
      name: NAME,
      ownerAccount: NAME,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { name: NAME, isLocalAccount: true },
    };
  }
  const sources = getSourcesSync();
  const iCloud = sources.find(({ type, name }) => type === SourceType.CALDAV && name === 'iCloud');
  return {
    entityType: EntityTypes.EVENT,
    sourceId: (iCloud ?? sources.find(({ type }) => type === SourceType.LOCAL))?.id,
  };
}

const ownCalendar = async () =>
  (await ownCalendars())[0] ?? createCalendar({ title: NAME, color: BRAND.navy, ...account() });

const toDetails = ({ start, end, ...details }) => ({ ...details, startDate: new Date(start), endDate: new Date(end) });

const toEvent = ({ id, title, startDate, endDate, location, notes }) => ({
  deviceEventId: id,
  title,
  start: new Date(startDate).toISOString(),
  end: new Date(endDate).toISOString(),
  location: location || null,
  notes: notes ?? '',
});

/** The app's own calendar on the phone. An event is `{deviceEventId, title, start, end, location, notes}`. */
export const calendar = {
  /** `granted`, or why not. */
  async access({ ask }) {
    if (isRunningInExpoGo()) return 'unavailable';
    const { granted } = await (ask ? requestCalendarPermissions() : getCalendarPermissions());
    if (!granted) return 'denied';
    // Android lists no event of a hidden calendar, so every one would be made again.
    return (await ownCalendars()).some(({ isVisible }) => isVisible === false) ? 'hidden' : 'granted';
  },

  async list() {
    const [from, to] = [-SEARCHED_DAYS, SEARCHED_DAYS].map((days) => new Date(later(new Date(), days, 'day')));
    const lists = await Promise.all((await ownCalendars()).map((own) => own.listEvents(from, to)));
    return lists.flat().map(toEvent);
  },

  create: async (event) => (await ownCalendar()).createEvent(toDetails(event)),
  update: async (deviceEventId, event) => (await ExpoCalendarEvent.get(deviceEventId)).update(toDetails(event)),
  remove: async (deviceEventId) => (await ExpoCalendarEvent.get(deviceEventId)).delete(),
};
