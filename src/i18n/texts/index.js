import common from './common.js';
import contacts from './contacts.js';
import entrance from './entrance.js';
import mandates from './mandates.js';
import matches from './matches.js';
import properties from './properties.js';
import settings from './settings.js';
import sync from './sync.js';
import today from './today.js';

export const TEXT_FILES = [common, entrance, today, properties, mandates, contacts, matches, settings, sync];

/** Every text of the app, as `[English, French]`. What the server also says is in core/words. */
export const TEXTS = Object.assign({}, ...TEXT_FILES);
