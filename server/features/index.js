import accounts from './accounts/index.js';
import activity from './activity/index.js';
import calendar from './calendar/index.js';
import contacts from './contacts/index.js';
import deals from './deals/index.js';
import engagement from './engagement/index.js';
import enquiries from './enquiries/index.js';
import estimates from './estimates/index.js';
import dataExports from './dataExports/index.js';
import imports from './imports/index.js';
import matching from './matching/index.js';
import messages from './messages/index.js';
import operations from './operations/index.js';
import places from './places/index.js';
import portfolio from './portfolio/index.js';
import privacy from './privacy/index.js';
import prospecting from './prospecting/index.js';
import publishing from './publishing/index.js';
import sharing from './sharing/index.js';
import tasks from './tasks/index.js';
import todayOf from './today/index.js';
import website from './website/index.js';

/** Lowest first. A feature calls only those before it, and reaches later ones by recording an event. */
const LAYERS = [
  accounts,
  places,
  contacts,
  portfolio,
  tasks,
  messages,
  calendar,
  estimates,
  publishing,
  website,
  sharing,
  matching,
  enquiries,
  deals,
  engagement,
  prospecting,
  activity,
  imports,
  dataExports,
  privacy,
  operations,
];

export const FEATURES = [...LAYERS, todayOf(LAYERS)];
