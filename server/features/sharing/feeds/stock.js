import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { publicListing } from '@linteau/core/listing/publicListing.js';
import { sharedFacts } from '@linteau/core/sharing/listings.js';
import { inBatches } from '../../../platform/bulk.js';
import { recordEvent } from '../../../platform/events.js';
import { columnOf, raw, sql } from '../../../platform/sql.js';
import { locate } from '../../places/geocoder.js';
import { rowOf } from '../shares.js';

const BATCH = 500;
const FIELDS = [...Object.keys(sharedFacts.shape).filter((name) => name !== 'id'), 'searchText', 'content'];
const COLUMNS = FIELDS.map(columnOf);
const columnsIn = (alias) => raw(COLUMNS.map((column) => alias + column).join(', '));

// The same listing keeps its id from one file to the next, and so its matches.
const idOf = (feed, key) => hash('md5', feed.id + key).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** A file's listings through the public view, which drops any seller, note, street or exact position that it carried. */
export async function rowsOfFile(ctx, feed, listings) {
  const [towns, rows] = [new Map(), []];
  for (const {
    key,
    reference = key,
    facts,
    postcode,
    city,
    photoUrls,
    agentName,
    agentPhone,
    exclusive,
    mandateNumber = null,
    feePayer,
    feePct,
  } of listings) {
    const townName = [postcode, city].filter(Boolean).join(' ');
    if (!facts.lat && !towns.has(townName)) towns.set(townName, townName && (await locate(ctx, townName)));
    const { lat, lng, precision } = (facts.lat ? facts : towns.get(townName)) || {};
    const listing = publicListing({
      property: {
        ...facts,
        lat,
        lng,
        postcode,
        city,
        reference,
        id: idOf(feed, key),
        status: 'available',
        updatedAt: ctx.now,
        photoKeys: [],
        energyCostYears: facts.energyCostYears ?? [],
      },
      mandate: {
        formerNumber: mandateNumber,
        kind: exclusive && 'exclusive',
        feePayer: feePayer === 'buyer' && !feePct ? null : feePayer,
        feePct,
      },
      agency: {},
      agent: (agentName || agentPhone) && { displayName: agentName, phone: agentPhone },
    });
    const content = Object.assign(listing, { photoUrls });
    const row = { ...rowOf(content, { precision }), content };
    const json = JSON.stringify(
      Object.fromEntries([['id', row.id], ...COLUMNS.map((column, index) => [column, row[FIELDS[index]]])]),
    );
    if (rows.push({ id: row.id, json }) % BATCH === 0) await nextTurn();
  }
  return rows;
}

export async function replaceStock(ctx, feed, rows) {
  const { db, agency, now } = ctx;
  await db.run(
    sql`delete from shared_listings where feed_id = ${feed.id} and id <> all (${rows.map(({ id }) => id)}::uuid[])`,
    { replan: true },
  );
  for (const some of inBatches(rows, BATCH)) {
    const batch = `[${some.map(({ json }) => json)}]`;
    const changed = await db.all(sql`
      insert into shared_listings as l (id, agency_id, feed_id, shared_at, ${columnsIn('')})
      select id, ${agency.id}, ${feed.id}, ${now}, ${columnsIn('')} from json_populate_recordset(null::shared_listings, ${batch})
      on conflict (id) do update set (${columnsIn('')}) = (${columnsIn('excluded.')})
      where l.content - 'updatedAt' <> excluded.content - 'updatedAt' returning id`);
    if (changed.length > 0)
      await recordEvent(ctx, 'sharedStock.changed', { data: { propertyIds: changed.map(({ id }) => id) } });
  }
}
