import { randomUUID } from 'node:crypto';
import { mandateStatus, newMandate } from '@linteau/core/mandates.js';
import { pinOf, positionOf, referenceOf } from '@linteau/core/properties/rules.js';
import { propertySearchText } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { insertAll } from '../../platform/bulk.js';
import { nextNumbers } from '../../platform/counters.js';
import { nudge } from '../../platform/queues.js';
import { sql } from '../../platform/sql.js';
import { locate } from '../places/geocoder.js';
import { identifyPeople, writePeople } from './contacts.js';
import { photoQueue } from './photos.js';
import { matchQuietly } from './quietMatches.js';

const placeKey = ({ address, type, transaction }) => [fold(address), type, transaction].join();
const referenceKey = (property, reference) => `${placeKey(property)} #${reference}`;
const factsKey = (property) =>
  [placeKey(property), property.surfaceM2, property.rooms, property.floor, property.price].join();
const unnamedKey = (property) => `${factsKey(property)} unnamed`;

// Two flats of one building may agree in every fact, so references that differ keep them apart.
const soughtKeys = (property) =>
  property.formerReference
    ? [referenceKey(property, property.formerReference), unnamedKey(property)]
    : [factsKey(property)];

function remember(keys, property) {
  keys.add(factsKey(property));
  keys.add(property.formerReference ? referenceKey(property, property.formerReference) : unnamedKey(property));
  if (property.reference) keys.add(referenceKey(property, property.reference));
}

function storedLookalikes({ db, agency }, properties) {
  const column = (field) => properties.map((property) => property[field]);
  const own = sql`select reference, former_reference, address, type, transaction, surface_m2, rooms, floor, price
    from properties where agency_id = ${agency.id}`;
  return db.all(
    sql`${own} and former_reference = any (${column('formerReference')})
    union all ${own} and reference = any (${column('formerReference')})
    union all ${own} and (price, surface_m2) in (select * from unnest(${column('price')}::int[], ${column('surfaceM2')}::float8[]))`,
    { replan: true },
  );
}

const isNew = ({ outcome }) => outcome === 'imported';
const hasSeller = ({ person }) => person;

function mandateOf(ctx, { property, person, terms }) {
  const input = { ...terms, propertyId: property.id, sellerContactId: person.id };
  const sellers = [{ ...person, postalAddress: person.postalAddress ?? null }];
  return {
    ...newMandate(input, { ...ctx, property, sellers }),
    ...terms,
    notedStatus: mandateStatus(terms, ctx.today),
  };
}

async function writeProperties(ctx, job, rows) {
  const { agency, member, now } = ctx;
  const properties = rows.map(({ property }) => property);
  for (const property of properties)
    Object.assign(property, positionOf({ place: await locate(ctx, property.address), pin: pinOf(property) }));
  await writePeople(ctx, job, rows.filter(hasSeller));
  const firstNumber = await nextNumbers(ctx, 'property', rows.length);
  for (const [index, { property, person }] of rows.entries()) {
    Object.assign(property, {
      id: randomUUID(),
      contactId: person?.id ?? null,
      importId: job.id,
      reference: referenceOf(firstNumber + index),
    });
    property.searchText = propertySearchText(property);
  }
  await insertAll(ctx, 'properties', properties);
  await insertAll(
    ctx,
    'mandates',
    rows.filter(({ terms }) => terms).map((row) => mandateOf(ctx, row)),
  );
  const events = properties.map(({ id, formerReference }) => ({
    agencyId: agency.id,
    kind: 'property.imported',
    propertyId: id,
    memberId: member.id,
    data: { formerReference },
    at: now,
  }));
  await insertAll(ctx, 'events', events);
  await matchQuietly(
    ctx,
    'property',
    properties.map(({ id }) => id),
  );

  const albums = rows
    .filter(({ photoUrls }) => photoUrls.length > 0)
    .map(({ property, photoUrls }) => ({
      agencyId: agency.id,
      importId: job.id,
      propertyId: property.id,
      urls: photoUrls,
      dueAt: now,
    }));
  await insertAll(ctx, 'import_photos', albums);
  if (albums.length > 0) await nudge(ctx.db, photoQueue.name);
}

export const propertyImporter = {
  rowsABatch: 200,
  async judge(ctx, rows, memory) {
    const keys = memory.propertyKeys;
    for (const stored of await storedLookalikes(
      ctx,
      rows.map(({ property }) => property),
    ))
      remember(keys, stored);
    for (const row of rows) {
      const isKnown = soughtKeys(row.property).some((key) => keys.has(key));
      Object.assign(row, isKnown ? { outcome: 'merged', remarks: {} } : { outcome: 'imported' });
      remember(keys, row.property);
    }
    await identifyPeople(ctx, rows.filter(isNew).filter(hasSeller), memory);
  },
  write: (ctx, job, rows) => writeProperties(ctx, job, rows.filter(isNew)),
};
