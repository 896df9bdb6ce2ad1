import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startMailbox } from '../../dev/servers/mailbox.js';
import { deliveryQueue } from '../../server/features/messages/delivery.js';
import { releaseHeld } from '../../server/features/messages/stops.js';
import { inAgency } from '../../server/platform/context.js';
import { drain } from '../../server/platform/queues.js';
import { sql } from '../../server/platform/sql.js';
import { closeServices, offered, openServices } from '../../server/services.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { addAvailableFlat, addFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const ownServer = await startMailbox(0, { login: 'agence', password: 'mot de passe & co' });
after(ownServer.close);
const world = await openTestWorld({ MAIL_DAILY_QUOTA: '3' });
const { mailbox, smsGateway, stranger } = world;

world.setClock('2030-05-06T09:00:00Z');
const founder = await world.newManager();
let manager;
beforeEach(async () => {
  manager = await world.newManager();
});

let made = 0;
function addClient(details, client = manager) {
  const number = String((made += 1)).padStart(4, '0');
  return client.post('/contacts', {
    kind: 'buyer',
    name: 'Juliette Faure',
    email: `client${number}@example.org`,
    phone: `063998${number}`,
    fax: `026191${number}`,
    postalAddress: '8 rue du Moulin, 44000 Nantes',
    consentEmail: true,
    consentSms: true,
    ...details,
  });
}

const TEXT = { subject: 'Votre visite', body: 'Bonjour {{ contact.name }}' };
const queue = async (contact, channel, text, client = manager) =>
  (await client.post('/messages', { contactIds: [contact.id], channel, ...TEXT, ...text })).queued[0];
const outcomeOf = ({ id }, client = manager) => world.settle().then(() => client.get(`/messages/${id}`));
const send = async (contact, channel, text, client) => outcomeOf(await queue(contact, channel, text, client), client);
const pathOf = (url) => url.replace(world.environment.PUBLIC_URL, '');
const OWN_SMTP = {
  smtpHost: '127.0.0.1',
  smtpPort: Number(new URL(ownServer.url).port),
  smtpSecurity: 'none',
  fromAddress: 'contact@port.example',
  login: 'agence',
  password: 'mot de passe & co',
};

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

test('an agency’s own mail server is tested and used, and its password never comes back', async () => {
  await assertRefused(manager.attempt.post('/channels/email/test'), 409, 'channel_not_set');
  await manager.post('/channels/email', { ...OWN_SMTP, password: 'wrong' });
  assert.match(
    (await assertRefused(manager.attempt.post('/channels/email/test'), 409, 'channel_test_failed')).message,
    /535/,
  );
  await manager.post('/channels/email', { ...OWN_SMTP, smtpSecurity: 'starttls' });
  await assertRefused(manager.attempt.post('/channels/email/test'), 409, 'channel_test_failed');

  await manager.post('/channels/email', OWN_SMTP);
  const { password, ...withoutPassword } = OWN_SMTP;
  await assertInvalid(
    manager.attempt.post('/channels/email', { ...withoutPassword, smtpPort: new URL(mailbox.url).port }),
    'password',
  );
  const channels = await manager.post('/channels/email', withoutPassword);
  assert.deepEqual(channels.email, { ...withoutPassword, hasPassword: true });
  assert.ok(!JSON.stringify([await world.db.all(sql`select * from channel_settings`), world.logs]).includes(password));

  await manager.post('/channels/email/test');
  const client = await addClient();
  await send(client, 'email');
  assert.deepEqual(
    ownServer.mails.map(({ recipient, from }) => [recipient, from.value[0].address]),
    [manager.email, client.email].map((to) => [to, OWN_SMTP.fromAddress]),
  );
  assert.deepEqual((await manager.get('/channels')).quota, channels.quota);
});

