import { say } from '@linteau/core/language.js';
import { takeTurn } from '../../platform/context.js';
import { sql } from '../../platform/sql.js';

const NAMELESS = ['Erased contact', 'Contact effacé'];

/** Waits for all that is being written about these contacts, in the order in which reactions take their locks. */
export async function holdContacts(ctx, ids) {
  const { db, agency } = ctx;
  await db.run(sql`select from pending_reactions where agency_id = ${agency.id}
    and (select contact_id from events where id = event_id) = any (${ids}) order by id for update`);
  await takeTurn(ctx, 'matches');
  await db.run(sql`select from contacts where agency_id = ${agency.id}
    and id in (select coalesce(merged_into, id) from contacts where id = any (${ids})) order by id for update`);
}

/** Leaves a contact's id and nothing else. As a seller with no details, no match, follow-up or search finds it. */
export const retireContact = ({ db, agency, now }, id, { mergedInto = null } = {}) =>
  db.run(sql`update contacts set retired_at = ${now}, merged_into = ${mergedInto}, kind = 'seller', name = ${say(NAMELESS, agency.language)},
      email = null, phone = null, fax = null, postal_address = null, notes = null, sort_name = '', search_text = '',
      consent_email = false, consent_sms = false, consent_calls = false, consent_proofs = '{}',
      prefers_fax = false, inactive = false, do_not_contact = false, last_activity_at = ${now}, updated_at = ${now}
    where agency_id = ${agency.id} and (id = ${id} or merged_into = ${id})`);
