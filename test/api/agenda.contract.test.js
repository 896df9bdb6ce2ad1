import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, instantAt, later } from '@linteau/core/dates.js';
import { ROUTES } from '../../server/app.js';
import { assertHas, assertInvalid } from '../support/assertions.js';
import { onBothApis } from '../support/bothApis.js';
import { addFlat, addSeller } from '../support/records.js';

// Far from both agencies.
process.env.TZ = 'Pacific/Honolulu';

/** By zone: a start, a length in minutes, and the days on which the appointment falls. */
const EDGES = {
  'Europe/Paris': [
    ['2031-03-29T22:00:00Z', 60, ['2031-03-29']],
    ['2031-03-29T23:00:00Z', 0, ['2031-03-30']],
    ['2031-03-30T00:30:00Z', 60, ['2031-03-30']],
    ['2031-03-30T21:30:00Z', 60, ['2031-03-30', '2031-03-31']],
    ['2031-03-30T22:00:00Z', 30, ['2031-03-31']],
    ['2031-10-25T22:00:00Z', 30, ['2031-10-26']],
    ['2031-10-26T00:30:00Z', 60, ['2031-10-26']],
    ['2031-10-26T22:30:00Z', 30, ['2031-10-26']],
    ['2031-10-26T23:00:00Z', 30, ['2031-10-27']],
  ],
  'Indian/Reunion': [
    ['2031-03-29T19:30:00Z', 30, ['2031-03-29']],
    ['2031-03-29T20:00:00Z', 30, ['2031-03-30']],
    ['2031-03-30T20:00:00Z', 30, ['2031-03-31']],
    ['2031-10-01T08:00:00Z', 24 * 24 * 60, ['2031-10-25']],
    ['2031-10-26T19:59:00Z', 1, ['2031-10-26']],
    ['2031-10-26T20:00:00Z', 30, ['2031-10-27']],
  ],
};
const WEEKENDS = ['2031-03-29', '2031-10-25'];

await onBothApis(({ newManager }) => {
  for (const [timeZone, edges] of Object.entries(EDGES)) {
    test(`midnight and both clock changes fall on the right day in ${timeZone}`, async () => {
      const manager = await newManager({ timeZone });
      for (const [start, minutes] of edges)
        await manager.post('/appointments', {
          kind: 'other',
          title: start,
          start,
          end: later(start, minutes, 'minute'),
        });

      for (const from of WEEKENDS) {
        const counts = await manager.list(`/appointment-days?from=${from}&to=${addDays(from, 2)}`);
        for (const day of [0, 1, 2].map((offset) => addDays(from, offset))) {
          const expected = edges.filter(([, , days]) => days.includes(day)).map(([start]) => start);
          assert.deepEqual(
            (await manager.list(`/appointments?from=${day}&to=${day}`)).map(({ title }) => title),
            expected,
            day,
          );
          assert.equal(counts.find(({ date }) => date === day)?.count ?? 0, expected.length, day);
        }
      }
    });
  }

  test('an early end, an overlong span and a link outside the agency are refused by field', async () => {
    const [manager, outsider] = [await newManager(), await newManager()];
    const viewing = { kind: 'viewing', start: '2031-05-05T10:00:00+02:00', end: '2031-05-05T09:00:00Z' };
    const refuse = (values, field) =>
      assertInvalid(manager.attempt.post('/appointments', { ...viewing, ...values }), field);
    await refuse({ end: '2031-05-05T07:59:00Z' }, 'end');
    await refuse({ end: '2031-06-06T09:00:00Z' }, 'end');
    await refuse({ contactId: (await addSeller(outsider)).id }, 'contactId');
    await refuse({ propertyId: (await addFlat(outsider)).id }, 'propertyId');

    const { id } = await manager.post('/appointments', viewing);
    await assertInvalid(manager.attempt.patch(`/appointments/${id}`, { start: '2031-05-05T09:01:00Z' }), 'end');
    await assertInvalid(manager.attempt.get('/appointment-days?from=2031-01-01&to=2031-12-31'), 'to');
    assert.equal((await manager.list('/appointments')).length, 1);
  });

  test('Today holds open tasks up to seven days ahead, and the day’s appointments that still stand', async () => {
    const manager = await newManager();
    const { date } = await manager.get('/today');
    const at = (offset, time) => instantAt(addDays(date, offset), time, 'Europe/Paris');
    const dues = {
      late: at(-1, '23:59'),
      early: at(0, '00:00'),
      tomorrow: at(1, '00:00'),
      seventh: at(7, '23:59'),
      eighth: at(8, '00:00'),
    };
    for (const [title, dueAt] of Object.entries(dues)) {
      await manager.post('/tasks', { title, dueAt });
      for (const outcome of [null, 'cancelled'])
        await manager.post('/appointments', { kind: 'other', title, start: dueAt, end: dueAt, outcome });
    }
    const { tasks, taskCounts, appointments } = await manager.get('/today');
    assert.deepEqual(
      [tasks, appointments, await manager.list('/tasks?due=byToday')].map((items) =>
        items.map(({ title }) => title).join(),
      ),
      ['late,early,tomorrow,seventh', 'early', 'late,early'],
    );
    assert.deepEqual(taskCounts, { overdue: 1, today: 1, week: 2 });
  });

  test('Today has every part that the server declares', async () => {
    const { answer } = ROUTES.find(({ url }) => url === '/today');
    const today = await (await newManager()).get('/today');
    assert.equal(answer.safeParse(today).error, undefined);
  });

  test('one request finishes a task and books the next, about the same contact', async () => {
    const manager = await newManager();
    const { id: contactId } = await addSeller(manager);
    const { id } = await manager.post('/tasks', { title: 'Appeler', dueAt: '2031-05-05T08:00:00Z', contactId });
    const next = { title: 'Rappeler', dueAt: '2031-05-12T08:00:00.000Z' };
    const { history } = await manager.patch(`/tasks/${id}`, { state: 'done', comment: 'Absente', next });
    assertHas(history[1], { event: 'done', comment: 'Absente', authorName: 'Camille Martin' });
    assertHas((await manager.list('/tasks?state=open'))[0], { ...next, contactId, auto: false });
  });
});
