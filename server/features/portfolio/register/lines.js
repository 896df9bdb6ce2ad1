import { hash } from 'node:crypto';
import { registeredTerms, registerLineAnswer } from '@linteau/core/register.js';
import { nextNumber } from '../../../platform/counters.js';
import { everyItem, readPage } from '../../../platform/paging.js';
import { columnsOf, filtersOf, sql, valuesOf } from '../../../platform/sql.js';

export const LINE_COUNTER = 'registerLine';
const COLUMNS = columnsOf(registerLineAnswer, 'l');

const withSortedKeys = (key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)))
    : value;

/** docs/guide/register.md states this method, so that anyone can check a register without Linteau. */
export const hashOfLine = (previousHash, { id, number, act, terms, note, authorName, at }) =>
  hash('sha256', JSON.stringify([previousHash, id, number, act, terms, note, authorName, at], withSortedKeys));

const termsOf = (mandate) =>
  Object.fromEntries(Object.keys(registeredTerms.shape).map((field) => [field, mandate[field]]));

/** Appends a line, chained to the one before it. The first is chained to the agency's id. */
export async function appendLine(ctx, { act, mandate, number = mandate.number, note = null }) {
  // An imported mandate belongs to the former register.
  if (number === null) return;
  const { db, agency, member } = ctx;
  const id = await nextNumber(ctx, LINE_COUNTER);
  const previous = await db.one(sql`select hash from register_lines where agency_id = ${agency.id} and id = ${id - 1}`);
  const line = {
    id,
    number,
    act,
    note,
    terms: mandate ? termsOf(mandate) : null,
    authorName: member.displayName,
    at: ctx.clock(),
  };
  await db.run(
    sql`insert into register_lines ${valuesOf({ ...line, agencyId: agency.id, mandateId: mandate?.id, hash: hashOfLine(previous?.hash ?? agency.id, line) })}`,
  );
}

const linesOf = ({ agency }, mandateId) => ({
  select: COLUMNS,
  from: sql`register_lines l where agency_id = ${agency.id} ${filtersOf('l', { mandateId })}`,
  orderBy: ['l.id'],
});

export const listLines = (ctx) => readPage(ctx, linesOf(ctx, ctx.query.mandateId));
export const everyLine = (ctx) => everyItem(ctx, linesOf(ctx));
