import activity from './activity.js';
import calendar from './calendar.js';
import common from './common.js';
import contacts from './contacts.js';
import deals from './deals.js';
import enquiries from './enquiries.js';
import entrance from './entrance.js';
import estimate from './estimate.js';
import histories from './history.js';
import imports from './imports.js';
import mandates from './mandates.js';
import matches from './matches.js';
import messages from './messages.js';
import printing from './printing.js';
import privacy from './privacy.js';
import properties from './properties.js';
import prospecting from './prospecting.js';
import publishing from './publishing.js';
import reports from './reports.js';
import settings from './settings.js';
import sharing from './sharing.js';
import sync from './sync.js';
import tasks from './tasks.js';
import today from './today.js';

export const TEXT_FILES = [
  common,
  entrance,
  today,
  properties,
  mandates,
  contacts,
  matches,
  settings,
  sync,
  tasks,
  calendar,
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

/** Every text of the app, as `[English, French]`. What the server also says is in core/words. */
export const TEXTS = Object.assign({}, ...TEXT_FILES);
