import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, localDate } from '@linteau/core/dates.js';
import { assertHas, assertInvalid } from '../support/assertions.js';
import { onBothApis } from '../support/bothApis.js';
import { addAvailableFlat, addFlat, GRASLIN } from '../support/records.js';

await onBothApis((api) => {
  test('an estimate takes three sold or available homes of the same type and transaction, and not the home itself', async () => {
    const manager = await api.newManager();
    const estimate = (more) =>
      manager.get(`/estimate?${new URLSearchParams({ ...GRASLIN, type: 'flat', surfaceM2: 1, ...more })}`);
    const at = (perM2, facts) => ({ price: perM2 * 50, surfaceM2: 50, ...facts });
    await addFlat(await api.newManager(), at(1, { status: 'sold' }));
    for (const facts of [{ transaction: 'rent' }, { type: 'house' }, { status: 'draft' }, { status: 'withdrawn' }])
      await addFlat(manager, at(15, { status: 'sold', ...facts }));
    await addFlat(manager, at(4000, { status: 'sold' }));
    await addFlat(manager, at(5000, { status: 'sold' }));
    assertHas(await estimate(), { count: 2, radiusKm: 3, estimate: null, refined: null });

    const { id } = await addAvailableFlat(manager, at(7000));
    assertHas(await estimate(), { count: 3, estimate: { price: 5000, low: 4500, high: 6000 } });
    assertHas(await estimate({ propertyId: id }), { count: 2, estimate: null });
  });

  test('a callback needs a date, and keeps exactly one task', async () => {
    const manager = await api.newManager();
    const { id } = await manager.post('/ads', { title: 'Panneau rue Racine' });
    const { date } = await manager.get('/today');
    async function tasksAfter(edit) {
      await manager.patch(`/ads/${id}`, edit);
      return (await manager.list('/tasks')).map(({ state, dueAt }) => [state, localDate(dueAt, 'Europe/Paris')]);
    }
    const [tomorrow, nextMonth] = [addDays(date, 1), addDays(date, 30)];

    await assertInvalid(manager.attempt.patch(`/ads/${id}`, { state: 'callback' }), 'nextFollowUp');
    assert.deepEqual(await tasksAfter({ state: 'callback', nextFollowUp: tomorrow, note: 'Après 18 h' }), [
      ['open', tomorrow],
    ]);
    const today = await manager.get('/today');
    assert.deepEqual([today.tasks[0].sourceRef, today.ads[0].id], [`ads:${id}`, id]);
    assertHas(today.ads[0].log[0], { note: 'Après 18 h', memberId: manager.member.id });
    await assertInvalid(manager.attempt.patch(`/ads/${id}`, { nextFollowUp: null }), 'nextFollowUp');

    assert.deepEqual(await tasksAfter({ nextFollowUp: nextMonth }), [['open', nextMonth]]);
    assert.deepEqual((await manager.get('/today')).ads, []);
    assert.deepEqual(await tasksAfter({ state: 'refused' }), [['done', nextMonth]]);
    assert.deepEqual(await manager.list('/ads?state=callback'), []);
    assert.deepEqual(await tasksAfter({ state: 'callback', nextFollowUp: tomorrow }), [['open', tomorrow]]);
  });
});
