import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from '../../server/platform/sql.js';
import { deed } from '../../src/offline/changes.js';
import { seeded } from '../support/assertions.js';
import { signedInPhone } from '../support/signedInPhone.js';
import { openTestWorld } from '../support/world.js';

const world = await openTestWorld();

const steps = fc.array(
  fc.record({
    who: fc.integer({ min: 0, max: 1 }),
    does: fc.constantFrom('create', 'edit', 'edit', 'call', 'read', 'sync', 'restart'),
    fault: fc.constantFrom(null, null, null, 'offline', 'lost', 500, 401),
    row: fc.nat(2),
    field: fc.constantFrom('notes', 'postalAddress'),
  }),
  { minLength: 25, maxLength: 50 },
);

async function act(phone, { does, row, field }, mark, asked) {
  const rows = phone.shown('contacts');
  const record = rows[row % rows.length];
  if (does === 'create') asked.names.push((await phone.create('contacts', { kind: 'buyer', name: mark })).name);
  if (does === 'edit' && record)
    await phone.edit('contacts', record.id, { [field]: mark }).then(() => asked.values.push(mark));
  if (does === 'call' && record) {
    await phone.workspace().edits.submit(deed({ resource: 'contacts', record, path: 'calls', body: { note: mark } }));
    asked.calls.push(mark);
  }
  if (does === 'read') await phone.read('contacts');
  if (does === 'sync' || does === 'restart') await phone[does]();
}

async function signInAgainIfAsked(phone, { token }) {
  if (phone.fault !== 401) return;
  await phone.workspace()?.syncNow();
  await nextTurn();
  phone.fault = null;
  await phone.session.signIn(token);
}

// Keeping one's own value in every conflict means that each edit must be applied, exactly once.
async function settle(phone) {
  phone.fault = null;
  await phone.sync();
  for (let [entry] = phone.unsent(); entry; [entry] = phone.unsent()) {
    await phone.workspace().edits.settleConflict(
      entry,
      entry.refusal.conflicts.map(({ field }) => field),
    );
    await phone.sync();
  }
}

test('two phones, with lost answers, 5xx, 401 and restarts, end equal to the server with nothing lost or doubled', async (t) => {
  const scenario = fc.asyncProperty(steps, async (script) => {
    const manager = await world.newManager();
    const users = [manager, await world.newColleague(manager, { role: 'manager' })];
    const phones = await Promise.all(users.map((user) => signedInPhone(t, world, user)));
    const asked = { names: [], values: [], calls: [] };

    for (const [index, step] of script.entries()) {
      const phone = Object.assign(phones[step.who], { fault: step.fault });
      await act(phone, step, `step ${String(index).padStart(2, '0')}`, asked);
      await signInAgainIfAsked(phone, users[step.who]);
    }
    for (const phone of phones) await settle(phone);

    const contacts = await manager.list('/contacts');
    const events = await world.db.all(
      sql`select data from events where agency_id = ${manager.agency.id} and contact_id is not null`,
    );
    const values = events.flatMap(({ data }) => Object.values(data.changes ?? {}).map(({ to }) => to));
    assert.deepEqual(
      {
        names: contacts.map(({ name }) => name),
        values: values.sort(),
        calls: events.flatMap(({ data }) => data.note ?? []).sort(),
      },
      asked,
    );
    for (const phone of phones) {
      await phone.read('contacts');
      assert.deepEqual([phone.shown('contacts'), phone.reports], [contacts, []]);
      phone.kill();
    }
  });
  await fc.assert(scenario, { ...seeded(12), endOnFailure: true });
});
