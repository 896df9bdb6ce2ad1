import { beforeEach } from 'node:test';
import { FEE_SCHEDULE } from './publishing.js';
import { openTestWorld } from './world.js';

/** Where others see a flat that stands at GRASLIN. */
export const BLURRED = { lat: 47.2125, lng: -1.5625 };

export const seenBy = async (client, query = 'direction=in') =>
  (await client.list(`/shared-listings?${query}`)).map(({ id }) => id);

/** A world in which each test finds `holder` and `other` at the head of two new agencies. */
export async function openSharingWorld() {
  const world = await openTestWorld();
  const [holder, other] = [{}, {}];
  beforeEach(async () => {
    world.setClock('2027-03-02T09:00:00Z');
    Object.assign(holder, await world.newManager({ name: 'Titulaire', ...FEE_SCHEDULE }));
    Object.assign(other, await world.newManager({ name: 'Voisine' }, { displayName: 'Hugo Perrin' }));
  });
  return {
    world,
    holder,
    other,
    change: ({ id }, changes) => holder.patch(`/properties/${id}`, changes),
    matchesOf: (buyer) => world.settle().then(() => other.list(`/matches?contactId=${buyer.id}`)),
  };
}
