import accounts from './accounts.js';
import agenda from './agenda.js';
import common from './common.js';
import deals from './deals.js';
import messages from './messages.js';
import portfolio from './portfolio.js';
import privacy from './privacy.js';
import prospecting from './prospecting.js';
import publishing from './publishing.js';
import sharing from './sharing.js';
import transfers from './transfers.js';

export const WORD_LISTS = [
  common,
  accounts,
  portfolio,
  messages,
  agenda,
  publishing,
  prospecting,
  sharing,
  deals,
  transfers,
  privacy,
];

const gather = (part) => Object.assign({}, ...WORD_LISTS.map((list) => list[part]));

/**
 * The catalogue that the server and the app share, in English and French:
 * `refusals` by code with their HTTP status, `problems` of one field, `fields` by name, and `labels` of stored values.
 */
export const WORDS = {
  refusals: gather('refusals'),
  problems: gather('problems'),
  fields: gather('fields'),
  labels: gather('labels'),
};
