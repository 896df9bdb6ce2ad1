import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { httpTransport } from '../../dev/backend/client.js';
import { peopleOf } from '../../dev/backend/people.js';
import { freePort, startServer } from '../../dev/backend/processes.js';
import { addAvailableFlat, addBuyer } from './records.js';

/** Starts production's entry, and checks that it goes from a new account to an alert and a register by itself, then stops cleanly. */
export async function runMainJob(t, world, options) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const server = await startServer({ ...world.environment, PORT: String(port), PUBLIC_URL: url }, options);
  t.after(server.stop);
  const nextMail = async (address) =>
    world.mailbox.takeUnread(address) ?? sleep(20, address, { signal: t.signal }).then(nextMail);

  const manager = await peopleOf({ transport: httpTransport(url), nextMail }).newManager();
  const buyer = await addBuyer(manager);
  await addAvailableFlat(manager);
  assert.match((await nextMail(buyer.email)).subject, /Appartement 3\spièces/);
  assert.equal(String((await manager.get('/register.pdf')).subarray(0, 5)), '%PDF-');
  assert.equal(await server.stop(), 0);
}
