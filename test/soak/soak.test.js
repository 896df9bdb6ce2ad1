import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ALERTS } from '@linteau/core/alerts.js';
import { createClient } from '../../dev/backend/client.js';
import { registerFaults } from '../../server/features/portfolio/register/verify.js';
import { sql } from '../../server/platform/sql.js';
import { seeded } from '../support/assertions.js';
import { addPushAccount, FEE_SCHEDULE, LAWFUL, receivedBy } from '../support/publishing.js';
import { addAvailableFlat, addBuyer } from '../support/records.js';
import { openTestWorld } from '../support/world.js';
import { startCluster } from './cluster.js';
import { faultyLinkTo } from './faultyLink.js';

const SECONDS = Number(process.env.SOAK_SECONDS ?? 20);
const SETTLE_MS = 120_000;
const [SERVERS, AGENCIES] = [2, 3];

const world = await openTestWorld();

function pickerFor(name) {
  let draws = 0;
  return (items) =>
    items[hash('sha1', `${seeded().seed} ${name} ${(draws += 1)}`, 'buffer').readUInt32BE() % items.length];
}

/** Works as an agency until `end`, and gives what the servers acknowledged. */
async function work(client, pick, end) {
  const done = { buyers: [], properties: new Map(), calls: [] };
  const keep = (property) => done.properties.set(property.id, property);
  const change = async (edit) => keep(await client.patch(`/properties/${pick([...done.properties.keys()])}`, edit));
  const listFlat = async () => keep(await addAvailableFlat(client, LAWFUL));
  const meetBuyer = async () => done.buyers.push((await addBuyer(client)).id);
  const reprice = (step) => change({ price: 250_000 + step });
  const call = (step) =>
    client
      .post(`/contacts/${pick(done.buyers)}/calls`, { note: `call ${step}` })
      .then(() => done.calls.push(`call ${step}`));

  await listFlat();
  await meetBuyer();
  for (let step = 0; Date.now() < end; step += 1) {
    await pick([listFlat, listFlat, meetBuyer, reprice, reprice, call, call, () => change({ status: 'sold' })])(step);
    await sleep(80);
  }
  return done;
}

async function breakThings({ cluster, links }, pick, end) {
  const faults = [
    () => cluster.kill(pick([...Array(SERVERS).keys()])),
    () =>
      world.db.run(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'soak'`,
      ),
    ...links.map((link) => () => link.set(pick(['ok', 'ok', 'hang', 'fail']))),
  ];
  while (await sleep(1200, Date.now() < end)) await pick(faults)();
  links.forEach((link) => link.set('ok'));
}

const unsettled = () =>
  world.db.one(sql`select (select count(*) from pending_reactions) as reactions,
    (select count(*) from messages where status = 'queued' and hold_reason is null) as messages,
    (select count(*) from listings where due_at < now() + interval '1 minute') as listings,
    (select count(*) from publications where state in ('pending', 'error')) as publications`);

test('nothing is lost or doubled when servers are killed, connections cut, and mail and portals fail', async (t) => {
  const [mail, ftp] = await Promise.all([world.mailbox.url, world.ftpPortal.url].map(faultyLinkTo));
  const agencies = [];
  while (agencies.length < AGENCIES) {
    const manager = await world.newManager(FEE_SCHEDULE);
    agencies.push({ manager, account: await addPushAccount(manager, ftp) });
  }
  const cluster = await startCluster({ ...world.environment, SMTP_URL: mail.url }, SERVERS);
  t.after(() => Promise.all([cluster.stop(), mail.close(), ftp.close()]));
  await createClient(cluster.transport).get('/health');

  const end = Date.now() + SECONDS * 1000;
  const [, ...outcomes] = await Promise.all([
    breakThings({ cluster, links: [mail, ftp] }, pickerFor('faults'), end),
    ...agencies.map(({ manager }, index) =>
      work(createClient(cluster.transport, manager.token), pickerFor(index), end),
    ),
  ]);
  while (Object.values(await unsettled()).some(Boolean) && Date.now() < end + SETTLE_MS) await sleep(500);
  assert.deepEqual(await unsettled(), { reactions: 0, messages: 0, listings: 0, publications: 0 });
  t.diagnostic(
    `Settled ${Math.round((Date.now() - end) / 1000)} s after recovery, with ${world.mailbox.mails.length} mails.`,
  );

  for (const [index, { manager, account }] of agencies.entries()) {
    const { buyers, calls } = outcomes[index];
    const properties = [...outcomes[index].properties.values()];
    const own = sql`agency_id = ${manager.agency.id}`;
    assert.deepEqual(
      await world.db
        .one(sql`select array(select contact_id::text from criteria where ${own} order by created_at) as buyers,
        (select count(*) from contacts where ${own}) as contacts,
        array(select data ->> 'note' from events where ${own} and kind = 'call.logged' order by id) as calls,
        array(select concat(id, status, price) from properties where ${own} order by reference) as properties,
        array(select number from mandates where ${own} order by created_at) as numbers`),
      {
        buyers,
        calls,
        contacts: buyers.length + properties.length,
        properties: properties.map(({ id, status, price }) => id + status + price),
        numbers: properties.map((_, rank) => rank + 1),
      },
    );
    const onMarket = properties.filter(({ status }) => status === 'available');
    assert.deepEqual(
      receivedBy(world.ftpPortal, account)
        .map(({ key }) => key)
        .sort(),
      onMarket.map(({ reference }) => reference),
    );
  }

  assert.deepEqual(await registerFaults(world.services), []);
  const busiest = await world.db.one(sql`select count(*) from messages where purpose = 'alert' and sent_at is not null
    group by contact_id, (sent_at at time zone 'Europe/Paris')::date order by 1 desc limit 1`);
  assert.equal(busiest.count, ALERTS.perDay);
});
