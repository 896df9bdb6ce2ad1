const SCOPES = {
  claire: { proce: 'grouping', talensac: 'partners', ileDeNantes: 'grouping', chantenay: 'grouping' },
  hugo: { pontRousseau: 'partners', trentemoult: 'grouping' },
};

/** The two agencies become partners, pool mandates in a grouping, and ask each other for viewings. */
export async function seedSharing(world, { people, properties, buyers, at }) {
  const { claire, karim, hugo } = people;
  world.setClock(at(-1, '08:30'));
  await hugo.post('/partners/accept', await claire.post('/partners/invites'));
  const grouping = await claire.post('/groupings', { name: 'Exclusivités Loire Océan', feeSharePct: 40 });
  await hugo.post('/partners/accept', await claire.post(`/groupings/${grouping.id}/invites`));
  await claire.post(`/groupings/${grouping.id}/invites`);
  await claire.post('/shared-feeds', {
    name: 'Fichier Côte de Jade',
    feedAddress: `${world.adFeeds.url}/cote-de-jade.xml`,
  });
  await world.settle();

  for (const [manager, scopes] of Object.entries(SCOPES)) {
    for (const [key, sharedScope] of Object.entries(scopes))
      await people[manager].patch(`/properties/${properties[key].id}`, { sharedScope });
  }

  const asked = await karim.post('/viewing-requests', {
    propertyId: properties.pontRousseau.id,
    contactId: buyers.garnier.id,
    start: at(3, '18:30'),
    note: 'Investisseur, financement sans prêt.',
  });
  await people.ines.patch(`/viewing-requests/${asked.id}`, {
    state: 'accepted',
    reply: 'Rendez-vous devant la station Pont-Rousseau, j’aurai les clés.',
  });
  await hugo.post('/viewing-requests', {
    propertyId: properties.ileDeNantes.id,
    contactId: buyers.bodin.id,
    start: at(2, '11:00'),
    note: 'Mon client a son accord de prêt. L’après-midi convient aussi.',
  });
}
