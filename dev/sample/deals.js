import { detailsOf } from './contactDetails.js';

const ENQUIRIES = [
  {
    name: 'Mathilde Renaud',
    about: 'graslin',
    age: 5,
    source: 'website',
    calledAt: '10:25',
    message: 'Bonjour, l’appartement est-il toujours disponible ?',
  },
  {
    name: 'Yann Le Bris',
    about: 'chantenay',
    age: 4,
    source: 'phone',
    calledAt: '14:10',
    message: 'Souhaite connaître le montant de la taxe foncière.',
  },
  {
    name: 'Salomé Picard',
    about: 'saintFelix',
    age: 2,
    source: 'walkIn',
    calledAt: '10:40',
    message: 'A vu l’affiche en vitrine.',
  },
];

async function accept(world, sample, { agent, about, buyer, amount, age }) {
  const client = sample.people[agent];
  const propertyId = sample.properties[about].id;
  world.setClock(sample.at(-age));
  await client.patch(`/properties/${propertyId}`, { status: 'underOffer' });
  const { contactId } = await client.post('/enquiries', { ...buyer, propertyId, source: 'portal' });
  world.setClock(sample.at(-age, '10:50'));
  await client.post(`/contacts/${contactId}/calls`);
  const offer = await client.post('/offers', { propertyId, contactId, amount, financing: 'loan' });
  return `/deals/${(await client.patch(`/offers/${offer.id}`, { state: 'accepted' })).dealId}`;
}

/** A signed sale, a deal under way, an offer being haggled over, and enquiries of which two wait. */
export async function seedDeals(world, sample) {
  const { claire, karim, lea } = sample.people;
  const { properties, buyers, day } = sample;
  const now = world.now();

  const signed = await accept(world, sample, {
    agent: 'karim',
    about: 'doulon',
    buyer: detailsOf('Lucie et Adrien Caron', 90),
    amount: 335000,
    age: 28,
  });
  const underWay = await accept(world, sample, {
    agent: 'lea',
    about: 'canclaux',
    buyer: detailsOf('Benoît Lacombe', 91),
    amount: 310000,
    age: 9,
  });
  await lea.patch(underWay, {
    notary: 'Me Hervouët, Nantes',
    preliminaryDate: day(3),
    withdrawalDeadline: day(14),
    loanDeadline: day(48),
    deedDate: day(85),
  });
  await claire.patch(underWay, { sellingMemberId: claire.member.id });

  for (const [index, { name, about, age, calledAt, ...enquiry }] of ENQUIRIES.entries()) {
    world.setClock(sample.at(-age));
    const { contactId } = await claire.post('/enquiries', {
      ...detailsOf(name, 92 + index),
      ...enquiry,
      propertyId: properties[about].id,
    });
    world.setClock(sample.at(-age, calledAt));
    await claire.post(`/contacts/${contactId}/calls`);
    const viewing = { kind: 'viewing', start: sample.at(age, '15:00'), end: sample.at(age, '15:45') };
    if (index > 0) await claire.post('/appointments', { ...viewing, contactId, propertyId: properties[about].id });
  }

  const onProce = { propertyId: properties.proce.id, contactId: buyers.lemoine.id };
  const offer = await claire.post('/offers', {
    ...onProce,
    amount: 740000,
    financing: 'loanAgreed',
    expiresOn: day(6),
  });
  await claire.patch(`/offers/${offer.id}`, { counterAmount: 765000 });

  world.setClock(now);
  await karim.patch(signed, { notary: 'Me Ollivier, Nantes', state: 'completed', deedDate: day(-1) });
  world.advance(-130, 'minute');
  await claire.post('/enquiries', {
    ...detailsOf('Romain Vidal', 96),
    source: 'phone',
    propertyId: properties.talensac.id,
    message: 'Message sur le répondeur : cherche des murs pour une fromagerie.',
  });
  world.advance(118, 'minute');
  const visitor = {
    ...detailsOf('Clara Joubert', 97),
    message: 'Bonjour, serait-il possible de visiter samedi matin ?',
    consentEmail: true,
  };
  await world.stranger.post(`/listings/${properties.graslin.id}/enquiry`, visitor);
}
