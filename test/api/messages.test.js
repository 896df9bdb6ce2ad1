import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { deliveryQueue } from '../../server/features/messages/delivery.js';
import { releaseHeld } from '../../server/features/messages/stops.js';
import { inAgency } from '../../server/platform/context.js';
import { drain } from '../../server/platform/queues.js';
import { sql } from '../../server/platform/sql.js';
import { closeServices, offered, openServices } from '../../server/services.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { messagingIn, TEXT } from '../support/messaging.js';
import { addAvailableFlat, addFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld({ MAIL_DAILY_QUOTA: '3' });
world.setClock('2030-05-06T09:00:00Z');
const { mailbox, smsGateway, stranger } = world;
const founder = await world.newManager();
let manager;
beforeEach(async () => {
  manager = await world.newManager();
});
const { addClient, queue, outcomeOf, send, pathOf } = messagingIn(world, () => manager);

test('an e-mail has both forms, replies go to the agent, and a client’s text stays text', async () => {
  const agent = await world.newColleague(manager);
  const client = await addClient({ name: '<b>"Jo" {{ agent.email }}</b>, x@example.org' });
  const message = await send(client, 'email', { subject: 'Pour {{ contact.name }}' }, agent);
  assertHas(message, {
    status: 'sent',
    attempts: 1,
    purpose: 'manual',
    address: client.email,
    body: `Bonjour ${client.name}`,
  });
  const [mail] = mailbox.to(client.email);
  assertHas(mail, { subject: `Pour ${client.name}` });
  assert.deepEqual(mail.to.value, [{ name: client.name, address: client.email }]);
  assert.equal(mail.replyTo.value[0].address, agent.email);
  assert.ok(mail.text.startsWith(message.body));
  assert.match(mail.html, /Agence du Port[^]*Bonjour &lt;b&gt;[^]*Alex Bernard/);
});

test('unsubscribing takes one POST, and a GET or a forged link changes nothing', async () => {
  const client = await addClient();
  await send(client, 'email');
  const { headerLines } = mailbox.to(client.email)[0];
  const header = (name) => headerLines.find(({ key }) => key === name).line;
  assert.equal(header('list-unsubscribe-post'), 'List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const path = pathOf(/<(.+)>/.exec(header('list-unsubscribe'))[1]);

  assert.match(String(await stranger.get(path)), /<form method="post"/);
  assert.equal((await stranger.attempt.post(path.replace(/.$/, (last) => (last === 'A' ? 'B' : 'A')))).status, 404);
  assertHas(await manager.get(`/contacts/${client.id}`), { consentEmail: true });
  const oneClick = new FormData();
  oneClick.append('List-Unsubscribe', 'One-Click');
  await stranger.post(path, oneClick);
  const { consentEmail, consentProofs, lastActivityAt } = await manager.get(`/contacts/${client.id}`);
  assert.deepEqual(
    [consentEmail, consentProofs.consentEmail.source, lastActivityAt],
    [false, 'link', client.lastActivityAt],
  );
});

test('consent withdrawn between queueing and sending stops the send', async () => {
  await manager.post('/channels/sms', smsGateway.settings);
  const client = await addClient();
  const messages = [await queue(client, 'email'), await queue(client, 'sms')];
  await manager.patch(`/contacts/${client.id}`, { consentEmail: false, consentSms: false });
  for (const message of messages) assertHas(await outcomeOf(message), { status: 'failed', errorCode: 'noConsent' });
  assert.deepEqual([mailbox.to(client.email), smsGateway.to(client.phone)], [[], []]);
});

test('one try and three retries survive a restart, and the log offers another round', async () => {
  const client = await addClient();
  mailbox.refuseNext(451, 451, 451, 451);
  const message = await send(client, 'email');
  assertHas(message, { status: 'queued', attempts: 1, error: 'refused by the server (451 Mailbox unavailable)' });
  await assertRefused(manager.attempt.post(`/messages/${message.id}/retry`), 409, 'not_failed');

  const restarted = await openServices(world.services.settings, world.services);
  for (let round = 0; round < 4; round += 1) {
    world.advance(11, 'minute');
    await drain(restarted, [deliveryQueue]);
  }
  await closeServices(restarted);
  assertHas(await outcomeOf(message), { status: 'failed', attempts: 4 });
  await manager.post(`/messages/${message.id}/retry`);
  assertHas(await outcomeOf(message), { status: 'sent', error: null });
  assert.equal(mailbox.to(client.email).length, 1);
});

test('a new agency has templates in both languages, which only a manager changes', async () => {
  const [french, english] = [
    await manager.list('/templates?language=fr'),
    await manager.list('/templates?language=en'),
  ];
  assert.equal(french.length, english.length);
  const template = (key) => french.find(({ builtIn }) => builtIn === key);
  const alertPath = `/templates/${template('alert').id}`;
  await assertRefused(manager.attempt.delete(alertPath), 409, 'automatic_template');
  const { fields } = await assertInvalid(
    manager.attempt.patch(alertPath, { body: 'Bonjour,\nau {{ property.address }}' }),
    'body',
  );
  assert.match(fields.body, /^Line 2, character 7: “property.address”/);

  const presenting = {
    templateId: template('presentation').id,
    channel: 'email',
    contactIds: [(await addClient()).id],
  };
  const { blocked } = await manager.post('/messages/preview', {
    ...presenting,
    propertyId: (await addFlat(manager)).id,
  });
  assert.equal(blocked[0].message, 'nothing to fill “Legal mentions of a property under mandate” with');
  const { queued } = await manager.post('/messages', {
    ...presenting,
    propertyId: (await addAvailableFlat(manager)).id,
  });
  assert.match(queued[0].body, /280\s000\s€[^]*Géorisques/);
  await manager.delete(`/templates/${presenting.templateId}`);
  assertHas(await outcomeOf(queued[0]), { status: 'sent', templateId: null, body: queued[0].body });
});

test('mail over a quota waits and says why, and unapproved agencies share theirs', async () => {
  const client = await addClient({}, founder);
  const messages = [];
  for (let count = 0; count < 4; count += 1) messages.push(await send(client, 'email', {}, founder));
  assertHas(messages[3], { status: 'queued', holdReason: 'quota', attempts: 0, dueAt: '2030-05-07T06:00:00.000Z' });
  assert.deepEqual((await founder.get('/channels')).quota, { approved: true, limit: 3, used: 3 });

  const neighbour = await world.newManager();
  await world.db.run(
    sql`insert into mail_quotas values ('unapproved', '2030-05-06', 199) on conflict (holder) do update set used = 199`,
  );
  assertHas(await send(await addClient({}, neighbour), 'email', {}, neighbour), { status: 'sent' });
  const waiting = await send(await addClient(), 'email');
  assert.match(waiting.holdText, /quota is used up/);
  await offered('commands')
    .find(({ name }) => name === 'approve-agency')
    .run(world.services, [manager.agency.id], () => {});
  assertHas(await outcomeOf(waiting), { status: 'sent', holdReason: null });

  world.advance(1, 'day');
  assertHas(await outcomeOf(messages[3], founder), { status: 'sent', attempts: 1 });
});

test('a mass mailing does not hold up another agency', async () => {
  const clients = await Promise.all(Array.from({ length: 6 }, () => addClient()));
  const lone = await addClient({}, founder);
  await manager.post('/messages', { contactIds: clients.map(({ id }) => id), channel: 'email', ...TEXT });
  await queue(lone, 'email', {}, founder);
  await deliveryQueue.runNext(world.services);
  await deliveryQueue.runNext(world.services);
  assert.equal(mailbox.to(lone.email).length, 1);
});

test('letters wait to be posted, are checked again as a batch, and may go to someone who is no contact', async () => {
  const [client, moved] = [await addClient({ consentEmail: false }), await addClient()];
  const addressees = [{ name: 'M. Lacave', postalAddress: 'Bât. B\n2 rue Kervégan\n44000 Nantes' }];
  const { queued } = await manager.post('/messages', {
    contactIds: [client.id, moved.id],
    addressees,
    channel: 'letter',
    ...TEXT,
  });
  const cancelled = await manager.post(`/messages/${(await queue(client, 'letter')).id}/cancel`);
  assertHas(await outcomeOf(cancelled), { status: 'failed', errorCode: 'cancelled' });
  assert.equal((await manager.get('/today')).letterCount, 3);

  await manager.patch(`/contacts/${moved.id}`, { postalAddress: null });
  const messageIds = queued.map(({ id }) => id);
  const { letters } = await manager.post('/letters/batch', { messageIds });
  assert.deepEqual(
    letters.map(({ address }) => address),
    [
      ['Juliette Faure', '8 rue du Moulin', '44000 Nantes'],
      ['M. Lacave', 'Bât. B', '2 rue Kervégan', '44000 Nantes'],
    ],
  );
  assert.deepEqual(await manager.post('/letters/posted', { messageIds }), { posted: 2 });
  assertHas(await outcomeOf(queued[2]), { status: 'sent', contactId: null, name: 'M. Lacave' });
  assert.deepEqual(await manager.list('/messages?holdReason=toPost'), []);
});

test('a feature’s send check blocks or holds, at preview and again before sending', async (t) => {
  const [barred, paused] = [new Set(), new Set()];
  const among = (addresses) => (ctx, messages) => messages.map(({ address }) => addresses.has(address));
  const checks = [
    { reason: 'barred', words: ['barred', 'exclu'], appliesTo: among(barred) },
    { reason: 'paused', words: ['paused', 'en pause'], holds: true, appliesTo: among(paused) },
  ];
  t.mock.method(world.services, 'offered', (key) => (key === 'sendChecks' ? checks : offered(key)));
  const [first, second] = [await addClient(), await addClient()];
  const messages = [await queue(first, 'email'), await queue(second, 'email')];
  barred.add(first.email);
  paused.add(first.email).add(second.email);

  const { ready, blocked } = await manager.post(
    '/messages/preview',
    { contactIds: [first.id, second.id], channel: 'email', ...TEXT },
    { 'accept-language': 'fr' },
  );
  assert.deepEqual([blocked[0].message, ready[0].holdText], ['exclu', 'en pause']);
  assertHas(await outcomeOf(messages[0]), { status: 'failed', error: 'barred' });
  assertHas(await outcomeOf(messages[1]), { status: 'queued', holdText: 'paused' });
  paused.clear();
  await inAgency(world.services, manager.agency.id, (ctx) => releaseHeld(ctx, 'paused'));
  assertHas(await outcomeOf(messages[1]), { status: 'sent' });
});
