import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused, seeded } from '../support/assertions.js';
import { addAvailableFlat, addBuyer, addSeller } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
world.setClock('2030-03-15T09:00:00Z');

async function newTeam(agency) {
  const manager = await world.newManager(agency);
  async function counts(measure, from = '2030-03-01', to = '2030-03-31') {
    await world.settle();
    return (await manager.list(`/activity?from=${from}&to=${to}`)).map((item) => item[measure]);
  }
  return { manager, agent: await world.newColleague(manager), counts };
}

const book = (client, start, details) =>
  client.post('/appointments', { kind: 'viewing', start, end: start, ...details });

test('each fact counts once, for whoever did it, on the agency’s day, beside the period before', async () => {
  const { manager, agent } = await newTeam({ timeZone: 'Indian/Reunion' });
  const calls = `/contacts/${(await addSeller(manager)).id}/calls`;
  const repeated = { 'x-request-id': randomUUID() };
  await Promise.all([agent.post(calls, {}, repeated), agent.post(calls, {}, repeated)]);
  for (const at of ['2030-02-28T19:59:00Z', '2030-02-28T20:00:00Z']) await agent.post(calls, { at });
  await book(manager, world.now(), { memberId: agent.member.id });
  await book(agent, world.now(), { kind: 'valuation' });
  await agent.patch(`/properties/${(await addAvailableFlat(agent)).id}`, { status: 'sold' });
  await world.settle();

  const { items, slices, previous } = await manager.get('/activity');
  assert.deepEqual(items, [
    { memberId: manager.member.id, calls: 0, viewings: 0, mandates: 0, sales: 0, messages: 0 },
    { memberId: agent.member.id, calls: 2, viewings: 1, mandates: 1, sales: 1, messages: 0 },
  ]);
  assert.deepEqual(
    slices.filter((slice) => slice.items.length > 0).map(({ from }) => from),
    ['2030-03-01', '2030-03-15'],
  );
  assert.deepEqual([previous.from, previous.to, previous.items[1].calls], ['2030-02-01', '2030-02-28', 1]);
  await assertInvalid(manager.attempt.get('/activity?from=2030-03-02&to=2030-03-01'), 'to');
});

test('the list behind a figure holds what it counts, for the period and the agents chosen', async () => {
  const { manager, agent } = await newTeam();
  const buyer = await addBuyer(manager);
  const flat = await addAvailableFlat(agent);
  const links = { contactId: buyer.id, propertyId: flat.id };
  for (const [client, at] of [[agent, '2030-02-28T22:59:00Z'], [agent], [manager]])
    await client.post(`/contacts/${buyer.id}/calls`, { at });
  const viewing = await book(agent, world.now(), links);
  const enquiry = await agent.post('/enquiries', { ...links, assigneeId: agent.member.id });
  const { queued } = await agent.post('/messages', {
    contactIds: [buyer.id],
    channel: 'email',
    subject: 'Objet',
    body: 'Texte',
  });
  const offer = await agent.post('/offers', { ...links, amount: 270_000 });
  const { dealId } = await agent.patch(`/offers/${offer.id}`, { state: 'accepted' });
  await agent.patch(`/deals/${dealId}`, { state: 'completed', deedDate: '2030-03-15' });
  const other = await manager.patch(`/properties/${(await addAvailableFlat(manager)).id}`, { status: 'sold' });
  await world.settle();

  const opened = async (figure, ...clients) =>
    (await manager.list(`/activity/records?figure=${figure}&memberIds=${clients.map(({ member }) => member.id)}`)).map(
      ({ resource, recordId }) => `${resource}/${recordId}`,
    );
  const expected = {
    calls: `contacts/${buyer.id}`,
    viewings: `appointments/${viewing.id}`,
    mandates: `mandates/${flat.mandate.id}`,
    sales: `deals/${dealId}`,
    messages: `messages/${queued[0].id}`,
    deals: `deals/${dealId}`,
    enquiries: `enquiries/${enquiry.id}`,
  };
  for (const [figure, record] of Object.entries(expected)) assert.deepEqual(await opened(figure, agent), [record]);
  assert.deepEqual(await opened('sales', manager), [`properties/${other.id}`]);
  assert.equal((await opened('calls', manager, agent)).length, 2);
  const { nextCursor } = await manager.get('/activity/records?from=2030-02-01&to=2030-03-31&limit=2');
  const [oldest] = await manager.list(`/activity/records?from=2030-02-01&to=2030-03-31&cursor=${nextCursor}`);
  assert.deepEqual([oldest.at, oldest.contact.name], ['2030-02-28T22:59:00.000Z', buyer.name]);
});

