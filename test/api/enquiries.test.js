import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readMail } from '@linteau/core/enquiries/readMail.js';
import { assertHas, assertInvalid, assertRefused, seeded } from '../support/assertions.js';
import { startImapServer } from '../support/imapServer.js';
import { autoReplyFrom, BOUNCE, PORTAL_MAILS, replyFrom, UNREADABLE } from '../support/leadMails.js';
import { FEE_SCHEDULE, LAWFUL } from '../support/publishing.js';
import { addAvailableFlat, addBuyer, addFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

async function withPublicAd() {
  const manager = await world.newManager(FEE_SCHEDULE);
  const flat = await addAvailableFlat(manager, LAWFUL);
  world.advance(11, 'minute');
  await world.settle();
  const submit = (fields) =>
    world.stranger.attempt.post(`/listings/${flat.id}/enquiry`, String(new URLSearchParams(fields)), {
      'content-type': 'application/x-www-form-urlencoded',
    });
  return { manager, flat, submit };
}

test('the public form makes one enquiry and a contact with only the consent ticked', async () => {
  const { manager, flat, submit } = await withPublicAd();
  assert.doesNotMatch(String(await world.stranger.get(`/listings/${flat.id}`)), /checked/);
  const fields = {
    name: 'Clara <b>Joubert</b>',
    email: 'clara@example.org',
    phone: '06 39 98 00 05',
    message: 'Samedi ?',
    consentSms: 'on',
  };
  await Promise.all([submit(fields), submit(fields)]);

  const { enquiries } = await manager.get('/today');
  assert.equal(enquiries.length, 1);
  assertHas(enquiries[0], { source: 'website', propertyId: flat.id, assigneeId: manager.member.id, name: fields.name });
  const contact = await manager.get(`/contacts/${enquiries[0].contactId}`);
  assert.deepEqual(
    [contact.consentEmail, contact.consentCalls, contact.consentProofs.consentSms.source],
    [false, false, 'webForm'],
  );
});

test('the public form changes nothing of a known contact', async () => {
  const { manager, submit } = await withPublicAd();
  const { id, email } = await addBuyer(manager, { consentEmail: false });
  await submit({ name: 'Someone else', email, phone: '0639980099', consentEmail: 'on', consentSms: 'on' });
  assertHas(await manager.get(`/contacts/${id}`), {
    name: 'Juliette Faure',
    phone: null,
    consentEmail: false,
    consentSms: false,
  });
  assert.equal((await manager.list(`/enquiries?contactId=${id}`)).length, 1);
});

test('a faulty, over-long or too frequent form comes back with what was typed, as text', async () => {
  const { manager, submit } = await withPublicAd();
  const faulty = await submit({ name: '"><script>', message: '</textarea>' });
  assert.match(
    `${faulty.status} ${faulty.body}`,
    /^400 [^]*value="&quot;&gt;&lt;script&gt;"[^]*Indiquez un e-mail[^]*&lt;\/textarea&gt;/,
  );
  const visitor = { name: 'Clara', email: 'clara@example.org' };
  assert.equal((await submit({ ...visitor, message: 'x'.repeat(3001) })).status, 400);

  const statuses = [];
  for (let count = 0; count < 11; count += 1)
    statuses.push((await submit({ ...visitor, message: `No. ${count}` })).status);
  assert.deepEqual(statuses.slice(-2), [200, 429]);
  await assertRefused(
    world.stranger.attempt.post(`/listings/${(await addFlat(manager)).id}/enquiry`, visitor),
    404,
    'not_found',
  );
});

test('the agency’s own site posts with its token, and a call answers the enquiry', async () => {
  const { manager, flat } = await withPublicAd();
  const visitor = { name: 'Clara', phone: '0639980005', reference: 'lt0001' };
  await assertRefused(world.stranger.attempt.post('/feeds/wrongToken/enquiries', visitor), 404, 'not_found');
  await world.stranger.post(new URL((await manager.get('/inbox')).siteUrl).pathname, visitor);
  const [{ id, contactId, propertyId }] = await manager.list('/enquiries?state=new');
  assert.equal(propertyId, flat.id);
  await manager.post(`/contacts/${contactId}/calls`);
  await world.settle();
  assert.equal((await manager.get(`/enquiries/${id}`)).state, 'answered');
});

test('the mailbox is read once and left as it was, and nothing in it is dropped but robots’ answers', async () => {
  const [box, manager] = [await startImapServer(), await world.newManager()];
  const { id: propertyId } = await addFlat(manager);
  const lastActivityAt = '2026-01-01T00:00:00.000Z';
  const [replier, absent] = [await addBuyer(manager, { lastActivityAt }), await addBuyer(manager, { lastActivityAt })];
  await assertInvalid(manager.attempt.post('/inbox', { ...box.account, password: 'wrong' }), 'password');
  await assertInvalid(manager.attempt.post('/inbox', { ...box.account, folder: 'Leads' }), 'folder');
  box.mails.push({ source: UNREADABLE.replace('vitrines', 'old mail'), at: lastActivityAt });
  assert.doesNotMatch(JSON.stringify(await manager.post('/inbox', box.account)), /boite-essai/);
  await assertInvalid(manager.attempt.post('/inbox', { ...box.account, login: 'other', password: null }), 'password');

  const sources = [
    ...PORTAL_MAILS.map(({ source }) => source),
    UNREADABLE,
    replyFrom(replier.email),
    autoReplyFrom(absent.email),
    BOUNCE,
  ];
  box.mails.push(...sources.map((source) => ({ source, at: world.now() })));
  for (const uidValidity of [1, 1, 2]) {
    Object.assign(box, { uidValidity });
    world.advance(2, 'minute');
    await world.settle();
  }

  const enquiries = await manager.list('/enquiries');
  assert.equal(enquiries.length, PORTAL_MAILS.length + 1);
  for (const { reads } of PORTAL_MAILS)
    assertHas(
      enquiries.find(({ sourceName }) => sourceName === reads.sourceName),
      { ...reads, propertyId },
    );
  const unsorted = enquiries.find(({ contactId }) => !contactId);
  assert.equal(unsorted.message, 'Vitres <vitres@example.org>\n\nVos vitrines\n\nUn devis ? <script>');
  assert.ok((await manager.patch(`/enquiries/${unsorted.id}`, { name: 'Vitres' })).contactId);

  assert.equal(
    (await manager.list(`/events?contactId=${replier.id}`)).find(({ kind }) => kind === 'reply.logged').data.text,
    'Toujours intéressée.',
  );
  assert.equal((await manager.get(`/contacts/${absent.id}`)).lastActivityAt, lastActivityAt);
  assert.doesNotMatch(box.commands.join(), /SELECT|STORE|EXPUNGE|MOVE|BODY\[/);
  await manager.delete('/inbox');
});

test('any text can be read as a mail', () => {
  const pieces = fc.constantFrom(
    'Nom :',
    'Téléphone',
    'mailto:',
    '@',
    '\n',
    ' ',
    '«',
    '06 39',
    'Réf.',
    'a',
    '>',
    'Le ',
  );
  const reading = fc.property(fc.array(pieces, { maxLength: 300 }), (parts) => {
    const { person } = readMail({
      from: { name: '', address: 'noreply@bienici.com' },
      subject: '',
      text: parts.join(''),
      headers: {},
    });
    assert.ok(person === null || (person.name && (person.email || person.phone)));
  });
  fc.assert(reading, seeded());
});
