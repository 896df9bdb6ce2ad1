import activity from '../screens/activity/index.js';
import calendar from '../screens/calendar/index.js';
import contacts from '../screens/contacts/index.js';
import deals from '../screens/deals/index.js';
import enquiries from '../screens/enquiries/index.js';
import estimate from '../screens/estimate/index.js';
import histories from '../screens/history/index.js';
import imports from '../screens/imports/index.js';
import mandates from '../screens/mandates/index.js';
import matches from '../screens/matches/index.js';
import messages from '../screens/messages/index.js';
import more from '../screens/more/index.js';
import phoneSync from '../screens/phoneSync/index.js';
import photos from '../screens/photos/index.js';
import printing from '../screens/printing/index.js';
import privacy from '../screens/privacy/index.js';
import properties from '../screens/properties/index.js';
import prospecting from '../screens/prospecting/index.js';
import publishing from '../screens/publishing/index.js';
import reports from '../screens/reports/index.js';
import searches from '../screens/searches/index.js';
import settings from '../screens/settings/index.js';
import sharing from '../screens/sharing/index.js';
import sync from '../screens/sync/index.js';
import tasks from '../screens/tasks/index.js';
import today from '../screens/today/index.js';

const AREAS = [
  today,
  properties,
  photos,
  mandates,
  contacts,
  searches,
  matches,
  more,
  settings,
  sync,
  tasks,
  calendar,
  phoneSync,
  activity,
  messages,
  reports,
  publishing,
  printing,
  histories,
  estimate,
  prospecting,
  sharing,
  enquiries,
  deals,
  imports,
  privacy,
];

/** All that the areas list under one key, by their `order`. docs/architecture.md lists the keys. */
export const offered = (key) =>
  AREAS.flatMap((area) => area[key] ?? []).sort((left, right) => left.order - right.order);

export const SCREENS = Object.assign({}, ...AREAS.map(({ screens }) => screens));
