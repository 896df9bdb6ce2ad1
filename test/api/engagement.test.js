import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays, daysBetween, instantAt, localDate } from '@linteau/core/dates.js';
import { offered } from '../../server/services.js';
import { assertHas, assertRefused } from '../support/assertions.js';
import { addAvailableFlat, addBuyer, addFlat, addSeller } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const MONDAY = '2030-02-04';
const at = (day, time = '08:00') => instantAt(addDays(MONDAY, day), time, 'Europe/Paris');
const dayOf = (instant) => daysBetween(MONDAY, localDate(instant, 'Europe/Paris'));

let manager;
beforeEach(async () => {
  world.setClock(at(0, '07:00'));
  manager = await world.newManager();
});

const byMail = (name) => ({ name, email: `${name}@example.org`, consentEmail: true });
const addSilent = (days, details) =>
  manager.post('/contacts', { kind: 'buyer', name: 'Juliette Faure', lastActivityAt: at(-days, '06:00'), ...details });
const messagesOf = async ({ id }) => (await manager.list(`/messages?contactId=${id}`)).reverse();
const openTasksOf = ({ id }) => manager.list(`/tasks?contactId=${id}&state=open`);

test('120 days, with the job run twice on some and skipped on others, yield exactly the expected messages', async () => {
  const people = {};
  for (const [name, days] of Object.entries({ silent: 0, revived: 0, lively: 0, late: 16, ancient: 90 }))
    people[name] = await addSilent(days, byMail(name));
  const flats = {};
  for (const name of ['steady', 'paused', 'expiring']) {
    people[name] = await addSeller(manager, byMail(name));
    flats[name] = await addAvailableFlat(
      manager,
      {},
      { sellerContactId: people[name].id, ...(name === 'expiring' && { endDate: addDays(MONDAY, 30) }) },
    );
  }
  const happenings = {
    20: () => manager.patch(`/properties/${flats.paused.id}`, { status: 'underOffer' }),
    25: () => manager.post('/seller-reports', { propertyId: flats.steady.id }),
    33: () => manager.patch(`/contacts/${people.silent.id}`, { notes: 'An edit is no activity' }),
    35: () => manager.post(`/contacts/${people.revived.id}/replies`, { text: 'Toujours en recherche' }),
    100: () => manager.patch(`/properties/${flats.paused.id}`, { status: 'available' }),
    105: async () => (people.newcomer = await addBuyer(manager, byMail('newcomer'))),
  };
  const isSkipped = (day) => day === 15 || day === 28 || (day >= 40 && day < 68);

  for (let day = 0; day <= 120; day += 1) {
    world.setClock(at(day));
    for (let run = 0; !isSkipped(day) && run < (day % 7 === 0 || day === 31 ? 2 : 1); run += 1) await world.runDaily();
    if (day % 30 === 0) await manager.post(`/contacts/${people.lively.id}/calls`, {});
    await happenings[day]?.().then(world.settle);
  }

  const received = {};
  for (const [name, contact] of Object.entries(people)) {
    received[name] = (await messagesOf(contact)).map(({ purpose, sentAt }) => `${purpose} ${dayOf(sentAt)}`);
    assert.equal(world.mailbox.to(contact.email).length, received[name].length, name);
  }
  const on = (purpose, ...days) => days.map((day) => `${purpose} ${day}`);
  assert.deepEqual(received, {
    silent: on('followUp', 31, 68),
    revived: on('followUp', 31, 68, 96),
    lively: [],
    late: on('followUp', 16, 68),
    ancient: on('followUp', 0),
    steady: on('sellerReport', 14, 25, 29, 68, 75, 84, 98, 112),
    paused: on('sellerReport', 14, 101, 112),
    expiring: on('sellerReport', 14, 29),
    newcomer: on('alert', 105, 105),
  });
  assert.deepEqual(
    (await manager.list('/contacts?inactive=true')).map(({ name }) => name),
    ['ancient', 'late', 'revived', 'silent'],
  );
  const automatic = (await manager.list(`/seller-reports?propertyId=${flats.steady.id}`))
    .filter(({ auto }) => auto)
    .reverse();
  assert.deepEqual(
    automatic.map(({ periodStart }) => periodStart),
    [MONDAY, ...automatic.slice(0, -1).map(({ periodEnd }) => addDays(periodEnd, 1))],
  );
});

test('a buyer first found on day 59 is not written to again two days later', async () => {
  const buyer = await addSilent(59, byMail('nearly'));
  for (const day of [0, 2, 6, 7, 8]) {
    world.setClock(at(day));
    await world.runDaily();
  }
  assert.deepEqual(
    (await messagesOf(buyer)).map(({ sentAt }) => dayOf(sentAt)),
    [0, 7],
  );
});

