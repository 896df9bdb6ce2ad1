/** Messages on each channel and in each state, then this morning's daily job. */
export async function seedMessages(world, sample) {
  const { people, buyers, sellers, properties } = sample;
  const { claire, karim } = people;
  const now = world.now();
  await claire.post('/channels/sms', world.smsGateway.settings);
  const templates = await claire.list('/templates?language=fr');

  async function send(agent, builtIn, at, details) {
    const { id, channel } = templates.find((template) => template.builtIn === builtIn);
    world.setClock(at);
    await agent.post('/messages', { templateId: id, channel, ...details });
    await world.settle();
  }
  const [first, second, third] = Object.keys(properties)
    .filter((key) => properties[key].agencyId === claire.agency.id && properties[key].status === 'available')
    .reverse();
  const toSellerOf = (key) => ({ contactIds: [sellers[key].id], propertyId: properties[key].id });

  await claire.patch(`/contacts/${sellers[third].id}`, { fax: '02 61 91 44 09' });
  await send(claire, 'papersRequest', sample.at(-1, '18:55'), toSellerOf(third));
  await send(claire, 'mandateThanks', sample.at(-1, '19:00'), toSellerOf(second));
  await send(claire, 'mandateThanks', sample.at(-1, '19:02'), toSellerOf(first));
  await send(claire, 'afterViewing', sample.at(-1, '19:10'), {
    contactIds: [buyers.faure.id],
    propertyId: properties[first].id,
  });
  await send(karim, 'missedCall', sample.at(-1, '19:25'), { contactIds: [buyers.garnier.id] });
  const [text] = world.smsGateway.to(buyers.garnier.phone);
  await world.stranger.get(text.receiptUrl(1).replace(world.environment.PUBLIC_URL, ''));

  await claire.post('/seller-reports', { propertyId: properties.graslin.id });
  world.setClock(now);
  await world.runDaily();
}
