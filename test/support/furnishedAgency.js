import { fileForm } from '../../dev/backend/client.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { addAvailableFlat, addBuyer } from './records.js';

/** The manager of a new agency that has a photo, a property, a mandate, a buyer and a match. */
export async function furnishedAgency(world) {
  const manager = await world.newManager();
  const { key } = await manager.post('/media', fileForm((await picturesOf('land', 0))[0]));
  await addAvailableFlat(manager, { photoKeys: [key] });
  await addBuyer(manager);
  await world.settle();
  return manager;
}
