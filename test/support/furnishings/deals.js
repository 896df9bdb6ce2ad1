import { addAvailableFlat } from '../records.js';

export default {
  order: 60,
  async furnish(world, manager) {
    const { id: propertyId } = await addAvailableFlat(manager, { type: 'house' });
    const { contactId } = await manager.post('/enquiries', {
      propertyId,
      name: 'Clara Joubert',
      email: 'clara@example.org',
      message: 'Samedi ?',
    });
    const offer = await manager.post('/offers', { propertyId, contactId, amount: 270000 });
    return { offer: await manager.patch(`/offers/${offer.id}`, { state: 'accepted' }) };
  },
};
