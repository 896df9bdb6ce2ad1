import { addressBook } from './addressBook.js';
import { calendar } from './calendar.js';
import { createCrashReporter } from './crashes.js';
import { DateInput } from './DateInput.js';
import { documents } from './documents.js';
import { files } from './files.js';
import { links } from './links.js';
import { maps } from './maps.js';
import { portable } from './portable.js';

/** All that the app takes from the phone. */
export const phone = {
  ...portable,
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  crashes: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  addressBook,
  calendar,
  DateInput,
  documents,
  files,
  links,
  maps,
};
