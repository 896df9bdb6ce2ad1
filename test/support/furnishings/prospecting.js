export default {
  order: 60,
  // A generated feed's address leads to no server of ours, so it must never be pulled.
  requiredValues: { 'POST /ad-feeds': { enabled: false }, 'POST /objections': { phone: '0639980099' } },
  async furnish(world, manager) {
    await manager.post('/ad-feeds', { name: 'Pige', url: world.adFeeds.serve(() => []) });
    await manager.post('/objections', { phone: '0639980098' });
    return { ad: await manager.post('/ads', { title: 'Panneau', address: '3 rue Haute, 35000 Rennes' }) };
  },
};
