import { addPushAccount, FEE_SCHEDULE, LAWFUL } from '../publishing.js';

export default {
  order: 30,
  async furnish(world, manager, { property }) {
    await manager.patch('/agency', FEE_SCHEDULE);
    await manager.patch(`/properties/${property.id}`, LAWFUL);
    return { portalAccount: await addPushAccount(manager, world.ftpPortal) };
  },
  requiredValues: { 'POST /portal-accounts': { name: 'Portail', format: 'poliris' } },
};
