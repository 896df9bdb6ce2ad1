import { contactAnswer } from '@linteau/core/contacts.js';
import { found } from '@linteau/core/refusal.js';
import { contactSearchText, contactSearchWords } from '@linteau/core/search.js';
import { fold } from '@linteau/core/text.js';
import { readPhone } from '@linteau/core/typed.js';
import { answerPage } from '../../platform/paging.js';
import {
  answerColumnsOf,
  assignmentsOf,
  columnsOf,
  containsWords,
  filtersOf,
  sql,
  valuesOf,
  when,
} from '../../platform/sql.js';
import { hasObjected } from './fingerprints.js';

const LOOKALIKES_SHOWN = 3;
const COLUMNS = columnsOf(contactAnswer, 'c');
const ANSWER = answerColumnsOf(contactAnswer, 'c');
const derivedColumns = (ctx, contact) => ({
  sortName: fold(contact.name),
  searchText: contactSearchText(contact),
  doNotContact: hasObjected(ctx, contact),
});

/** The id of a merged contact gives the one that it joined, and that of an erased one gives nothing. */
export async function findContact({ db, agency }, id, { lock = false } = {}) {
  const find = (wanted) =>
    db.one(
      sql`select ${COLUMNS} from contacts c where agency_id = ${agency.id} and id = ${wanted} and retired_at is null ${when(lock, sql`for no key update`)}`,
    );
  return (await find(id)) ?? find(sql`(select merged_into from contacts where id = ${id})`);
}

export const getContact = async (ctx, id, options) => found(await findContact(ctx, id, options));

export function listContacts(ctx) {
  const { kind, ownerMemberId, mine, inactive, email, phone, q } = ctx.query;
  return answerPage(ctx, {
    select: ANSWER,
    from: sql`contacts c where c.agency_id = ${ctx.agency.id} and c.retired_at is null
      ${when(kind, sql`and c.kind in (${kind}, 'both')`)}
      ${filtersOf('c', { ownerMemberId: mine ? ctx.member.id : ownerMemberId, inactive, email, phone })}
      ${containsWords('c.search_text', q && contactSearchWords(q))}`,
    orderBy: ['c.sort_name', 'c.id'],
    replan: Boolean(q),
  });
}

/** Contacts with the same e-mail, phone or name as typed. A name counts with its surname first, too. */
export function findLookalikes({ db, agency }, { name, phone, email }) {
  const words = fold(name ?? '').split(' ');
  const names = words.map((_, cut) => [...words.slice(cut), ...words.slice(0, cut)].join(' ')).filter(Boolean);
  return db.all(sql`
    select ${COLUMNS} from contacts c
    where agency_id = ${agency.id} and (email = ${email?.toLowerCase()} or phone = ${phone && readPhone(phone)} or sort_name = any (${names}))
    order by created_at limit ${LOOKALIKES_SHOWN}`);
}

export const insertContact = (ctx, contact) =>
  ctx.db.one(
    sql`insert into contacts as c ${valuesOf({ ...contact, ...derivedColumns(ctx, contact) })} returning ${COLUMNS}`,
  );

export const writeContact = (ctx, before, changes) =>
  ctx.db.one(sql`
    update contacts c set ${assignmentsOf({ ...changes, ...derivedColumns(ctx, { ...before, ...changes }), updatedAt: ctx.now })}
    where agency_id = ${ctx.agency.id} and id = ${before.id} returning ${COLUMNS}`);
