import { IDENTITY_FIELDS } from '@linteau/core/privacy/merging.js';
import { mentionsOf } from '@linteau/core/privacy/mentions.js';
import { taskRefOf } from '@linteau/core/prospecting/followUp.js';
import { fold } from '@linteau/core/text.js';
import { sql } from '../../platform/sql.js';

const distinct = (values) => [...new Set(values.filter(Boolean))];
const wordsOf = (name) => fold(name).split(' ');

/** Each name, number and e-mail that the contact has, had, or gave in an enquiry. */
async function everyDetailOf({ db }, contact) {
  const events = await db.all(
    sql`select data from events where contact_id = ${contact.id} and kind in ('contact.changed', 'contact.merged')`,
  );
  const former = events.map(({ data: { changes, ...merged } }) =>
    changes ? Object.fromEntries(IDENTITY_FIELDS.map((field) => [field, changes[field]?.from])) : merged,
  );
  const given = await db.all(sql`select name, email, phone from enquiries where contact_id = ${contact.id}`);
  const valuesOf = (...fields) =>
    distinct([contact, ...former, ...given].flatMap((record) => fields.map((field) => record[field])));
  // Anyone can type any words as a name beside this person's e-mail, and an erasure would blank them in every note.
  const ownWords = new Set([contact, ...former].flatMap(({ name }) => wordsOf(name ?? '')));
  const names = valuesOf('name').filter((name) => wordsOf(name).some((word) => ownWords.has(word)));
  return { names, emails: valuesOf('email'), phones: valuesOf('phone', 'fax') };
}

/** Those that nobody else in the agency has, and so can only mean this person. */
async function ownDetailsOf(ctx, contact) {
  const { db, agency } = ctx;
  const { names, emails, phones } = await everyDetailOf(ctx, contact);
  const others = await db.all(
    sql`
    select name, email, phone, fax from contacts where agency_id = ${agency.id} and id <> ${contact.id}
      and (sort_name = any (${names.map(fold)}) or email = any (${emails}) or phone = any (${phones}) or fax = any (${phones}))
    union all select m.display_name, u.email, m.phone, null from members m join users u on u.id = m.user_id where m.agency_id = ${agency.id}
    union all select name, email, phone, null from agencies where id = ${agency.id}`,
    { replan: true },
  );
  const taken = new Set(distinct(others.flatMap(Object.values)).map(fold));
  const own = (values) => values.filter((value) => !taken.has(fold(value)));
  return { names: own(names), emails: own(emails), phones: own(phones) };
}

async function unsortedEnquiriesOf({ db, agency }, { emails, phones }) {
  const mentions = mentionsOf({ emails, phones });
  if (!mentions) return [];
  const text = sql`concat_ws(' | ', email, phone, message)`;
  const rows = await db.all(
    sql`select id, ${text} as text from enquiries where agency_id = ${agency.id} and contact_id is null and ${text} ~* ${mentions.roughly}`,
  );
  return rows.filter((row) => mentions.redact(row.text, '') !== row.text).map(({ id }) => id);
}

/** All the ways in which a row can be this contact's. */
export async function personOf(ctx, contact) {
  const { db, agency } = ctx;
  const details = await ownDetailsOf(ctx, contact);
  const shells = await db.all(sql`select id from contacts where merged_into = ${contact.id}`);
  const ads = await db.all(sql`select id from ads where agency_id = ${agency.id}
    and (contact_id = ${contact.id} or contact_id is null and phone = any (${details.phones}))`);
  const ids = [contact, ...shells].map(({ id }) => id);
  return {
    details,
    ids,
    adIds: ads.map(({ id }) => id),
    taskRefs: [...ads.map(taskRefOf), ...ids.flatMap((id) => [`contacts:${id}:followUp`, `contacts:${id}:textReply`])],
    unsortedIds: await unsortedEnquiriesOf(ctx, details),
  };
}
