import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startMailbox } from '../../dev/servers/mailbox.js';
import { sql } from '../../server/platform/sql.js';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { messagingIn } from '../support/messaging.js';
import { openTestWorld } from '../support/world.js';

const ownServer = await startMailbox(0, { login: 'agence', password: 'mot de passe & co' });
after(ownServer.close);
const world = await openTestWorld();
world.setClock('2030-05-06T09:00:00Z');
const { mailbox, smsGateway, stranger } = world;
let manager;
beforeEach(async () => {
  manager = await world.newManager();
});
const { addClient, outcomeOf, send, pathOf } = messagingIn(world, () => manager);

const OWN_SMTP = {
  smtpHost: '127.0.0.1',
  smtpPort: Number(new URL(ownServer.url).port),
  smtpSecurity: 'none',
  fromAddress: 'contact@port.example',
  login: 'agence',
  password: 'mot de passe & co',
};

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
