import { later } from '@linteau/core/dates.js';
import { IMPORT_LIMITS } from '@linteau/core/imports.js';
import { fold } from '@linteau/core/text.js';
import { everyItem } from '../../platform/paging.js';
import { sql } from '../../platform/sql.js';

const SUBSCRIBER_DIGITS = 9;

/** Deletes the imports that were never committed, and the reported rows of the others, once their days are up. */
export async function forgetOldRows({ db, agency, now }) {
  const isOld = sql`agency_id = ${agency.id} and created_at < ${later(now, -IMPORT_LIMITS.keptDays, 'day')}`;
  await db.run(sql`delete from import_pictures where import_id in (select id from imports i where agency_id = ${agency.id}
    and state in ('done', 'failed') and not exists (select from import_photos where import_id = i.id))`);
  await db.run(sql`delete from imports where ${isOld} and state in ('checking', 'ready')`);
  await db.run(
    sql`delete from import_rows where import_id in (select id from imports where ${isOld} and state <> 'importing')`,
  );
}

/** Empties the kept rows that hold a person's e-mail, phone or whole name, however they spell it. */
export async function scrubRows(ctx, { name, email, phone }) {
  const nameWords = fold(name).split(' ');
  function isAbout(cells) {
    const words = fold(cells.join(' ')).split(' ');
    const reaches = (cell) =>
      (email && cell.toLowerCase().includes(email)) ||
      (phone && cell.replace(/\D/g, '').endsWith(phone.slice(-SUBSCRIBER_DIGITS)));
    // One word, such as "Martin", could be anybody.
    return (nameWords.length > 1 && nameWords.every((word) => words.includes(word))) || cells.some(reaches);
  }
  const rows = everyItem(ctx, {
    select: sql`import_id, rank, cells`,
    from: sql`import_rows where import_id = any (array(select id from imports where agency_id = ${ctx.agency.id}))`,
    orderBy: ['import_id', 'rank'],
  });
  for await (const { importId, rank, cells } of rows)
    if (isAbout(cells))
      await ctx.db.run(sql`update import_rows set cells = '[]' where import_id = ${importId} and rank = ${rank}`);
}
