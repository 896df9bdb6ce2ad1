import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barOn } from '@linteau/core/prospecting/canvassing.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addBuyer, addSeller, FLAT } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const TUESDAY = '2027-03-02T10:00:00.000Z';
world.setClock(TUESDAY);
const LEAD = { title: 'Panneau', address: '9 boulevard Saint-Aignan, 44100 Nantes', phone: '06 39 98 00 01' };

async function addLead(details, client) {
  const manager = client ?? (await world.newManager());
  return { manager, path: `/ads/${(await manager.post('/ads', { ...LEAD, ...details })).id}` };
}

test('calls and texts follow consent, hours and attempts', async () => {
  const { manager, path } = await addLead({ description: 'Agences immobilières s’abstenir' });
  const barAt = (ad, now, channel = 'call') => barOn(ad, channel, { now, timeZone: 'Europe/Paris' });
  let ad = await manager.get(path);
  assert.deepEqual([barAt(ad, TUESDAY), ad.noAgencies], [{ reason: 'noConsent' }, true]);

  ad = await manager.post(`${path}/consent`, { consentCalls: true, consentSource: 'written' });
  assert.deepEqual([barAt(ad, TUESDAY), barAt(ad, TUESDAY, 'sms')], [null, { reason: 'noConsent' }]);
  assert.deepEqual(barAt(ad, '2027-03-02T12:00:00.000Z'), { reason: 'hours', until: '2027-03-02T13:00:00.000Z' });
  assert.deepEqual(barAt(ad, '2027-03-27T10:00:00.000Z'), { reason: 'hours', until: '2027-03-30T08:00:00.000Z' });
  assert.deepEqual(barAt(ad, '2028-03-03T10:00:00.000Z'), { reason: 'lapsed' });

  for (let count = 0; count < 4; count += 1) {
    assert.equal(barAt(ad, TUESDAY), null);
    ad = await manager.post(`${path}/attempts`, { channel: 'call', at: TUESDAY });
  }
  assert.deepEqual(barAt(ad, TUESDAY), { reason: 'attempts', until: '2027-04-01T10:00:00.000Z' });
  await world.settle();
  assertHas((await manager.list('/activity?from=2027-03-02&to=2027-03-02'))[0], { calls: 4 });
  assertHas(await manager.patch(path, { phone: '06 39 98 00 02' }), { consentCalls: false });
});

test('consent and attempts belong to the number, whichever of its ads they were recorded on', async () => {
  const { manager, path: first } = await addLead();
  const { path: second } = await addLead({ phone: '+33639980001' }, manager);
  const { path: neighbour } = await addLead({ phone: '06 39 98 00 02' }, manager);
  const stranger = await addLead();
  const barOf = async (path, client = manager) =>
    barOn(await client.get(path), 'call', { now: TUESDAY, timeZone: 'Europe/Paris' })?.reason;
  const answer = (path, consentCalls, day) =>
    manager.post(`${path}/consent`, { consentCalls, consentSource: 'spoken', at: `2027-02-${day}T09:00:00Z` });

  await answer(first, true, 10);
  assert.deepEqual(
    [await barOf(second), await barOf(neighbour), await barOf(stranger.path, stranger.manager)],
    [undefined, 'noConsent', 'noConsent'],
  );
  await answer(second, false, 11);
  assert.equal(await barOf(first), 'noConsent');

  await answer(first, true, 12);
  for (const path of [first, second, first, second])
    await manager.post(`${path}/attempts`, { channel: 'call', at: TUESDAY });
  assert.deepEqual([await barOf(first), await barOf(second)], ['attempts', 'attempts']);

  const { contactId } = await manager.post(`${second}/convert`, { ...FLAT, name: 'Odile Perraud', phone: LEAD.phone });
  assertHas(await manager.get(`/contacts/${contactId}`), {
    consentCalls: true,
    consentProofs: { consentCalls: { at: '2027-02-12T09:00:00.000Z', source: 'spoken' } },
  });
});

test('a letter takes one request, needs a street, and is not made twice', async () => {
  const { manager, path } = await addLead({ address: '44100 Nantes' });
  await assertRefused(manager.attempt.post(`${path}/letter`), 409, 'ad_needs_address');
  await manager.patch(path, LEAD);
  assertHas(await manager.post(`${path}/letter`), { state: 'contacted' });
  await assertRefused(manager.attempt.post(`${path}/letter`), 409, 'ad_letter_waiting');
  const [letter, ...others] = await manager.list('/messages');
  assertHas({ ...letter, others }, { holdReason: 'toPost', address: LEAD.address, others: [] });

  await manager.post(`${path}/objection`);
  assert.deepEqual(await manager.post('/letters/batch', { messageIds: [letter.id] }), { letters: [] });
});

