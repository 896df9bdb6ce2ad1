import { later } from '@linteau/core/dates.js';
import { weekdayOf } from '@linteau/core/hours.js';
import { detailsOf } from './contactDetails.js';
import { LISTINGS } from './listings.js';

const PAST_DAYS = 45;
const VISITORS = { claire: 'Nathalie Brossard', karim: 'Olivier Charrier', lea: 'Manon Guilbaud' };
const IMPRESSIONS = [
  { outcome: 'done', interest: 'high', feedback: 'Séduit par la lumière et le quartier. Souhaite une contre-visite.' },
  { outcome: 'done', interest: 'some', feedback: 'Bonne distribution, mais le budget des travaux fait hésiter.' },
  { outcome: 'done', interest: 'none', feedback: 'Trop éloigné des transports.' },
  { outcome: 'done', interest: 'some', feedback: 'Le bien plaît. Le prix paraît un peu élevé.' },
  { outcome: 'noShow' },
];

/** Agent, days from today, time, minutes, kind, contact, property and any details. */
const APPOINTMENTS = [
  ['claire', 0, '09:00', 45, 'other', null, null, { title: 'Réunion d’équipe', place: 'À l’agence' }],
  ['claire', 0, '11:00', 60, 'viewing', 'faure', 'graslin', { note: 'Digicode 2580, clés à l’agence.' }],
  ['karim', 0, '11:30', 60, 'viewing', 'morel', 'ileDeNantes'],
  ['lea', 0, '14:00', 45, 'viewing', 'diallo', 'bouffay'],
  ['claire', 0, '17:30', 60, 'viewing', 'lemoine', 'proce'],
  ['hugo', 0, '15:00', 60, 'viewing', 'bodin', 'trentemoult'],
  ['claire', 1, '10:00', 90, 'valuation', 'saintDonatien', 'saintDonatien'],
  ['karim', 1, '18:15', 45, 'viewing', 'garnier', 'saintFelix'],
  ['lea', 2, '10:30', 60, 'viewing', 'lemoine', 'chantenay'],
  ['lea', 5, '14:30', 90, 'signing', 'canclaux', 'canclaux', { place: 'Étude de Me Rocher, Nantes' }],
  ['claire', 7, '12:30', 45, 'viewing', 'garnier', 'talensac'],
];

/** Agent, days from today, time, title, contact and property. */
const TASKS = [
  ['claire', -1, '16:00', 'Récupérer le DPE', 'saintDonatien', 'saintDonatien'],
  ['claire', 0, '14:00', 'Envoyer les procès-verbaux d’assemblée générale', 'faure', 'graslin'],
  ['claire', 2, '09:00', 'Faire le point sur le financement', 'lemoine'],
  ['claire', 4, '10:00', 'Refaire les photos de la vitrine', null, 'talensac'],
  ['karim', 0, '18:00', 'Rappeler pour le rendement locatif', 'garnier'],
  ['lea', 1, '09:00', 'Vérifier le dossier de location', 'diallo', 'bouffay'],
  ['hugo', 1, '11:00', 'Poser le panneau', null, 'trentemoult'],
];

const linksOf = ({ buyers, sellers, properties }, contact, property) => ({
  contactId: (buyers[contact] ?? sellers[contact])?.id,
  propertyId: properties[property]?.id,
});

const slotOf = (start, minutes) => ({ start, end: later(start, minutes, 'minute') });

/** Six weeks of calls and viewings, on the listings that the agent had at the time. */
async function seedPastWork(sample, key, rank) {
  const agent = sample.people[key];
  const visitor = await agent.post('/contacts', { kind: 'buyer', ...detailsOf(VISITORS[key], 70 + rank) });
  for (let age = PAST_DAYS; age > 0; age -= 1) {
    const stock = Object.keys(LISTINGS).filter((name) => LISTINGS[name].agent === key && LISTINGS[name].age > age);
    if (weekdayOf(sample.day(-age)) === 7 || stock.length === 0) continue;
    const listing = stock[Math.floor(age / 4) % stock.length];
    const calls = ((age * age + 3 * rank * age) % 11) % 3;
    for (let call = 0; call < calls; call += 1) {
      const { id } = call === 0 ? sample.sellers[listing] : visitor;
      await agent.post(`/contacts/${id}/calls`, { at: sample.at(-age, `1${call + rank}:20`) });
    }
    if ((age + rank) % 4 > 0 || LISTINGS[listing].status !== 'available') continue;
    await agent.post('/appointments', {
      kind: 'viewing',
      ...slotOf(sample.at(-age, `1${4 + (age % 5)}:00`), 45),
      contactId: visitor.id,
      propertyId: sample.properties[listing].id,
      ...IMPRESSIONS[age % IMPRESSIONS.length],
    });
  }
}

export async function seedAgenda(world, sample) {
  await Promise.all(Object.keys(VISITORS).map((key, rank) => seedPastWork(sample, key, rank)));
  for (const [agent, day, time, minutes, kind, contact, property, details] of APPOINTMENTS) {
    const slot = slotOf(sample.at(day, time), minutes);
    await sample.people[agent].post('/appointments', {
      kind,
      ...slot,
      ...linksOf(sample, contact, property),
      ...details,
    });
  }
  world.setClock(sample.at(-1, '09:40'));
  for (const [agent, day, time, title, contact, property] of TASKS)
    await sample.people[agent].post('/tasks', {
      title,
      dueAt: sample.at(day, time),
      ...linksOf(sample, contact, property),
    });
}