test('a private host is refused on saving, and again on sending', async (t) => {
  await manager.post('/channels/email', OWN_SMTP);
  await manager.post('/channels/sms', smsGateway.settings);
  const allowed = world.services.settings.allowedPrivateHosts;
  const removed = allowed.splice(0);
  t.after(() => allowed.push(...removed));
  await assertInvalid(manager.attempt.post('/channels/email', OWN_SMTP), 'smtpHost');
  await assertInvalid(manager.attempt.post('/channels/sms', smsGateway.settings), 'gatewayUrl');
  for (const channel of ['email', 'sms'])
    assertHas(await send(await addClient(), channel), { status: 'failed', errorCode: 'privateHost', attempts: 1 });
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

test('a text goes out as Kannel wants it, and receipts, replies and STOP come back', async () => {
  const client = await addClient({ lastActivityAt: '2030-05-01T10:00:00Z' });
  assertHas(await send(client, 'sms'), { status: 'failed', errorCode: 'smsUnavailable' });
  await manager.post('/channels/sms', { ...smsGateway.settings, stopMention: 'STOP 36111' });
  const plain = await send(client, 'sms', { body: 'L’été à 900 € & to=+33' });
  const fancy = await send(client, 'sms', { body: `Bientôt ${'a'.repeat(60)}` });
  assert.deepEqual([plain.parts, fancy.parts], [1, 2]);
  const [first, second] = smsGateway.to(client.phone);
  assertHas(first, { text: "L'été à 900 € & to=+33\nSTOP 36111", charset: 'UTF-8', coding: undefined });
  assertHas(second, { coding: '2' });

  for (const url of [first.receiptUrl(1), first.receiptUrl(2), second.receiptUrl(16)]) await stranger.get(pathOf(url));
  assertHas(await outcomeOf(plain), { status: 'delivered' });
  assertHas(await outcomeOf(fancy), { status: 'failed', errorCode: 'undelivered' });
  await assertRefused(
    stranger.attempt.get(`/sms/${'x'.repeat(43)}?from=${client.phone.slice(1)}&text=STOP`),
    404,
    'not_found',
  );

  const inbound = pathOf((await manager.get('/channels')).sms.inboundUrl);
  for (const text of [null, {}, '\u0000', 'Je cherche un bien proche d’un arrêt de tram\u0000'])
    await stranger.post(inbound, { from: client.phone.slice(1), text });
  const answered = await manager.get(`/contacts/${client.id}`);
  assert.ok(answered.consentSms && answered.lastActivityAt > client.lastActivityAt);
  assert.match((await manager.list(`/tasks?contactId=${client.id}`))[0].title, /arrêt de tram/);

  const partner = await addClient({ phone: client.phone });
  await stranger.get(pathOf(first.replyUrl(' Stop svp')));
  for (const { id } of [client, partner])
    assert.equal((await manager.get(`/contacts/${id}`)).consentProofs.consentSms.source, 'stop');
});

test('another gateway gets its own field names, and its refusals are told apart', async () => {
  const client = await addClient();
  const settings = {
    gatewayUrl: `${smsGateway.url}/other`,
    requestStyle: 'json',
    authentication: 'header',
    passwordField: 'api-key',
    password: 'k3y',
    toField: 'recipient',
    textField: 'content',
    receiptField: null,
    extraFields: 'type=marketing',
    stopMention: 'STOP',
  };
  await manager.post('/channels/sms', settings);
  assertHas(await send(client, 'sms'), { status: 'sent' });
  assert.deepEqual(smsGateway.others[0].body, {
    type: 'marketing',
    recipient: client.phone,
    content: 'Bonjour Juliette Faure\nSTOP',
  });
  assert.equal(smsGateway.others[0].headers['api-key'], 'k3y');
  await manager.post('/channels/sms', {
    ...settings,
    requestStyle: 'form',
    authentication: 'basic',
    login: 'me',
    successText: 'OK',
  });
  assertHas(await send(client, 'sms'), { status: 'failed', errorCode: 'refused' });
  assert.equal(smsGateway.others[1].headers.authorization, 'Basic bWU6azN5');

  await assertInvalid(
    manager.attempt.post('/channels/sms', { gatewayUrl: `${smsGateway.url}/?password=1`, toField: 'a\nb' }),
    'gatewayUrl',
    'toField',
  );
  await manager.post('/channels/sms', smsGateway.settings);
  smsGateway.refuseNext(503);
  const message = await send(client, 'sms');
  world.advance(1, 'minute');
  assertHas(await outcomeOf(message), { status: 'sent', attempts: 2 });
});

test('an invite goes by SMS once there is a gateway', async () => {
  const invite = { phone: '06 39 98 77 77', role: 'agent' };
  await assertInvalid(manager.attempt.post('/invites', invite), 'phone');
  await manager.post('/channels/sms', smsGateway.settings);
  await manager.post('/invites', invite);
  await manager.post('/invites', invite);
  assert.equal((await manager.list('/invites')).length, 1);
  const colleague = await world.newUser();
  const [code] = /\w{5}-\w{5}/.exec(smsGateway.to('+33639987777')[1].text);
  assertHas(await colleague.post('/invites/accept', { code }), { agencyId: manager.agency.id });
});

test('a fax goes by e-mail-to-fax, or fails at once and keeps its PDF', async () => {
  const client = await addClient({ fax: '02 61 91 44 09', consentEmail: false });
  const failed = await send(client, 'fax');
  assertHas(failed, { status: 'failed', error: 'fax unavailable', attempts: 1 });
  assert.match(String(await manager.get(`/messages/${failed.id}/pdf`)), /^%PDF[^]*MediaBox \[0 0 595.28 841.89\]/);

  await manager.post('/channels/fax', { faxDomain: 'fax.example', subject: '0261914400', password: 'p:secret' });
  assertHas(await send(client, 'fax'), { status: 'sent' });
  const [{ subject, text, attachments }] = mailbox.to('0261914409@fax.example');
  assert.deepEqual([subject, text.trim(), attachments[0].contentType], ['0261914400', 'p:secret', 'application/pdf']);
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
