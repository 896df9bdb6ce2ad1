import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { fileForm } from '../../dev/backend/client.js';
import { picturesOf } from '../../dev/sample/pictures.js';
import { assertHas } from '../support/assertions.js';
import { addAvailableFlat, addBuyer, addFlat, makeAvailable } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
world.setClock('2030-05-06T09:00:00Z');
let manager;
beforeEach(async () => {
  manager = await world.newManager();
});

async function stateOf(buyer) {
  await world.settle();
  const matches = await manager.list(`/matches?contactId=${buyer.id}`);
  return {
    matches,
    alerts: matches.map(({ alert }) => alert),
    messages: await manager.list(`/messages?contactId=${buyer.id}&purpose=alert`),
    mails: world.mailbox.to(buyer.email),
  };
}
const several = (count, add) => Promise.all(Array.from({ length: count }, add));

test('a draft’s alert is held, then leaves once with the facts of that moment', async () => {
  const buyer = await addBuyer(manager);
  const flat = await addFlat(manager);
  const held = await stateOf(buyer);
  assertHas(held, { alerts: ['held'], mails: [] });
  assertHas(held.messages[0], { status: 'queued', holdReason: 'draft' });

  await manager.patch(`/properties/${flat.id}`, { price: 310000 });
  await makeAvailable(manager, flat);
  const { mails, matches, messages } = await stateOf(buyer);
  assertHas(matches[0], { state: 'sent', score: 80, alert: 'sent' });
  assertHas(messages[0], { id: held.messages[0].id, status: 'sent', address: buyer.email });
  assert.match(mails[0].text, /310\s000\s€[^]*au-dessus du budget/);
  assert.doesNotMatch(mails[0].html, /Crébillon/);
  assert.equal(mails[0].replyTo.value[0].address, manager.email);

  for (const change of [{ type: 'house' }, { type: 'flat' }, { status: 'draft' }, { status: 'available' }]) {
    await manager.patch(`/properties/${flat.id}`, change);
    await world.settle();
  }
  assert.equal((await stateOf(buyer)).mails.length, 1);
});

test('five alerts leave a day, best first, and the rest compete on the next three days', async () => {
  await several(18, () => addAvailableFlat(manager, { rooms: 2 }));
  await several(5, () => addAvailableFlat(manager));
  await world.settle();
  const buyer = await addBuyer(manager);
  const { matches, messages } = await stateOf(buyer);
  assert.equal(messages.length, 5);
  for (const match of matches)
    assertHas(match, match.score === 100 ? { state: 'sent' } : { state: 'new', alert: 'dailyCap' });

  const sentByDay = [];
  for (let day = 0; day <= 5; day += 1) {
    await world.runDaily();
    sentByDay.push((await stateOf(buyer)).mails.length);
    world.advance(1, 'day');
  }
  assert.deepEqual(sentByDay, [5, 10, 15, 20, 20, 20]);
});

test('at most five alerts are held, and they use none of the day’s five', async () => {
  const buyer = await addBuyer(manager);
  const drafts = await several(7, () => addFlat(manager));
  await several(5, () => addAvailableFlat(manager));
  const { messages, mails } = await stateOf(buyer);
  assert.deepEqual([messages.filter(({ holdReason }) => holdReason).length, mails.length], [5, 5]);

  await makeAvailable(
    manager,
    drafts.find(({ id }) => messages.some(({ propertyId }) => propertyId === id)),
  );
  assert.equal((await stateOf(buyer)).mails.length, 5);
});

test('a match says why it has no alert, and gets one when consent comes', async () => {
  await addAvailableFlat(manager);
  const unwilling = await addBuyer(manager, { consentEmail: false });
  assertHas(await stateOf(unwilling), { alerts: ['noConsent'], messages: [] });
  assertHas(await stateOf(await addBuyer(manager, { email: null })), { alerts: ['noAddress'], messages: [] });
  await manager.patch(`/contacts/${unwilling.id}`, { consentEmail: true });
  assertHas(await stateOf(unwilling), { alerts: ['sent'] });
});

test('consent, status and score are checked again just before sending', async () => {
  for (const spoil of [
    (buyer) => manager.patch(`/contacts/${buyer.id}`, { consentEmail: false }),
    (buyer, flat) => manager.patch(`/properties/${flat.id}`, { status: 'sold' }),
    (buyer) => manager.patch(`/criteria/${buyer.search.id}`, { types: ['house'] }),
  ]) {
    manager = await world.newManager();
    const [buyer, flat] = [await addBuyer(manager), await addAvailableFlat(manager)];
    world.mailbox.refuseNext(451);
    assertHas((await stateOf(buyer)).messages[0], { status: 'queued', attempts: 1 });
    await spoil(buyer, flat);
    world.advance(1, 'minute');
    assertHas(await stateOf(buyer), { mails: [] });
  }
});

