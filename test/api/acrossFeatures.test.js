import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { zipSync } from 'fflate';
import { answerUrlsOf } from '../../server/features/engagement/alerts/answers.js';
import { unsubscribeUrlOf } from '../../server/features/messages/unsubscribe.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas } from '../support/assertions.js';
import { importFile, uploadFile } from '../support/imports.js';
import { erase, merge, newManager, tablesHolding, world } from '../support/privacyWorld.js';
import { FEE_SCHEDULE, LAWFUL } from '../support/publishing.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, addSeller } from '../support/records.js';
import { makePartners } from '../support/sharing.js';

const STOCK = `Type;Prix;Surface;Pièces;Adresse;Propriétaire;E-mail propriétaire;N° de mandat;Début du mandat;Fin du mandat;Honoraires
Appartement;250000;64;3;1 place Graslin, 44000 Nantes;Odile Perraud;odile@example.org;118;01/02/2024;31/12/2099;5 %`;
const purposesOf = async (manager) => (await manager.list('/messages')).map(({ purpose }) => purpose);

async function passDays(...steps) {
  for (const days of steps) {
    world.advance(days, 'day');
    await world.runDaily();
  }
}

test('a late release mails none of the reports and follow-ups that fell due before it', async () => {
  const manager = await newManager();
  const people = `Nom;Type de contact;E-mail;Accord e-mail;Dernier contact
Odile Perraud;vendeur;odile@example.org;oui;
Anne Roy;acquéreur;anne@example.org;oui;10/02/2027`;
  const imports = [await importFile(world, manager, 'contacts', people)];
  imports.push(await importFile(world, manager, 'properties', STOCK));
  await passDays(15, 30);
  for (const { id } of imports) await manager.post(`/imports/${id}/release`);
  await passDays(1);
  assert.deepEqual(await purposesOf(manager), ['followUp']);
  await passDays(13);
  assert.deepEqual(await purposesOf(manager), ['sellerReport', 'followUp']);
});

test('a seller whom an import makes a buyer is not followed up for the silence before it', async () => {
  const manager = await newManager();
  await addSeller(manager, { email: 'h@example.org', consentEmail: true, lastActivityAt: '2025-01-01T10:00:00Z' });
  const { id } = await importFile(
    world,
    manager,
    'contacts',
    'Nom;E-mail;Budget\nHélène Marchand;h@example.org;300000',
  );
  await manager.post(`/imports/${id}/release`);
  await passDays(1);
  assert.deepEqual(await purposesOf(manager), []);
});

test('partners see an imported property only once it is released', async () => {
  const [manager, partner] = [await newManager(), await newManager()];
  await makePartners(manager, partner);
  const { id } = await importFile(world, manager, 'properties', STOCK);
  const [flat] = await manager.list('/properties');
  await manager.patch(`/properties/${flat.id}`, { sharedScope: 'partners' });
  assert.deepEqual(await partner.list('/shared-listings'), []);
  await manager.post(`/imports/${id}/release`);
  assertHas(await partner.get(`/shared-listings/${flat.id}`), { mandateNumber: '118' });
});

test('an imported sale with no date is not a sale of today', async () => {
  const manager = await newManager();
  const sold = 'Type;Prix;Surface;Pièces;Adresse;Statut\nAppartement;90000;64;3;44000 Nantes;vendu';
  await importFile(world, manager, 'properties', sold);
  assertHas((await manager.list('/properties'))[0], { status: 'sold', soldAt: null });
  assertHas(await manager.get('/estimate?address=44000+Nantes&type=flat&surfaceM2=60'), { count: 0 });
});

test('an imported photo that crashes the decoder is given up after three tries', async (t) => {
  const manager = await newManager();
  t.mock.method(world.services.gateways.images, 'renderPhoto', () => Promise.reject(new Error('Ended with SIGSEGV')));
  const table = 'Type;Prix;Surface;Pièces;Adresse;Photos\nAppartement;90000;64;3;44000 Nantes;a.jpg';
  const zip = zipSync({ 'properties.csv': Buffer.from(table), 'a.jpg': Buffer.from('photo') });
  const { id } = await importFile(world, manager, 'properties', Buffer.from(zip));
  for (const minutes of [6, 6]) {
    world.advance(minutes, 'minute');
    await world.settle();
  }
  assert.deepEqual((await manager.get(`/imports/${id}`)).photos, { waiting: 0, fetched: 0, failed: 1 });
});

test('a seller’s export holds the properties that are theirs with no mandate', async () => {
  const manager = await newManager();
  const { id: contactId } = await addSeller(manager);
  const { address } = await addFlat(manager, { contactId });
  assertHas((await manager.get(`/contacts/${contactId}/personal-data`)).ownProperties?.[0], { address });
});

test('a merged buyer’s match takes the best score of both their searches', async () => {
  const manager = await newManager();
  await addAvailableFlat(manager);
  const [kept, duplicate] = [await addBuyer(manager, {}, { minRooms: 5 }), await addBuyer(manager)];
  await world.settle();
  await merge(manager, kept, duplicate);
  await world.settle();
  assertHas((await manager.list(`/matches?contactId=${kept.id}`))[0], { score: 100, state: 'sent' });
});

test('an enquiry or a mandate that names a merged contact is the kept one’s', async () => {
  const manager = await newManager();
  const [kept, duplicate] = [await addSeller(manager), await addSeller(manager)];
  await merge(manager, kept, duplicate);
  await manager.post('/enquiries', { contactId: duplicate.id });
  assertHas((await manager.list(`/events?contactId=${kept.id}`))[0], { kind: 'enquiry.received' });
  const mandate = await addMandate(manager, await addFlat(manager), { sellerContactId: duplicate.id });
  assertHas(mandate, { sellerContactId: kept.id });
});

