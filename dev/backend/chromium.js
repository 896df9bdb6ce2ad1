import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`);

/** The installed browser. Without one, the program ends on a line that says what to do. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const onPath = PATH.split(delimiter).flatMap((folder) => NAMES.map((program) => join(folder, program)));
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...MAC_APPS]).find(existsSync);
  if (path) return path;
  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its program.');
  return process.exit(1);
}
