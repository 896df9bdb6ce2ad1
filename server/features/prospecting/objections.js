import { formatPhone } from '@linteau/core/format.js';
import { objectionAnswer } from '@linteau/core/prospecting/objections.js';
import { found } from '@linteau/core/refusal.js';
import { readPhone } from '@linteau/core/typed.js';
import { recordEvents } from '../../platform/events.js';
import { readPage } from '../../platform/paging.js';
import { columnsOf, sql, valuesOf, when } from '../../platform/sql.js';
import { fingerprintOf, personalFingerprints } from '../contacts/fingerprints.js';
import { findContact } from '../contacts/queries.js';
import { identifyAddress } from '../places/streetLines.js';

const COLUMNS = columnsOf(objectionAnswer, 'o');
const HINTS = {
  phone: (number) => formatPhone(number).replace(/(?<=.{3})\d(?=.{2})/g, '•'),
  email: (address) => address.replace(/^(.).*@(.).*$/, '$1•••@$2•••'),
  postalAddress: (address) => `••• ${identifyAddress(address).town ?? ''}`,
};

const allFingerprints = (ctx, person) =>
  [...personalFingerprints(ctx, person), fingerprintOf(ctx, 'postalAddress', person.postalAddress)].filter(Boolean);

/** For each list of fingerprints, whether any is on the agency's list. */
export async function areListed({ db, agency }, lists) {
  const rows = await db.all(
    sql`select fingerprint from objections where agency_id = ${agency.id} and fingerprint = any (${lists.flat()})`,
  );
  const listed = new Set(rows.map(({ fingerprint }) => fingerprint));
  return lists.map((fingerprints) => fingerprints.some((fingerprint) => listed.has(fingerprint)));
}

/** Puts a person's details on the list. With `hints: false`, nothing at all that can be read is kept. */
export async function addObjections(ctx, { phone, fax, email, postalAddress }, { hints = true } = {}) {
  const { db, agency, member, now } = ctx;
  const entries = [];
  for (const [kind, value] of [...Object.entries({ phone, email, postalAddress }), ['phone', fax]]) {
    const fingerprint = fingerprintOf(ctx, kind, value);
    if (!fingerprint) continue;
    const hint = hints ? HINTS[kind](value) : null;
    const row = { agencyId: agency.id, fingerprint, kind, hint, authorName: member?.displayName, createdAt: now };
    entries.push(
      await db.one(sql`insert into objections as o ${valuesOf(row)}
        on conflict (agency_id, fingerprint) do update set hint = excluded.hint returning ${COLUMNS}`),
    );
  }
  const numbers = [phone, fax].filter(Boolean);
  const contacts =
    await db.all(sql`update contacts set do_not_contact = true where agency_id = ${agency.id} and not do_not_contact
    and (phone = any (${numbers}) or fax = any (${numbers}) or email = ${email}) returning id as contact_id`);
  await recordEvents(ctx, 'contact.objected', contacts);
  return entries;
}

export async function removeObjection(ctx, objectionId) {
  const { db, agency } = ctx;
  const removed = found(
    await db.one(sql`delete from objections where agency_id = ${agency.id} and id = ${objectionId} returning id`),
  );
  const flagged = await db.all(
    sql`select id as contact_id, phone, fax, email from contacts where agency_id = ${agency.id} and do_not_contact for no key update`,
  );
  const listed = await areListed(
    ctx,
    flagged.map((contact) => personalFingerprints(ctx, contact)),
  );
  const freed = flagged.filter((_, index) => !listed[index]);
  await db.run(
    sql`update contacts set do_not_contact = false where id = any (${freed.map(({ contactId }) => contactId)})`,
  );
  await recordEvents(ctx, 'contact.objectionLifted', freed);
  return removed;
}

export async function listObjections(ctx) {
  const { q, contactId } = ctx.query;
  const typed = q && { phone: readPhone(q), email: q.toLowerCase(), postalAddress: q };
  const person = contactId ? ((await findContact(ctx, contactId)) ?? {}) : typed;
  return readPage(ctx, {
    select: COLUMNS,
    from: sql`objections o where agency_id = ${ctx.agency.id} ${when(person, sql`and fingerprint = any (${allFingerprints(ctx, person || {})})`)}`,
    orderBy: ['o.created_at', 'o.id'],
    descending: true,
  });
}

/** A listed number or e-mail stops every channel to that person. A listed address stops letters to it. */
export const objectionCheck = {
  reason: 'doNotContact',
  words: ['on the do-not-contact list', 'sur la liste d’opposition'],
  async appliesTo(ctx, messages) {
    const { db, agency } = ctx;
    const { ids, anyAddress } = await db.one(sql`select
      array(select id::text from contacts where agency_id = ${agency.id} and do_not_contact and id = any (${messages.map(({ contactId }) => contactId)})) as ids,
      exists (select from objections where agency_id = ${agency.id} and kind = 'postalAddress') as any_address`);
    const addressOf = ({ channel, address }) =>
      allFingerprints(ctx, { postalAddress: channel === 'letter' && address });
    const listed = anyAddress ? await areListed(ctx, messages.map(addressOf)) : [];
    return messages.map(({ contactId }, index) => ids.includes(contactId) || Boolean(listed[index]));
  },
};