test('one do-not-contact list holds for every ad, contact and channel of the agency, and keeps nothing readable', async () => {
  const { manager, path } = await addLead();
  const reachable = {
    email: 'h@example.org',
    fax: '0261914409',
    postalAddress: '1 rue Haute, Rennes',
    consentEmail: true,
    consentSms: true,
  };
  const known = await addSeller(manager, { ...reachable, phone: LEAD.phone });
  assertHas(await manager.post(`${path}/objection`), { state: 'refused', objection: 'phone' });
  const later = await addSeller(manager, { ...reachable, phone: '+33639980001' });
  assert.deepEqual([(await manager.get(`/contacts/${known.id}`)).doNotContact, later.doNotContact], [true, true]);

  const blockedOn = async (channel, to) =>
    (await manager.post('/messages/preview', { channel, subject: 'Objet', body: 'Texte', ...to })).blocked.map(
      ({ reason }) => reason,
    );
  for (const channel of ['email', 'sms', 'letter', 'fax'])
    assert.deepEqual(await blockedOn(channel, { contactIds: [known.id, later.id] }), ['doNotContact', 'doNotContact']);
  const addressees = [{ name: 'M. Durand', postalAddress: '9 bd St-Aignan\nNANTES' }];
  assert.deepEqual(await blockedOn('letter', { addressees }), ['doNotContact']);

  const again = await addLead({ phone: null }, manager);
  await assertRefused(manager.attempt.post(`${again.path}/letter`), 409, 'ad_objected');
  assertHas(await (await world.newManager()).post('/ads', LEAD), { objection: null });
  assert.doesNotMatch(
    JSON.stringify(await world.db.all(sql`select fingerprint, hint from objections`)),
    /39 ?98|aignan/i,
  );

  const [entry] = await manager.list('/objections?q=06.39.98.00.01');
  assert.equal(entry.hint, '06 •• •• •• 01');
  await manager.delete(`/objections/${entry.id}`);
  assert.deepEqual(await blockedOn('email', { contactIds: [known.id, later.id] }), []);
});

test('converting makes one seller and one draft, with the consent’s own date, or nothing', async () => {
  const { manager, path } = await addLead();
  await manager.post(`${path}/consent`, { consentCalls: true, consentSource: 'spoken', at: '2027-01-05T09:00:00Z' });
  await manager.patch(path, { state: 'callback', nextFollowUp: '2027-03-03' });
  const form = { ...FLAT, name: 'Odile Perraud', phone: LEAD.phone };
  await assertInvalid(manager.attempt.post(`${path}/convert`, { ...form, rooms: undefined }), 'rooms');
  await assertInvalid(manager.attempt.patch(path, { state: 'converted' }), 'state');

  const answers = await Promise.all([1, 2].map(() => manager.attempt.post(`${path}/convert`, form)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  const [[seller, ...sellers], [draft, ...drafts], [task]] = await Promise.all(
    ['/contacts', '/properties', '/tasks'].map(manager.list),
  );
  assert.deepEqual([sellers, drafts, draft.status, task.state], [[], [], 'draft', 'done']);
  assertHas(seller, {
    kind: 'seller',
    consentProofs: { consentCalls: { at: '2027-01-05T09:00:00.000Z', source: 'spoken' } },
  });
  assertHas(await manager.get(path), { state: 'converted', contactId: seller.id, propertyId: draft.id });
  await assertRefused(manager.attempt.patch(path, { state: 'new' }), 409, 'ad_converted');
});

test('an ad counts the buyers who would match it', async () => {
  const { manager, path } = await addLead({ type: 'flat', price: 280_000, surfaceM2: 64, rooms: 3 });
  for (const search of [
    {},
    { areas: [] },
    { types: ['house'] },
    { transaction: 'rent' },
    { maxPrice: 210_000, minRooms: 5 },
  ])
    await addBuyer(manager, {}, search);
  assert.equal((await manager.get(`${path}/insight`)).buyerCount, 2);
  await manager.patch(path, { price: null });
  assert.equal((await manager.get(`${path}/insight`)).buyerCount, null);
});

test('the task goes to the assignee, and both follow a handover', async () => {
  const { manager, path } = await addLead();
  const agent = await world.newColleague(manager);
  const todayOf = async (client) => {
    const { tasks, ads } = await client.get('/today');
    return [tasks.length, ads.length];
  };
  await manager.patch(path, { state: 'callback', nextFollowUp: '2027-03-03' });
  await manager.patch(path, { assigneeId: agent.member.id });
  assert.deepEqual(
    [await todayOf(manager), await todayOf(agent)],
    [
      [0, 0],
      [1, 1],
    ],
  );
  await manager.post(`/members/${agent.member.id}/handover`, { toMemberId: manager.member.id });
  assert.deepEqual(await todayOf(manager), [1, 1]);
});
