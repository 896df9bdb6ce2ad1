import { addDays, instantAt, localDate } from '@linteau/core/dates.js';
import { seedAgencies } from './agencies.js';
import { seedAgenda } from './agenda.js';
import { seedBuyers } from './buyers.js';
import { seedDeals } from './deals.js';
import { seedEstimate } from './estimate.js';
import { seedImports } from './imports.js';
import { seedMessages } from './messages.js';
import { seedPrivacy } from './privacy.js';
import { seedProspecting } from './prospecting.js';
import { seedPublishing } from './publishing.js';
import { seedSharing } from './sharing.js';
import { seedStock } from './stock.js';

const TIME_ZONE = 'Europe/Paris';

/** In order. Each takes `(world, sample)`, and adds to `sample` what later ones need. */
const STEPS = [
  seedAgencies,
  seedStock,
  seedBuyers,
  seedAgenda,
  seedMessages,
  seedPublishing,
  seedEstimate,
  seedProspecting,
  seedSharing,
  seedDeals,
  seedImports,
  seedPrivacy,
];

/** Two agencies in Nantes, entered through the API over the past weeks. Every person in them is invented. */
export async function seedSampleNetwork(world) {
  const now = world.now();
  const day = (offset) => addDays(localDate(now, TIME_ZONE), offset);
  const sample = { day, at: (offset, time = '10:00') => instantAt(day(offset), time, TIME_ZONE) };
  for (const step of STEPS) {
    await step(world, sample);
    await world.settle();
    world.setClock(now);
  }
  await world.settle();
  return sample;
}
