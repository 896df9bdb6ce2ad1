import accounts from './accounts/index.js';
import contacts from './contacts/index.js';
import engagement from './engagement/index.js';
import matching from './matching/index.js';
import messages from './messages/index.js';
import places from './places/index.js';
import portfolio from './portfolio/index.js';
import todayOf from './today/index.js';

/** Lowest first. A feature calls only those before it, and reaches later ones by recording an event. */
const LAYERS = [accounts, places, contacts, portfolio, messages, matching, engagement];

export const FEATURES = [...LAYERS, todayOf(LAYERS)];
