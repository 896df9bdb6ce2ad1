import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, localDate } from '@linteau/core/dates.js';
import { splitFee } from '@linteau/core/deals/deals.js';
import { assertHas, assertInvalid, assertRefused, seeded } from '../support/assertions.js';
import { addAvailableFlat, addBuyer, addFlat } from '../support/records.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();
const day = (offset) => addDays(localDate(world.now(), 'Europe/Paris'), offset);
const ACCEPT = { state: 'accepted' };

async function withOffer(facts, terms) {
  const manager = await world.newManager();
  const agent = await world.newColleague(manager);
  const [flat, buyer] = [await addAvailableFlat(manager, facts, terms), await addBuyer(agent)];
  const pair = { propertyId: flat.id, contactId: buyer.id };
  await agent.post('/enquiries', pair);
  const offerUrl = async (more) => `/offers/${(await agent.post('/offers', { ...pair, amount: 270000, ...more })).id}`;
  return {
    manager,
    agent,
    buyer,
    offerUrl,
    propertyUrl: `/properties/${flat.id}`,
    dealUrl: async (more) => `/deals/${(await manager.patch(await offerUrl(more), ACCEPT)).dealId}`,
  };
}

test('of offers accepted at once, one is', async () => {
  const { manager, offerUrl, propertyUrl } = await withOffer();
  const urls = [await offerUrl(), await offerUrl(), await offerUrl()];
  const answers = await Promise.all(urls.map((url) => manager.attempt.patch(url, ACCEPT)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.deepEqual([(await manager.list('/deals')).length, (await manager.get(propertyUrl)).status], [1, 'underOffer']);
});

test('only the seller’s side decides, on the amount seen, before expiry and under a mandate', async () => {
  const { manager, agent, offerUrl } = await withOffer();
  const url = await offerUrl({ expiresOn: day(0) });
  await assertRefused(agent.attempt.patch(url, ACCEPT), 403, 'not_owner');
  assertHas(await manager.patch(url, { counterAmount: 276000 }), { state: 'countered' });
  assertHas(await agent.patch(url, { amount: 273000 }), { state: 'pending', counterAmount: null });
  await assertRefused(manager.attempt.patch(url, { ...ACCEPT, seenAmount: 276000 }), 409, 'offer_changed');
  world.advance(2, 'day');
  await assertRefused(manager.attempt.patch(url, ACCEPT), 409, 'offer_expired');
  await agent.patch(url, { state: 'withdrawn' });
  await assertRefused(manager.attempt.patch(url, ACCEPT), 409, 'offer_decided');
  await assertRefused(
    manager.attempt.patch(await offerUrl({ propertyId: (await addFlat(manager)).id }), ACCEPT),
    409,
    'mandate_required',
  );
});

test('a completed deal sells at its price, splits its fee, closes the search and feeds Activity', async () => {
  const { manager, agent, buyer, dealUrl, offerUrl, propertyUrl } = await withOffer(
    { price: 330000 },
    { feePayer: 'buyer' },
  );
  const [other, url] = [await offerUrl(), await dealUrl({ amount: 315000 })];
  await agent.patch(url, { preliminaryDate: day(-20), loanDeadline: day(5), deedDate: day(30) });
  await agent.patch(url, { loanDeadline: null });
  assert.equal((await manager.list('/tasks?state=open')).length, 2);
  await assertRefused(agent.attempt.patch(url, { sellingSharePct: 100 }), 403, 'not_owner');
  await assertInvalid(manager.attempt.patch(url, { state: 'completed' }), 'deedDate');

  const deal = await manager.patch(url, {
    state: 'completed',
    deedDate: day(-1),
    partnerName: 'Deux Rives',
    partnerSharePct: 33.333,
  });
  assertHas(deal, { fee: 15000, partnerShare: 4999.95, sellingShare: 5000.03, listingShare: 5000.02 });
  await world.settle();
  const { status, price, soldAt } = await manager.get(propertyUrl);
  assert.deepEqual(
    [status, price, localDate(soldAt, 'Europe/Paris'), (await manager.get(other)).state],
    ['sold', 315000, day(-1), 'refused'],
  );
  assert.deepEqual([await manager.list('/tasks?state=open'), await manager.list('/criteria')], [[], []]);

  const period = `from=${day(-1)}&to=${day(0)}`;
  const ofAgent = ({ memberId }) => memberId === agent.member.id;
  const { fees, enquiries } = await manager.get(`/activity/sales?${period}`);
  assert.deepEqual(
    [fees.find(ofAgent).earned, enquiries[0].stage, (await manager.list(`/activity?${period}`)).find(ofAgent).sales],
    [5000.03, 4, 1],
  );

  world.advance(40, 'day');
  await world.runDaily();
  assert.deepEqual(await manager.list(`/messages?contactId=${buyer.id}&purpose=followUp`), []);
});

test('a deal that falls through relists the property, and frees it for another offer', async () => {
  const { manager, dealUrl, propertyUrl } = await withOffer();
  const first = await dealUrl();
  await manager.patch(first, { state: 'fallenThrough', relist: true });
  assert.equal((await manager.get(propertyUrl)).status, 'available');
  const second = await dealUrl();
  await world.settle();
  assert.equal((await manager.get(second)).state, 'open');
  await assertRefused(manager.attempt.patch(first, { state: 'completed', deedDate: day(0) }), 409, 'deal_over');
});

test('a deal follows its property when that is marked sold, or unsold, by hand', async () => {
  const { manager, dealUrl, propertyUrl } = await withOffer();
  const url = await dealUrl();
  for (const [status, state] of [
    ['sold', 'completed'],
    ['available', 'fallenThrough'],
  ]) {
    await manager.patch(propertyUrl, { status });
    await world.settle();
    assert.equal((await manager.get(url)).state, state);
  }
});

test('a property sold with no deal earns its mandate’s fee on its price, beside the deals', async () => {
  const { manager, dealUrl, propertyUrl } = await withOffer();
  const sell = ({ id }) => manager.patch(`/properties/${id}`, { status: 'sold' });
  async function earned() {
    await world.settle();
    const { fees } = await manager.get(`/activity/sales?from=${day(-1)}&to=${day(0)}`);
    return fees.find(({ memberId }) => memberId === manager.member.id).earned;
  }
  const flat = await sell(await addAvailableFlat(manager, { price: 330000 }, { feePayer: 'buyer' }));
  await manager.patch(`/properties/${flat.id}`, { price: 315000 });
  await sell(await addFlat(manager));
  assert.equal(await earned(), 15000);

  await sell(await addAvailableFlat(manager, { transaction: 'rent', price: 800, tenantFee: 640.5 }, { feePct: 100 }));
  await dealUrl();
  await manager.patch(propertyUrl, { status: 'sold' });
  assert.equal(await earned(), 15000 + 1440.5 + 13500 / 2);
  await manager.patch(`/properties/${flat.id}`, { status: 'available' });
  assert.equal(await earned(), 1440.5 + 13500 / 2);
});

test('a letting earns both fees, and keeps them when the flat is let again', async () => {
  const { manager, dealUrl, propertyUrl } = await withOffer(
    { transaction: 'rent', price: 800, tenantFee: 640.5 },
    { feePct: 100 },
  );
  const url = await dealUrl({ amount: 800 });
  await manager.patch(url, { state: 'completed', deedDate: day(0) });
  await manager.patch(propertyUrl, { status: 'available' });
  await world.settle();
  assertHas(await manager.get(url), { state: 'completed', fee: 1440.5 });
});

test('the shares of any fee are whole cents that add up to it', () => {
  const percent = fc.integer({ min: 0, max: 10_000 }).map((hundredths) => hundredths / 100);
  const deals = fc.record({
    price: fc.integer({ min: 1, max: 1e8 }),
    feePct: percent,
    feePayer: fc.constantFrom('seller', 'buyer'),
    tenantFee: percent,
    partnerSharePct: percent,
    sellingSharePct: percent,
  });
  const addsUp = fc.property(deals, (deal) => {
    const [fee, ...shares] = Object.values(splitFee(deal)).map((euros) => Math.round(euros * 100));
    assert.deepEqual([shares.reduce((sum, cents) => sum + cents), Math.min(...shares) >= 0], [fee, true]);
  });
  fc.assert(addsUp, seeded());
});
