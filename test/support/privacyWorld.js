import { randomUUID } from 'node:crypto';
import { later } from '@linteau/core/dates.js';
import { raw, sql, valuesOf } from '../../server/platform/sql.js';
import { addAvailableFlat, addSeller, SEARCH } from './records.js';
import { addSharedFlat, askForViewing, makePartners } from './sharing.js';
import { openTestWorld } from './world.js';

export const world = await openTestWorld();
export const START = '2027-03-02T10:00:00.000Z';

/** A manager whose writes carry request ids, as a phone's do, so that their answers are stored. */
export async function newManager() {
  world.setClock(START);
  const manager = await world.newManager();
  for (const method of ['post', 'patch']) {
    const write = manager[method];
    manager[method] = (url, body, headers = { 'x-request-id': randomUUID() }) => write(url, body, headers);
  }
  return manager;
}

export const erase = (client, { id }) => client.post(`/contacts/${id}/erasure`, { forGood: true });
export const merge = (client, kept, duplicate) =>
  client.post(`/contacts/${kept.id}/merge`, { duplicateContactId: duplicate.id });
export const cancel = (client, { id }) =>
  client.patch(`/mandates/${id}`, { status: 'cancelled', cancelReason: 'Retiré' });
export const during = (start) => ({ kind: 'viewing', start, end: later(start, 30, 'minute') });
export const addUnsortedMail = ({ agency }, message) =>
  world.db.run(
    sql`insert into enquiries ${valuesOf({ agencyId: agency.id, source: 'email', state: 'new', message, createdAt: world.now() })}`,
  );

/** The tables, of every schema, that hold this pattern in any column of any row. */
export async function tablesHolding(pattern) {
  const tables = await world.db.all(
    sql`select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );
  const holding = [];
  for (const { schemaname, tablename } of tables) {
    const rows = await world.db.all(sql`select t::text as line from ${raw(`${schemaname}.${tablename}`)} t`);
    if (rows.some(({ line }) => pattern.test(line))) holding.push(tablename);
  }
  return holding;
}

export async function buy(manager, contactId, note) {
  const { id: propertyId } = await addAvailableFlat(manager, { type: 'house' });
  const offer = await manager.post('/offers', { propertyId, contactId, amount: 270000, note });
  await manager.patch(`/offers/${offer.id}`, { state: 'accepted' });
  return (await manager.list(`/deals?propertyId=${propertyId}`))[0];
}

/** Gives a buyer a row in every table that can hold one, with `marker` in each free text. */
export async function leaveTraces(manager, { id: contactId, name, email, phone }, marker) {
  const deal = await buy(manager, contactId, marker);
  await manager.patch(`/deals/${deal.id}`, { state: 'completed', deedDate: '2027-03-02' });
  const { id: propertyId } = await addAvailableFlat(
    manager,
    {},
    {
      sellerContactId: (await addSeller(manager, { email: 'helene@example.org', consentEmail: true })).id,
    },
  );
  const links = { contactId, propertyId };
  const partner = await newManager();
  await makePartners(manager, partner);
  await manager.post(`/contacts/${contactId}/criteria`, SEARCH);
  const request = await askForViewing(manager, await addSharedFlat(partner), { contactId, note: marker });
  await partner.patch(`/viewing-requests/${request.id}`, { state: 'accepted' });
  world.advance(1, 'minute');

  const task = await manager.post('/tasks', { title: marker, note: marker, dueAt: START });
  await manager.patch(`/tasks/${task.id}`, { title: 'Rappeler', contactId });
  const viewing = await manager.post('/appointments', { ...during(later(START, -1, 'hour')), ...links, note: marker });
  await manager.patch(`/appointments/${viewing.id}`, { outcome: 'done', feedback: `Trop sombre\npour ${marker}` });
  await manager.post('/appointments', { ...during(later(START, 1, 'day')), ...links, title: marker });
  await manager.post('/seller-reports', { propertyId });
  await manager.post('/enquiries', { propertyId, name, email, message: marker });
  await manager.post('/offers', { ...links, amount: 200000, note: marker });
  await manager.post('/messages', {
    contactIds: [contactId],
    channel: 'email',
    subject: marker,
    body: 'Bonjour {{ contact.name }}',
  });
  const ad = await manager.post('/ads', {
    title: marker,
    phone,
    sellerName: name,
    address: '3 rue Haute, 35000 Rennes',
  });
  await manager.post(`/ads/${ad.id}/letter`, {});
  await world.settle();
  await world.db.run(
    sql`insert into silences values (${contactId}, ${manager.agency.id}, ${START}, 'first', '2027-03-02')`,
  );
  await manager.post(`/contacts/${contactId}/calls`, { note: marker });
  return { deal, ad, propertyId };
}
