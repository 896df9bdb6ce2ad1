import { PORTAL_PASSWORD } from '../servers/portalFiles.js';

const VISITS = { proce: 23, graslin: 31, ileDeNantes: 18, chantenay: 12, bouffay: 9, canclaux: 6, trentemoult: 8 };
const VISIT_DAYS = 11;

async function visitPages(world, { properties, at }) {
  for (const [key, count] of Object.entries(VISITS)) {
    for (let visitor = 0; visitor < count; visitor += 1) {
      world.setClock(at(-1 - (visitor % VISIT_DAYS)));
      // A range that is kept for documentation.
      await world.stranger.attempt.get(`/listings/${properties[key].id}`, undefined, {
        'x-forwarded-for': `203.0.113.${visitor}`,
      });
    }
  }
}

/** Puts the first agency's stock on three portals, all played by the stand-ins. */
export async function seedPublishing(world, sample) {
  const now = world.now();
  const { claire } = sample.people;
  await visitPages(world, sample);

  world.setClock(now);
  const accounts = [
    { portal: 'seloger', accountId: 'erdre44', url: world.ftpPortal.url },
    { portal: 'jinka', accountId: 'erdre-nantes', url: world.sftpPortal.url },
  ];
  for (const account of accounts)
    await claire.post('/portal-accounts', {
      ...account,
      username: account.portal,
      password: PORTAL_PASSWORD,
      confirmed: true,
    });
  const gateway = await claire.post('/portal-accounts', {
    ...world.portalApis.accountFor('ubiflow-api', 'ag440127'),
    portal: 'leboncoin',
    name: 'Leboncoin, Bien’ici',
  });
  const { items } = await claire.get(`/portal-accounts/${gateway.id}/sites`);
  await claire.patch(`/portal-accounts/${gateway.id}`, { sites: items.slice(0, 2), confirmed: true });
  await claire.post('/print-batches', { propertyIds: [sample.properties.proce.id, sample.properties.graslin.id] });
  for (const { id } of await claire.list('/portal-accounts')) await claire.post(`/portal-accounts/${id}/retry`);
}
