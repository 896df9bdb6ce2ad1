import { fileForm } from '../../../dev/backend/client.js';

export default {
  order: 80,
  async furnish(world, manager) {
    await manager.post('/imports?kind=contacts', fileForm('Nom;E-mail\nPaul Roy;paul@example.org', 'clients.csv'));
  },
};
