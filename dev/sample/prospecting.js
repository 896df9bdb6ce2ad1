import { adsOfDaysAgo, SAMPLE_FEEDS } from './privateAds.js';

const [JSON_FEED, CSV_FEED] = Object.keys(SAMPLE_FEEDS);

/** Two feeds, a week of follow-ups, a price drop, a home on both sources and a lead seen in the street. */
export async function seedProspecting(world, sample) {
  const { claire, karim } = sample.people;
  const now = world.now();
  world.setClock(sample.at(-7));
  const url = world.adFeeds.serve(() => adsOfDaysAgo(7), JSON_FEED);
  const feed = await claire.post('/ad-feeds', { name: 'Particuliers Ouest', url });
  await claire.post(`/ad-feeds/${feed.id}/pull`);
  const [graslin, proce, fosse] = (await claire.list('/ads')).map(({ id }) => `/ads/${id}`);

  await karim.patch(proce, { state: 'contacted', note: 'Carte déposée dans la boîte aux lettres.' });
  await karim.post(`${fosse}/objection`);
  world.setClock(sample.at(-3, '11:20'));
  await claire.post(`${graslin}/consent`, { consentCalls: true, consentSms: true, consentSource: 'written' });
  await claire.patch(graslin, {
    state: 'callback',
    nextFollowUp: sample.day(1),
    note: 'Passée à l’agence. Peu de visites en trois semaines, elle souhaite un avis de valeur.',
  });
  await karim.post('/ads', {
    title: 'Panneau « À vendre » au 2e étage',
    address: '12 rue Copernic, 44000 Nantes',
    type: 'flat',
  });

  world.setClock(now);
  world.adFeeds.serve(SAMPLE_FEEDS[JSON_FEED], JSON_FEED);
  const second = await claire.post('/ad-feeds', { name: 'Annonces 44', url: `${world.adFeeds.url}/${CSV_FEED}` });
  for (const { id } of [feed, second]) await claire.post(`/ad-feeds/${id}/pull`);
}