test('a mail gets one try and three retries, and none after a permanent refusal', async () => {
  await addAvailableFlat(manager);
  for (const [codes, attempts] of [
    [[451, 451, 451, 451], 4],
    [[550], 1],
  ]) {
    world.mailbox.refuseNext(...codes);
    const buyer = await addBuyer(manager);
    for (let round = 0; round < 5; round += 1) {
      await world.settle();
      world.advance(11, 'minute');
    }
    assertHas((await stateOf(buyer)).messages[0], { status: 'failed', attempts });
  }
});

test('a client’s text stays text in the mail', async () => {
  await addAvailableFlat(manager, { title: '<img src=x> "Loft"\r\nBcc: x@example.org' });
  const [mail] = (await stateOf(await addBuyer(manager, { name: '<script>alert(1)</script>' }))).mails;
  assert.doesNotMatch(mail.html, /<script|<img src=x/);
  assert.match(mail.subject, /<img src=x> "Loft" Bcc/);
  assert.equal(mail.headers.has('bcc'), false);
});

test('an alert carries the photo, the facts and the legal mentions, under the agency’s own words', async () => {
  const { id } = (await manager.list('/templates?language=fr')).find(({ builtIn }) => builtIn === 'alert');
  await manager.patch(`/templates/${id}`, { subject: 'À saisir à {{ property.city }}' });
  const { key } = await manager.post('/media', fileForm((await picturesOf('land', 0))[0]));
  await addAvailableFlat(
    manager,
    { photoKeys: [key], price: 294000, energyClass: 'F', bedrooms: 2 },
    { feePayer: 'buyer' },
  );
  const [{ subject, text, html, attachments }] = (await stateOf(await addBuyer(manager))).mails;
  assert.equal(subject, 'À saisir à Nantes');
  assertHas(attachments[0], { contentType: 'image/jpeg', related: true });
  for (const form of [text, html])
    assert.match(form, /2 chambres[^]*280\s000\s€ hors honoraires[^]*excessive\s: classe F[^]*Géorisques/);
});

test('an alert’s link only asks, and a POST answers the match, counts as a reply and leaves one task', async () => {
  const flat = await addAvailableFlat(manager);
  const buyer = await addBuyer(manager, { lastActivityAt: '2030-05-01T10:00:00Z' });
  const [mail] = (await stateOf(buyer)).mails;
  const [path] = /\/alerts\/\S+interested/.exec(mail.text);
  const effects = async () => [
    (await stateOf(buyer)).matches[0].state,
    (await manager.get(`/contacts/${buyer.id}`)).lastActivityAt > buyer.lastActivityAt,
    (await manager.list(`/tasks?contactId=${buyer.id}`)).map(({ title }) => title.split(' ')[0]),
  ];

  assert.match(String(await world.stranger.get(path)), /<form method="post"[^]*280\s000/);
  assert.deepEqual(await effects(), ['sent', false, []]);
  for (const answer of ['interested', 'interested']) await world.stranger.post(path, { answer });
  assert.deepEqual(await effects(), ['interested', true, ['Rappeler']]);
  await world.stranger.post(path, { answer: 'rejected' });
  assert.deepEqual(await effects(), ['rejected', true, ['Revoir']]);

  assert.equal((await world.stranger.attempt.get(path.replace('alerts', 'unsubscribe'))).status, 404);
  await manager.patch(`/properties/${flat.id}`, { status: 'sold' });
  assert.doesNotMatch(String(await world.stranger.get(path)), /280\s000/);
});

test('retrying a failed alert cannot make a sixth in a day', async () => {
  await several(6, () => addAvailableFlat(manager));
  world.mailbox.refuseNext(550);
  const buyer = await addBuyer(manager);
  const failed = (await stateOf(buyer)).messages.find(({ status }) => status === 'failed');
  await world.runDaily();
  await manager.post(`/messages/${failed.id}/retry`);
  assert.equal((await stateOf(buyer)).mails.length, 5);
  assertHas(await manager.get(`/messages/${failed.id}`), { holdReason: 'dailyCap' });
});
