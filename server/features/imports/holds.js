import { isManager } from '@linteau/core/permissions.js';
import { sql } from '../../platform/sql.js';

/** Holds what Linteau would send by itself to, or about, a record of an import that is not released. */
export const releaseCheck = {
  reason: 'importUnreleased',
  words: ['waiting for a manager to release the import', 'en attente de l’activation de l’import par un responsable'],
  holds: true,
  async appliesTo({ db, agency }, messages) {
    const automatic = messages.filter(({ purpose }) => purpose !== 'manual');
    const heldIn = (table, field) => sql`select r.id from imports i join ${table} r on r.import_id = i.id
      where i.agency_id = ${agency.id} and i.released_at is null and r.id = any (${automatic.map((message) => message[field] ?? null)})`;
    const rows =
      automatic.length > 0
        ? await db.all(sql`${heldIn(sql`contacts`, 'contactId')} union all ${heldIn(sql`properties`, 'propertyId')}`)
        : [];
    const held = new Set(rows.map(({ id }) => id));
    return messages.map(
      ({ purpose, contactId, propertyId }) => purpose !== 'manual' && (held.has(contactId) || held.has(propertyId)),
    );
  },
};

export async function oldestUnreleased({ db, agency, member }) {
  const waiting =
    isManager(member) &&
    (await db.one(sql`select id from imports where agency_id = ${agency.id}
      and released_at is null and state in ('done', 'failed') and imported + merged > 0 order by created_at limit 1`));
  return { unreleasedImportId: waiting?.id };
}
