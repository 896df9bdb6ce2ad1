import { getAdapter } from 'axios';
import { portable } from '../../src/device/portable.js';
import { withFaults } from '../memory/faults.js';
import { createPhoneBooks } from '../memory/phoneBooks.js';
import { DateInput } from './DateInput.js';
import { documents } from './documents.js';
import { files } from './files.js';
import { SvgMap } from './SvgMap.js';
import { switches } from './switches.js';

const network = {
  isOnline: async () => !switches.get('airplane') && portable.network.isOnline(),
  watch(onChance) {
    // A permission is changed in the phone's settings, from which the user then comes back to the app.
    const watched = ['airplane', 'calendarAccess', 'addressBookAccess'];
    const stops = [portable.network.watch(onChance), ...watched.map((name) => switches.watch(name, onChance))];
    return () => stops.forEach((stop) => stop());
  },
};

const links = {
  open: async (url) => (url.startsWith('http') ? window.open(url) : switches.set('opened', url)),
  share: async (text) => switches.set('opened', `the share sheet on ${text}`),
  openSettings: async () => switches.set('opened', 'the phone’s settings'),
};

/** The real modules where a browser has them, and stand-ins for the rest. */
export const browserDevice = {
  ...portable,
  ...createPhoneBooks(switches),
  apiUrl: `${window.location.origin}/api`,
  transport: withFaults(getAdapter('xhr'), () => (switches.get('airplane') ? 'offline' : switches.get('fault'))),
  crashes: { report: (error) => console.error(error) },
  maps: { available: true, Map: SvgMap },
  DateInput,
  documents,
  files,
  links,
  network,
};