test('an erasure leaves alone the words that a stranger typed as the person’s name', async () => {
  const manager = await newManager();
  const buyer = await addBuyer(manager);
  for (const name of ['Rendez vous', 'Juliette Morel']) await manager.post('/enquiries', { name, email: buyer.email });
  const { id } = await addSeller(manager, { notes: 'Rendez-vous avec Juliette Morel' });
  await erase(manager, buyer);
  assertHas(await manager.get(`/contacts/${id}`), { notes: 'Rendez-vous avec [effacé]' });
});

test('unsubscribing stops the e-mails of every contact at that address', async () => {
  const manager = await newManager();
  const first = await addBuyer(manager);
  const second = await addBuyer(manager, { name: 'Paul Faure', email: first.email });
  await world.stranger.post(new URL(unsubscribeUrlOf(world.services, first.id)).pathname, {});
  assertHas(await manager.get(`/contacts/${second.id}`), { consentEmail: false });
});

test('an alert’s link cannot fill a history', async () => {
  const manager = await newManager();
  await addAvailableFlat(manager);
  await addBuyer(manager);
  await world.settle();
  const { pathname } = new URL(answerUrlsOf(world.services, (await manager.list('/messages'))[0].id).interested);
  const statuses = new Set();
  for (let count = 0; count < 11; count += 1)
    statuses.add(
      (await world.stranger.attempt.post(pathname, { answer: count % 2 ? 'rejected' : 'interested' })).status,
    );
  assert.deepEqual([...statuses], [200, 429]);
});

test('the ads of a member who has left name a manager, until they come back', async () => {
  const manager = await newManager();
  await manager.patch('/agency', FEE_SCHEDULE);
  const agent = await world.newColleague(manager);
  const { id } = await addAvailableFlat(agent, LAWFUL);
  await world.settle();
  await manager.patch(`/members/${agent.member.id}`, { active: false });
  async function namedInAd() {
    await world.settle();
    return String(await world.stranger.get(`/listings/${id}`)).match(/Alex Bernard|Camille Martin/g);
  }
  assert.deepEqual(await namedInAd(), ['Camille Martin']);

  await manager.post('/invites', { email: agent.email });
  await (await world.signIn(agent.email)).post('/invites/accept', { code: await world.codeSentTo(agent.email) });
  assert.deepEqual(await namedInAd(), ['Alex Bernard']);
});

test('a signed letting stays in Activity when the flat is let again', async () => {
  const manager = await newManager();
  const { id: propertyId } = await addAvailableFlat(manager, { transaction: 'rent', price: 800 });
  for (const deedDate of ['2027-01-04', '2027-03-01']) {
    const offer = await manager.post('/offers', { propertyId, contactId: (await addBuyer(manager)).id, amount: 800 });
    const { dealId } = await manager.patch(`/offers/${offer.id}`, { state: 'accepted' });
    await manager.patch(`/deals/${dealId}`, { state: 'completed', deedDate });
    await world.settle();
    await manager.patch(`/properties/${propertyId}`, { status: 'available' });
  }
  await world.settle();
  assertHas((await manager.list('/activity?from=2027-01-01&to=2027-03-31'))[0], { sales: 2 });
});

test('a key in an ad feed’s address is stored nowhere in clear, and its requests can be repeated', async () => {
  const manager = await newManager();
  const feed = { name: 'Pige', url: 'https://feed.example/ads?key=k3y-in-address', enabled: false };
  const once = { 'x-request-id': randomUUID() };
  const added = await manager.post('/ad-feeds', feed, once);
  assert.deepEqual(await manager.post('/ad-feeds', feed, once), added);
  const edit = () => manager.patch(`/ad-feeds/${added.id}`, { everyHours: 6 }, once);
  assert.deepEqual(await edit(), await edit());
  assert.deepEqual(await tablesHolding(/k3y-in-address/), []);
});

test('a write that loses a deadlock is done again', async () => {
  const manager = await newManager();
  const [{ id: propertyId }, { id: contactId }] = [await addFlat(manager), await addBuyer(manager)];
  const blockedByUs = sql`select pid from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))`;
  let offer;
  // The order in which a merge takes its locks. On a slow machine it is this side that loses.
  await world.db
    .transaction(async (db) => {
      await db.run(sql`select from contacts where id = ${contactId} for update`);
      offer = manager.attempt.post('/offers', { propertyId, contactId, amount: 270000 });
      while (!(await db.one(blockedByUs))) await pause(10);
      await db.run(sql`select from properties where id = ${propertyId} for update`);
    })
    .catch(({ code }) => assert.equal(code, '40P01'));
  assert.equal((await offer).status, 201);
});

test('a reaction whose event was erased does not hold up those behind it', async () => {
  const manager = await newManager();
  await addFlat(manager);
  await world.db.run(sql`delete from events where agency_id = ${manager.agency.id}`);
  const buyer = await addBuyer(manager);
  await world.settle();
  assert.equal((await manager.list(`/matches?contactId=${buyer.id}`)).length, 1);
});

test('erasing someone known by one word empties no namesake’s row of a waiting import', async () => {
  const manager = await newManager();
  const { body: waiting } = await uploadFile(manager, 'contacts', 'Nom;E-mail\nJean Dupont;jean@example.org');
  await erase(manager, await addSeller(manager, { name: 'Dupont' }));
  await manager.post(`/imports/${waiting.id}/commit`);
  await world.settle();
  assertHas(await manager.get(`/imports/${waiting.id}`), { imported: 1 });
});
