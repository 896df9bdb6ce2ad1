import accounts from './accounts.js';
import agenda from './agenda.js';
import contacts from './contacts.js';
import estimate from './estimate.js';
import matching from './matching.js';
import messages from './messages.js';
import portfolio from './portfolio.js';
import prospecting from './prospecting.js';
import publishing from './publishing.js';
import today from './today.js';

/** Each part offers `routes`, `today` readers, and `afterWrite` steps, which play the server's jobs. */
export const PARTS = [
  accounts,
  contacts,
  portfolio,
  matching,
  today,
  agenda,
  messages,
  publishing,
  estimate,
  prospecting,
];