test('a message counts for its writer once it has left, and an alert for nobody', async () => {
  const { manager, agent, counts } = await newTeam();
  const buyer = await addBuyer(manager, { postalAddress: '1 rue Haute, 35000 Rennes' });
  await addAvailableFlat(manager);
  const write = (channel) =>
    agent.post('/messages', { contactIds: [buyer.id], channel, subject: 'Objet', body: 'Texte' });
  await write('email');
  const { queued } = await write('letter');
  assert.deepEqual(await counts('messages'), [0, 1]);
  await manager.post('/letters/posted', { messageIds: [queued[0].id] });
  assert.deepEqual(await counts('messages'), [0, 2]);
});

test('an undone sale takes its count back, and a second sale counts once', async () => {
  const { manager, agent, counts } = await newTeam();
  const url = `/properties/${(await addAvailableFlat(agent)).id}`;
  await agent.patch(url, { status: 'sold' });
  assert.deepEqual(await counts('sales'), [0, 1]);
  await manager.patch(url, { status: 'available' });
  assert.deepEqual(await counts('sales'), [0, 0]);
  for (const status of ['sold', 'available', 'sold']) await manager.patch(url, { status });
  assert.deepEqual(await counts('sales', '1900-01-01', '2199-12-31'), [1, 0]);
});

test('whatever is done to a viewing, the count is that of how it stands', async () => {
  const { manager, agent, counts } = await newTeam();
  const memberIds = [manager.member.id, agent.member.id];
  const url = `/appointments/${(await book(manager, world.now())).id}`;
  const edit = fc.constantFrom(
    ...[null, 'done', 'noShow', 'cancelled'].map((outcome) => ({ outcome })),
    ...['viewing', 'other'].map((kind) => ({ kind })),
    ...memberIds.map((memberId) => ({ memberId, kind: 'viewing', outcome: null })),
    ...['2030-03-31T21:59:00Z', '2030-03-31T22:00:00Z'].map((start) => ({ start, end: start })),
  );
  const property = fc.asyncProperty(fc.array(edit, { maxLength: 3 }), async (edits) => {
    for (const changes of edits) await manager.patch(url, changes);
    const { kind, outcome, start, memberId } = await manager.get(url);
    const isCounted = kind === 'viewing' && [null, 'done'].includes(outcome) && start < '2030-03-31T22';
    assert.deepEqual(
      await counts('viewings'),
      memberIds.map((id) => Number(isCounted && id === memberId)),
    );
  });
  await fc.assert(property, seeded(30));
});

test('an appointment clears a colleague’s contact’s inactivity, and calling it off is no news from them', async () => {
  const { manager, agent } = await newTeam();
  const { id } = await addSeller(manager, { kind: 'buyer', lastActivityAt: '2030-01-01T09:00:00Z' });
  const flag = () => world.db.run(sql`update contacts set inactive = true where id = ${id}`);
  await flag();
  const viewing = await book(agent, '2030-04-02T09:00:00Z', { contactId: id });
  assertHas(await agent.get(`/contacts/${id}`), { inactive: false, lastActivityAt: viewing.createdAt });
  await flag();
  await agent.patch(`/appointments/${viewing.id}`, { outcome: 'cancelled' });
  assertHas(await agent.get(`/contacts/${id}`), { inactive: true });
});

test('an agent cannot change a colleague’s appointment, and a handover moves only those to come', async () => {
  const { manager, agent, counts } = await newTeam();
  const { id } = await book(manager, world.now(), { kind: 'other' });
  await assertRefused(agent.attempt.patch(`/appointments/${id}`, { outcome: 'cancelled' }), 403, 'not_owner');
  for (const start of ['2030-03-10T09:00:00Z', '2030-03-20T09:00:00Z']) await book(agent, start);
  await manager.post(`/members/${agent.member.id}/handover`, { toMemberId: manager.member.id });
  assert.deepEqual(await counts('viewings'), [1, 1]);
});
