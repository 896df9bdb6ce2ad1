import { afterEach, beforeEach } from 'node:test';
import sharp from 'sharp';
import { fileForm } from '../../dev/backend/client.js';
import { sql } from '../../server/platform/sql.js';
import { FEE_SCHEDULE, LAWFUL, READERS, receivedBy } from './publishing.js';
import { addAvailableFlat } from './records.js';
import { openTestWorld } from './world.js';

/** A world in which each test finds `manager` at the head of a new agency, and the steps that such tests share. */
export async function openPublishingWorld() {
  const world = await openTestWorld();
  const manager = {};

  beforeEach(async () => {
    world.setClock('2027-03-02T09:00:00Z');
    Object.assign(manager, await world.newManager(FEE_SCHEDULE));
  });
  afterEach(() => world.db.run(sql`delete from portal_accounts`));

  async function after(amount = 3, unit = 'second') {
    await world.settle();
    world.advance(amount, unit);
    await world.settle();
  }

  const addAd = (facts, terms) => addAvailableFlat(manager, { ...LAWFUL, ...facts }, terms).finally(world.settle);
  async function addPhoto(background = 'teal') {
    const jpeg = await sharp({ create: { width: 80, height: 60, channels: 3, background } })
      .jpeg()
      .toBuffer();
    return (await manager.post('/media', fileForm(jpeg))).key;
  }
  const change = ({ id }, changes) => manager.patch(`/properties/${id}`, changes);
  const publicationsOf = ({ id }) => manager.list(`/publications?propertyId=${id}`);
  const statesOf = async (property) =>
    Object.fromEntries((await publicationsOf(property)).map(({ name, state }) => [name, state]));
  const publicationOn = async (account, property) =>
    (await publicationsOf(property)).find(({ portalAccountId }) => portalAccountId === account.id);
  const keysAt = (portal, account) => receivedBy(portal, account).map(({ key }) => key);
  const uploadsOf = ({ username }) => world.ftpPortal.uploads.filter((user) => user === username).length;
  const pathOf = (account, action = '') => `/portal-accounts/${account.id}${action}`;
  const collect = async ({ feedUrl, format }) => READERS[format](await world.stranger.get(new URL(feedUrl).pathname));

  return {
    world,
    manager,
    after,
    addAd,
    addPhoto,
    change,
    publicationsOf,
    statesOf,
    publicationOn,
    keysAt,
    uploadsOf,
    pathOf,
    collect,
  };
}
