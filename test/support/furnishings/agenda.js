const WHEN = '2030-01-15T10:00:00Z';

export default {
  order: 10,
  async furnish(world, manager, { property, buyer }) {
    const links = { propertyId: property.id, contactId: buyer.id };
    return {
      task: await manager.post('/tasks', { title: 'Rappeler', dueAt: WHEN, ...links }),
      appointment: await manager.post('/appointments', { kind: 'viewing', start: WHEN, end: WHEN, ...links }),
    };
  },
};
