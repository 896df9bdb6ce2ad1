import { fileForm } from '../../../dev/backend/client.js';
import { picturesOf } from '../../../dev/sample/pictures.js';
import { addAvailableFlat, addBuyer } from '../records.js';

export default {
  order: 0,
  async furnish(world, manager) {
    const { key } = await manager.post('/media', fileForm((await picturesOf('land', 0))[0]));
    return { property: await addAvailableFlat(manager, { photoKeys: [key] }), buyer: await addBuyer(manager) };
  },
};
