import { addAvailableFlat } from './records.js';

export const VIEWING_TIME = '2098-05-12T09:00:00.000Z';

export const makePartners = async (inviter, guest, terms) =>
  guest.post('/partners/accept', await inviter.post('/partners/invites', terms));

export async function makeGrouping(founder, ...guests) {
  const { id } = await founder.post('/groupings', { name: 'Loire Océan', feeSharePct: 40 });
  for (const guest of guests) await guest.post('/partners/accept', await founder.post(`/groupings/${id}/invites`));
  return (await founder.get('/sharing')).groupings.find((grouping) => grouping.id === id);
}

export const addSharedFlat = (manager, facts, terms) =>
  addAvailableFlat(manager, { sharedScope: 'partners', ...facts }, terms);

export const askForViewing = (client, { id }, details) =>
  client.post('/viewing-requests', { propertyId: id, start: VIEWING_TIME, ...details });
