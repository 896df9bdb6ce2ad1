import { addSharedFlat, askForViewing, makeGrouping, makePartners } from '../sharing.js';

export default {
  order: 50,
  async furnish(world, manager, { buyer }) {
    const partner = await world.newManager({ name: 'Agence voisine' });
    await makePartners(manager, partner);
    await makeGrouping(manager, partner);
    await askForViewing(manager, await addSharedFlat(partner), { contactId: buyer.id });
  },
};
