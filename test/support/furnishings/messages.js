export default {
  order: 20,
  requiredValues: {
    'POST /messages': { channel: 'letter', contactIds: [], body: 'Bonjour' },
    'POST /messages/preview': { channel: 'letter', contactIds: [], body: 'Bonjour' },
    'POST /invites': { email: true },
    'POST /templates': { subject: 'Bonjour' },
  },
  async furnish(world, manager, { buyer, property }) {
    await manager.post('/seller-reports', { propertyId: property.id });
    await manager.post('/messages', { contactIds: [buyer.id], channel: 'email', subject: 'Bonjour', body: 'Bonjour' });
  },
};