test('a follow-up goes by e-mail, else SMS, else letter, or else fails and leaves a task', async () => {
  await manager.post('/channels/sms', world.smsGateway.settings);
  await manager.post('/channels/fax', { faxDomain: 'fax.example' });
  const bare = { email: 'unwilling@example.org', phone: '0639980001', fax: '0261910001' };
  const housed = { ...bare, postalAddress: '8 rue du Moulin, 44000 Nantes' };
  const buyers = [];
  for (const details of [
    { ...housed, consentSms: true, ...byMail('willing') },
    { ...housed, consentSms: true },
    housed,
    { ...bare, prefersFax: true },
    bare,
  ])
    buyers.push(await addSilent(31, details));
  await world.runDaily();
  const messages = (await Promise.all(buyers.map(messagesOf))).flat();
  assert.deepEqual(
    messages.map(({ channel, status, holdReason, errorCode }) => `${channel} ${holdReason ?? errorCode ?? status}`),
    ['email sent', 'sms quietHours', 'letter toPost', 'fax sent', 'email noConsent'],
  );
  assertHas(messages[1], { dueAt: at(0) });
  assert.match((await openTasksOf(buyers[4]))[0].title, /Juliette Faure.*pas de consentement/);

  world.setClock(at(0));
  await manager.patch(`/contacts/${buyers[4].id}`, { consentEmail: true });
  await manager.post(`/messages/${messages[4].id}/retry`);
  assert.match((await world.nextMail(bare.email)).text, /^Bonjour Juliette Faure/);
  assert.equal(world.smsGateway.to('+33639980001').length, 1);

  for (const { id } of [buyers[2], buyers[4]]) await manager.post(`/contacts/${id}/calls`, {});
  await world.settle();
  assert.deepEqual(await manager.post('/letters/batch', { messageIds: [messages[2].id] }), { letters: [] });
  assert.deepEqual([await openTasksOf(buyers[2]), await openTasksOf(buyers[4])], [[], []]);
});

test('a report counts what happened, names no visitor, and never passes off an unknown figure as 0', async (t) => {
  const [seller, coSeller] = [
    await addSeller(manager, byMail('owner')),
    await addSeller(manager, { name: 'Paul Marchand' }),
  ];
  const { id: propertyId } = await addAvailableFlat(
    manager,
    {},
    { sellerContactId: seller.id, coSellerContactIds: [coSeller.id] },
  );
  const visitor = await addBuyer(manager);
  await world.settle();
  world.setClock(at(5));
  for (const [day, closing] of [
    [1, { outcome: 'done', interest: 'some', feedback: 'Cuisine <petite>' }],
    [2, { outcome: 'noShow' }],
    [3, {}],
    [9, {}],
  ]) {
    const { id } = await manager.post('/appointments', {
      kind: 'viewing',
      start: at(day, '10:00'),
      end: at(day, '11:00'),
      propertyId,
      contactId: visitor.id,
    });
    await manager.patch(`/appointments/${id}`, closing);
  }

  const figures = { periodStart: MONDAY, viewings: 2, buyersAlerted: 1, enquiries: 0, views: null };
  assertHas(await manager.get(`/properties/${propertyId}/seller-report`), { ...figures, nextOn: addDays(MONDAY, 14) });
  const report = await manager.post('/seller-reports', { propertyId });
  assertHas(report, { ...figures, sentMessageId: (await messagesOf(seller))[0].id });
  assert.deepEqual(
    report.recipients.map(({ problem }) => problem),
    [null, 'no e-mail address'],
  );
  const mail = await world.nextMail(seller.email);
  assert.match(mail.text, /: non communiqué\nDemandes\s: 0\nVisites\s: 2/);
  assert.match(mail.html, /5 févr\., hésitant\s: Cuisine &lt;petite&gt;/);
  assert.doesNotMatch(mail.html, /Juliette/);

  const byLetter = () => manager.attempt.post(`/seller-reports/${report.id}/letters`);
  await assertRefused(byLetter(), 409, 'all_blocked');
  await manager.patch(`/contacts/${coSeller.id}`, { postalAddress: '44000 Nantes' });
  await Promise.all([byLetter(), byLetter()]);
  assert.deepEqual(
    (await messagesOf(coSeller)).map(({ holdReason }) => holdReason),
    ['toPost'],
  );
  await assertRefused(
    manager.attempt.post('/seller-reports', { propertyId: (await addFlat(manager)).id }),
    409,
    'mandate_required',
  );

  t.mock.method(world.services, 'offered', (key) =>
    key === 'enquiryCounts' ? [(ctx, periods) => periods.map(() => 3)] : offered(key),
  );
  assertHas(await manager.get(`/properties/${propertyId}/seller-report`), { enquiries: 3 });
});

test('a report gives views and where the ad is shown, once the ad has a page', async () => {
  const { id } = await addAvailableFlat(manager, { type: 'land' });
  const preview = () => world.settle().then(() => manager.get(`/properties/${id}/seller-report`));
  assertHas(await preview(), { views: null, shownOn: [] });
  await manager.patch('/agency', { feeScheduleUrl: 'https://port.example/honoraires' });
  assertHas(await preview(), { views: 0, shownOn: ['Site de l’agence'] });
});

test('no agent is asked to chase a buyer whom a send check bars', async (t) => {
  const barred = {
    reason: 'barred',
    words: ['barred', 'exclu'],
    appliesTo: (ctx, messages) => messages.map(() => true),
  };
  t.mock.method(world.services, 'offered', (key) => (key === 'sendChecks' ? [barred] : offered(key)));
  const buyer = await addSilent(31, byMail('barred'));
  await world.runDaily();
  assertHas((await messagesOf(buyer))[0], { status: 'failed', error: 'barred' });
  assert.deepEqual(await openTasksOf(buyer), []);
});
