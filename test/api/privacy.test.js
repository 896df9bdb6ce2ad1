import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { later } from '@linteau/core/dates.js';
import { unsubscribeUrlOf } from '../../server/features/messages/unsubscribe.js';
import { registerFaults } from '../../server/features/portfolio/register/verify.js';
import { HOLDINGS } from '../../server/features/privacy/holdings.js';
import { raw, sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { FEE_SCHEDULE, LAWFUL } from '../support/publishing.js';
import { addAvailableFlat, addBuyer, addFlat, addMandate, addSeller, SEARCH } from '../support/records.js';
import {
  addUnsortedMail,
  buy,
  cancel,
  during,
  erase,
  leaveTraces,
  merge,
  newManager,
  START,
  tablesHolding,
  world,
} from '../support/privacyWorld.js';

test('every column that holds a contact is covered by merging and erasure', async () => {
  const columns = await world.db.all(sql`select table_name || '.' || column_name as name from information_schema.columns
      where table_schema = 'public' and column_name ~ 'contact_ids?$'
    union select conrelid::regclass || '.' || attname from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
      where confrelid = 'contacts'::regclass and attname <> 'agency_id'`);
  const pointAtShells = ['contacts.merged_into', 'mandates.seller_contact_id'];
  assert.deepEqual(
    columns.map(({ name }) => name).sort(),
    [...HOLDINGS.map(({ table }) => `${table}.contact_id`), ...pointAtShells].sort(),
  );
});

test('after an erasure the database holds the person’s markers only in the register', async () => {
  const manager = await newManager();
  const MARKERS = /quillevere|quillévéré|xmarker|ancienne@|6.?39.?98.?77.?6[56]/i;
  const details = {
    id: randomUUID(),
    kind: 'both',
    name: 'Zoé Quillévéré',
    email: 'ancienne@example.org',
    phone: '0639987766',
    postalAddress: '4 rue Xmarker, 44000 Nantes',
    notes: 'xmarker',
    consentEmail: true,
  };
  const creation = { 'x-request-id': randomUUID() };
  await manager.post('/contacts', details, creation);
  const zoe = await manager.patch(`/contacts/${details.id}`, { email: 'zq.xmarker@example.org' });
  const twin = await addSeller(manager, { name: 'Z. Quillevere', phone: '0639987765', consentEmail: true });
  await cancel(manager, await addMandate(manager, await addFlat(manager), { sellerContactId: twin.id }));
  await merge(manager, zoe, twin);
  const { deal, ad, propertyId } = await leaveTraces(manager, zoe, 'xmarker');
  await manager.post(`/ads/${ad.id}/consent`, { consentCalls: true, consentSource: 'written' });
  const brother = await addSeller(manager, { name: 'Yann Morel', notes: 'Frère de\nQUILLEVERE Zoe (06.39.98.77.66)' });
  await manager.post('/tasks', { title: 'Écrire à ancienne@example.org', dueAt: START });
  await addUnsortedMail(manager, 'xmarker, rappelez le +33 6 39 98 77 65');
  await addUnsortedMail(manager, 'Sans rapport');

  const file = await manager.get(`/contacts/${zoe.id}/personal-data`);
  assert.deepEqual(
    Object.keys(file).filter((section) => file[section].length === 0),
    [],
  );
  assert.equal(file.enquiries.length, 2);
  assert.doesNotMatch(JSON.stringify(file), /Hélène|Yann|Sans rapport/);
  assert.deepEqual(await tablesHolding(MARKERS), [
    'ads',
    'appointments',
    'contacts',
    'enquiries',
    'events',
    'mandates',
    'messages',
    'offers',
    'register_lines',
    'request_answers',
    'seller_reports',
    'tasks',
    'viewing_requests',
  ]);

  const receipt = await erase(manager, zoe);
  assert.deepEqual(await tablesHolding(MARKERS), ['mandates', 'register_lines']);
  assert.deepEqual(
    receipt.kept.map(({ what, until }) => [what, until]),
    [
      ['mandate', '2037-03-02'],
      ['deal', null],
      ['consentProof', '2030-03-02'],
      ['fingerprint', '2030-03-02'],
    ],
  );
  assert.deepEqual(receipt.consents.map(({ consent }) => consent).sort(), [
    'consentCalls',
    'consentEmail',
    'consentEmail',
  ]);
  assert.deepEqual(await manager.list('/erasures?q=06 39 98 77 66'), [receipt]);
  assert.deepEqual(await manager.list('/erasures?q=autre@example.org'), []);

  await assertRefused(manager.attempt.post('/contacts', details, creation), 409, 'answer_erased');
  assert.ok((await manager.attempt.post('/contacts', details)).status >= 400);
  for (const { id } of [zoe, twin]) {
    await assertRefused(manager.attempt.patch(`/contacts/${id}`, { notes: 'xmarker' }), 404, 'not_found');
    await assertInvalid(manager.attempt.post('/tasks', { title: 'xmarker', dueAt: START, contactId: id }), 'contactId');
  }
  await world.runDaily();
  assert.deepEqual(await tablesHolding(MARKERS), ['mandates', 'register_lines']);
  assert.deepEqual(await world.db.all(sql`select reaction from pending_reactions`), []);
  assert.deepEqual(await registerFaults(world.services), []);

  assertHas(await manager.patch(`/deals/${deal.id}`, { notary: 'Me Roux' }), { fee: deal.fee, state: 'completed' });
  assert.equal((await manager.get(`/contacts/${brother.id}`)).notes, 'Frère de\n[effacé] ([effacé])');
  assert.deepEqual(
    (await manager.list('/contacts')).map(({ name }) => name),
    ['Hélène Marchand', 'Hélène Marchand', 'Yann Morel'],
  );
  assert.equal((await manager.list('/enquiries')).length, 2);
  assertHas((await manager.list(`/seller-reports?propertyId=${propertyId}`))[0], { viewings: 1 });
  assert.equal((await addSeller(manager, { phone: zoe.phone })).doNotContact, true);
});

test('an erasure takes the person out of a published ad, its past versions and its alerts', async () => {
  const manager = await newManager();
  const MARKERS = /quillévéré|39.?98.?77.?64/i;
  const zoe = await addSeller(manager, { name: 'Zoé Quillévéré', phone: '0639987764' });
  await addBuyer(manager);
  await manager.patch('/agency', FEE_SCHEDULE);
  const flat = await addAvailableFlat(manager, {
    ...LAWFUL,
    title: 'Chez Zoé Quillévéré',
    description: 'Clés au 06 39 98 77 64.',
  });
  await world.settle();
  const holders = await tablesHolding(MARKERS);
  for (const table of ['properties', 'listing_versions', 'messages']) assert.ok(holders.includes(table), table);

  await erase(manager, zoe);
  await world.settle();
  assert.deepEqual(await tablesHolding(MARKERS), []);
  assert.match(String(await world.stranger.get(`/listings/${flat.id}`)), /Clés au \[effacé\]\./);
});

test('an erasure reaches an alert that quoted a title which has changed since', async () => {
  const manager = await newManager();
  const zoe = await addSeller(manager, { name: 'Zoé Quillévéré' });
  await addBuyer(manager);
  const flat = await addAvailableFlat(manager, { title: 'Chez Zoé Quillévéré' });
  await world.settle();
  await manager.patch(`/properties/${flat.id}`, { title: 'Trois pièces' });
  assert.ok((await tablesHolding(/quillévéré/i)).includes('messages'));

  await erase(manager, zoe);
  assert.deepEqual(await tablesHolding(/quillévéré/i), []);
});

test('an erasure needs its confirmation, and waits for a mandate or a deal to end', async () => {
  const manager = await newManager();
  const [seller, buyer] = [await addSeller(manager), await addBuyer(manager)];
  const mandate = await addMandate(manager, await addFlat(manager), { coSellerContactIds: [seller.id] });
  await buy(manager, buyer.id);
  await assertInvalid(manager.attempt.post(`/contacts/${seller.id}/erasure`, {}), 'forGood');
  await assertRefused(erase(manager.attempt, seller), 409, 'erasure_running_mandate');
  await assertRefused(erase(manager.attempt, buyer), 409, 'erasure_open_deal');
  assert.match((await manager.get(`/contacts/${buyer.id}/erasure`)).obstacle, /deal under way/);

  await cancel(manager, mandate);
  const task = await manager.post('/tasks', { title: 'Appeler Hélène Marchand', dueAt: START });
  const { kept } = await manager.get(`/contacts/${seller.id}/erasure`);
  assert.deepEqual((await erase(manager, seller)).kept, kept);
  assert.equal((await manager.get(`/tasks/${task.id}`)).title, task.title, 'a namesake keeps her mentions');
});

test('a merge moves every record, and keeps the stricter consent', async () => {
  const manager = await newManager();
  const kept = await addBuyer(manager, { consentSms: true, notes: 'Cherche un balcon' });
  const duplicate = await addBuyer(manager, { email: 'jf@example.org', phone: '0639981122', notes: 'A un chat' });
  const { propertyId } = await leaveTraces(manager, duplicate, 'Samedi');
  const matchOf = async ({ id }) =>
    (await manager.list(`/matches?contactId=${id}`)).filter((match) => match.propertyId === propertyId);
  await manager.patch(`/matches/${(await matchOf(duplicate))[0].id}`, { state: 'rejected' });
  const idsIn = async (list, ...contacts) =>
    (await Promise.all(contacts.map(({ id }) => manager.list(`/${list}?contactId=${id}`))))
      .flat()
      .map(({ id }) => id)
      .sort();
  const [messages, events] = [await idsIn('messages', kept, duplicate), await idsIn('events', kept, duplicate)];

  assertHas(await merge(manager, kept, duplicate), {
    email: kept.email,
    phone: '+33639981122',
    consentEmail: true,
    consentSms: false,
    notes: 'Cherche un balcon\n\nA un chat\n\nFiche fusionnée\u00a0: jf@example.org',
  });
  await world.settle();
  for (const { table } of HOLDINGS)
    assert.deepEqual(
      await world.db.all(sql`select 1 from ${raw(table)} where contact_id = ${duplicate.id}`),
      [],
      table,
    );
  assert.deepEqual(await idsIn('messages', kept), messages);
  assert.equal((await idsIn('events', kept)).filter((id) => events.includes(id)).length, events.length);
  assert.deepEqual(
    (await matchOf(kept)).map(({ state }) => state),
    ['rejected'],
  );
  assert.equal((await manager.list('/contacts?q=faure')).length, 1);

  // What a phone queued for the duplicate before it knew.
  assertHas(await manager.post('/tasks', { title: 'Rappeler', dueAt: START, contactId: duplicate.id }), {
    contactId: kept.id,
  });
  assertHas(await manager.post(`/contacts/${duplicate.id}/criteria`, SEARCH), { contactId: kept.id });
  await manager.post('/appointments', { ...during(START), contactId: duplicate.id });
  await manager.post(`/contacts/${duplicate.id}/calls`, { note: 'Hors ligne' });
  assert.deepEqual(await idsIn('events', duplicate), []);
});

test('a merged seller’s mandates and reports follow, and the register stays intact', async () => {
  const manager = await newManager();
  const [first, second, kept] = [await addSeller(manager), await addSeller(manager), await addBuyer(manager)];
  const { id: propertyId } = await addAvailableFlat(
    manager,
    {},
    { sellerContactId: first.id, coSellerContactIds: [second.id] },
  );
  await merge(manager, second, first);
  assertHas(await merge(manager, kept, second), { kind: 'both' });
  await manager.patch(`/contacts/${kept.id}`, { consentEmail: true });

  assert.equal((await manager.list(`/mandates?sellerContactId=${kept.id}`))[0].sellerContactId, first.id);
  assertHas(await manager.get(`/contacts/${first.id}`), { id: kept.id });
  const { recipients } = await manager.post('/seller-reports', { propertyId });
  assert.deepEqual(
    recipients.map(({ contactId, problem }) => [contactId, problem]),
    [[kept.id, null]],
  );
  assert.deepEqual(await registerFaults(world.services), []);
  assert.doesNotMatch(String(await manager.get('/exports/list.csv?list=contacts')), /effacé/);
  assert.ok(String(await manager.get('/exports/list.csv?list=properties')).includes(kept.email));
  await assertRefused(erase(manager.attempt, kept), 409, 'erasure_running_mandate');
  await assertInvalid(merge(manager.attempt, kept, first), 'duplicateContactId');
});

test('an objection survives a merge, and an agent merges only their own contacts', async () => {
  const manager = await newManager();
  const agent = await world.newColleague(manager);
  const [kept, duplicate] = [
    await addSeller(agent, { phone: '0639980001' }),
    await addSeller(manager, { phone: '0639980002' }),
  ];
  await manager.post('/objections', { phone: duplicate.phone });
  await assertRefused(merge(agent.attempt, kept, duplicate), 403, 'not_owner');
  assertHas(await merge(manager, kept, duplicate), { phone: kept.phone, doNotContact: true });
});

test('the review list holds those silent for three years, less recent clients', async () => {
  const manager = await newManager();
  const silent = (name, months) => addSeller(manager, { name, lastActivityAt: later(START, -months, 'month') });
  const [, prospect, client, former] = [
    await silent('Récent', 35),
    await silent('Prospect', 37),
    await silent('Client', 50),
    await silent('Ancien', 60),
  ];
  await addMandate(manager, await addFlat(manager), { sellerContactId: client.id, endDate: '2025-01-01' });
  await addMandate(manager, await addFlat(manager), { sellerContactId: former.id, endDate: '2023-01-01' });
  const names = async () => (await manager.list('/silent-prospects')).map(({ name }) => name);
  assert.deepEqual(await names(), ['Ancien', 'Prospect']);
  assert.deepEqual((await erase(manager, prospect)).kept, []);
  assert.deepEqual(await names(), ['Ancien']);
});

test('private ads and unsorted enquiries go after three untouched years', async () => {
  const manager = await newManager();
  const stale = await manager.post('/ads', {
    title: 'Oubliée',
    sellerName: 'Paul Oubliée',
    address: '3 rue Haute, 35000 Rennes',
  });
  await manager.post(`/ads/${stale.id}/letter`, {});
  const followed = await manager.post('/ads', { title: 'Suivie' });
  await addUnsortedMail(manager, 'Oubliée');
  world.advance(30, 'day');
  await manager.patch(`/ads/${followed.id}`, { state: 'refused' });
  await addUnsortedMail(manager, 'Suivie');

  world.setClock('2030-03-10T10:00:00Z');
  await world.runDaily();
  assert.deepEqual(await tablesHolding(/Oubliée/), []);
  assert.deepEqual(await tablesHolding(/Suivie/), ['ads', 'enquiries']);
});

test('an old e-mail’s unsubscribe link works after a merge, and after an erasure', async () => {
  const manager = await newManager();
  const [kept, duplicate] = [await addBuyer(manager), await addBuyer(manager)];
  const { pathname } = new URL(unsubscribeUrlOf(world.services, duplicate.id));
  await merge(manager, kept, duplicate);
  await world.stranger.post(pathname, {});
  assertHas(await manager.get(`/contacts/${kept.id}`), { consentEmail: false });
  await erase(manager, kept);
  assert.match(String(await world.stranger.post(pathname, {})), /désinscription est enregistrée/);
});

test('a seller can be erased once the home is sold, and their reports and mandate still open', async () => {
  const manager = await newManager();
  const seller = await addSeller(manager, { email: 'vendu@example.org', consentEmail: true });
  const { id: propertyId } = await addAvailableFlat(manager, {}, { sellerContactId: seller.id, endDate: '2027-04-15' });
  await manager.post('/seller-reports', { propertyId });
  await manager.patch(`/properties/${propertyId}`, { status: 'sold' });
  await erase(manager, seller);
  await manager.patch(`/properties/${propertyId}`, { status: 'available' });
  world.advance(20, 'day');
  await world.runDaily();

  assertHas((await manager.list('/seller-reports')).at(-1).recipients[0], { name: 'Contact effacé', messageId: null });
  assertHas((await manager.list('/tasks'))[0], { propertyId, contactId: null });
  assert.equal((await manager.list('/mandates'))[0].sellers[0].name, seller.name);
  assert.deepEqual(await manager.list('/messages'), []);
});
