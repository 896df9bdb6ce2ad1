import { addMonths } from '@linteau/core/dates.js';
import { fileForm } from '../backend/client.js';
import { detailsOf } from './contactDetails.js';
import { LISTINGS } from './listings.js';
import { picturesOf } from './pictures.js';

/** Adds `sample.properties`, `sample.sellers` and `sample.mandates`, under the keys of LISTINGS. */
export async function seedStock(world, sample) {
  Object.assign(sample, { properties: {}, sellers: {}, mandates: {} });
  for (const [index, [key, listing]] of Object.entries(LISTINGS).entries()) {
    const { facts, age, mandate: kind, status, feePayer, months = 6 } = listing;
    const agent = sample.people[listing.agent];
    world.setClock(sample.at(-age, `1${index % 8}:${10 + index * 3}`));

    const pictures = kind ? await picturesOf(facts.type, index) : [];
    const uploads = await Promise.all(pictures.map((bytes) => agent.post('/media', fileForm(bytes))));
    const { id } = await agent.post('/properties', {
      transaction: 'sale',
      ...facts,
      photoKeys: uploads.map((upload) => upload.key),
    });
    const seller = await agent.post('/contacts', {
      kind: 'seller',
      ...detailsOf(listing.seller, 10 + index),
      postalAddress: facts.address.replace(', ', '\n'),
      consentEmail: true,
    });
    if (kind) {
      const dates = { startDate: sample.day(-age), endDate: addMonths(sample.day(-age), months) };
      sample.mandates[key] = await agent.post('/mandates', {
        propertyId: id,
        sellerContactId: seller.id,
        kind,
        ...dates,
        feePct: 5,
        feePayer,
      });
      await agent.patch(`/properties/${id}`, { status: 'available' });
      await world.settle();
    }
    sample.sellers[key] = seller;
    sample.properties[key] = await agent.patch(`/properties/${id}`, { status });
  }
}
