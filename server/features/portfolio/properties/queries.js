import { propertyAnswer } from '@linteau/core/properties/schemas.js';
import { found } from '@linteau/core/refusal.js';
import { propertySearchText } from '@linteau/core/search.js';
import { nearPointOf, placeConditions, readClusters } from '../../../platform/clusters.js';
import { distanceKmSql } from '../../../platform/geoSql.js';
import { answerPage } from '../../../platform/paging.js';
import {
  answerColumnsOf,
  assignmentsOf,
  columnsOf,
  containsWords,
  filtersOf,
  objectOf,
  sql,
  valuesOf,
} from '../../../platform/sql.js';
import { activeMandateOf } from '../mandates/queries.js';

const OWN_COLUMNS = columnsOf(propertyAnswer, 'p', { except: ['mandate'] });
const OWN_ANSWER = answerColumnsOf(propertyAnswer, 'p', { except: ['mandate'] });
const MANDATE = objectOf(propertyAnswer.shape.mandate.unwrap(), 'm');

/** The select list of a whole property, aliased `p`, with its active mandate. */
const propertyColumns = (ctx, own = OWN_COLUMNS) => sql`${own},
  (select ${MANDATE} from ${activeMandateOf(ctx, sql`p.id`)}) as mandate`;

export async function findProperty(ctx, id, { lock = false } = {}) {
  const theRow = sql`properties p where p.agency_id = ${ctx.agency.id} and p.id = ${id}`;
  // Locked apart: a statement that waited for the lock would still see the mandates of before its wait.
  if (lock) await ctx.db.run(sql`select from ${theRow} for no key update`);
  return ctx.db.one(sql`select ${propertyColumns(ctx)} from ${theRow}`);
}

export const getProperty = async (ctx, id, options) => found(await findProperty(ctx, id, options));

const ORDERS = {
  newest: { orderBy: ['p.created_at', 'p.id'], descending: true },
  nearest: { orderBy: ['near.km', 'near.id'] },
  cheapest: { orderBy: ['p.price', 'p.id'] },
  dearest: { orderBy: ['p.price', 'p.id'], descending: true },
  largest: { orderBy: ['p.surface_m2', 'p.id'], descending: true },
};

function filtered({ agency, member, query }) {
  const { status, sharedScope, type, transaction, ownerMemberId, contactId, mine, q } = query;
  return sql`properties p where p.agency_id = ${agency.id}
    ${filtersOf('p', { status, sharedScope, type, transaction, contactId, ownerMemberId: mine ? member.id : ownerMemberId })}
    ${containsWords('p.search_text', q)} ${placeConditions('p', query)}`;
}

// Sorted on the index's few columns first, so that only one page of whole rows is read.
const byDistance = (ctx, point) => sql`
  (select p.id, ${distanceKmSql(point, 'p')} as km from ${filtered(ctx)} order by km, p.id) near
  cross join lateral (select * from properties where id = near.id offset 0) p where true`;

export function listProperties(ctx) {
  const near = nearPointOf(ctx.query);
  const { sort = near ? 'nearest' : 'newest', q, south } = ctx.query;
  return answerPage(ctx, {
    select: propertyColumns(ctx, OWN_ANSWER),
    from: sort === 'nearest' ? byDistance(ctx, near) : filtered(ctx),
    ...ORDERS[sort],
    replan: Boolean(q || near || south),
  });
}

export const mapProperties = (ctx) => readClusters(ctx, sql`select p.id, p.lat, p.lng from ${filtered(ctx)}`);

export const insertProperty = ({ db }, property) =>
  db.one(
    sql`insert into properties as p ${valuesOf({ ...property, searchText: propertySearchText(property) })} returning ${OWN_COLUMNS}, null as mandate`,
  );

export async function writeProperty({ db, agency, now }, before, changes) {
  const searchText = propertySearchText({ ...before, ...changes });
  const row = await db.one(sql`
    update properties p set ${assignmentsOf({ ...changes, searchText, updatedAt: now })}
    where agency_id = ${agency.id} and id = ${before.id} returning ${OWN_COLUMNS}`);
  return { ...before, ...row };
}
