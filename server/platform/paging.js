import { PAGE_SIZE } from '@linteau/core/fields.js';
import { invalid } from '@linteau/core/refusal.js';
import { jsonAnswer } from './http/answers.js';
import { empty, join, raw, sql } from './sql.js';

const SEPARATOR = '\x1f';
const ITEMS_A_READ = 500;

/**
 * One page of a list, by keyset, so that the last page costs what the first does.
 * `from` runs from the table's name to the end of a `where` clause. `orderBy` lists SQL expressions that are
 * never null and together unique. For a union, `from` is a function of the clauses that its branches need: `onward`
 * puts the rows past the cursor in order, and `upTo` keeps one page.
 */
export async function readPage({ db, query }, list) {
  const { limit, statement } = pageAndOneMore(query, list);
  const rows = await db.all(statement, { replan: list.replan });
  const nextCursor = rows.length > limit ? cursorOf(rows[limit - 1].pageKey) : null;
  const items = rows.slice(0, limit);
  for (const item of items) item.pageKey = undefined;
  return { items, nextCursor };
}

const cursorOf = (pageKey) => Buffer.from(pageKey).toString('base64url');

function pageAndOneMore(query, { select, from, orderBy, descending = false, usualSize = PAGE_SIZE.usual }) {
  const { limit = usualSize, cursor } = query;
  const keys = raw(orderBy.join(', '));
  const after = cursor && Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (after && after.length !== orderBy.length) throw invalid({ cursor: 'malformed' });

  const order = raw(`order by ${orderBy.map((key) => (descending ? `${key} desc` : key)).join(', ')}`);
  const rest = after ? sql`and (${keys}) ${raw(descending ? '<' : '>')} (${join(after)})` : empty;
  const upTo = sql`${order} limit ${limit === usualSize ? raw(String(limit + 1)) : limit + 1}`;
  const source = typeof from === 'function' ? from({ onward: sql`${rest} ${order}`, upTo }) : from;
  return {
    limit,
    statement: sql`select ${select}, concat_ws(chr(31), ${keys}) as page_key from ${source} ${rest} ${upTo}`,
  };
}

/** Every item of such a list, read a page at a time. */
export async function* everyItem({ db }, list) {
  let cursor;
  do {
    const page = await readPage({ db, query: { limit: ITEMS_A_READ, cursor } }, { ...list, replan: true });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** The same page as an answer that PostgreSQL has written, which is much quicker. `select` comes from `answerColumnsOf`. */
export async function answerPage({ db, query }, { select, replan, ...list }) {
  const { limit, statement } = pageAndOneMore(query, {
    ...list,
    // `offset 0` makes this look costly, so that the planner writes the page's rows and not all that it sorts.
    select: sql`(select row_to_json(item)::text from (select ${select} offset 0) item) as json`,
  });
  const { items, lastKey, count } = await db.one(
    sql`select string_agg(json, ',') filter (where rank <= ${limit}) as items, min(page_key) filter (where rank = ${limit}) as last_key, count(*)
    from (select *, row_number() over () as rank from (${statement}) page) ranked`,
    { replan },
  );
  return jsonAnswer(
    `{"items":[${items ?? ''}],"nextCursor":${JSON.stringify(count > limit ? cursorOf(lastKey) : null)}}`,
  );
}
