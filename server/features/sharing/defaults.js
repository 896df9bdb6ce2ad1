import { defaultScopeOf, NO_SHARING_DEFAULT } from '@linteau/core/sharing/alliances.js';
import { assignmentsOf, sql, valuesOf } from '../../platform/sql.js';
import { getMandate } from '../portfolio/mandates/queries.js';
import { getProperty } from '../portfolio/properties/queries.js';
import { changeProperty } from '../portfolio/properties/service.js';

export const readDefaults = async ({ db, agency }) =>
  (await db.one(sql`select default_scope, exclusive_only from sharing_defaults where agency_id = ${agency.id}`)) ??
  NO_SHARING_DEFAULT;

export function editDefaults({ db, agency }, edit) {
  const row = { ...edit, agencyId: agency.id };
  return db.one(sql`insert into sharing_defaults ${valuesOf(row)}
    on conflict (agency_id) do update set ${assignmentsOf(row)} returning default_scope, exclusive_only`);
}

/** Shares a new mandate's property as the agency's default says, unless a manager has ever decided otherwise for it. */
export async function shareByDefault(ctx, { subjectId, propertyId }) {
  const defaults = await readDefaults(ctx);
  if (defaults.defaultScope === 'none') return;
  const sharedScope = defaultScopeOf(defaults, await getMandate(ctx, subjectId));
  const property = await getProperty(ctx, propertyId, { lock: true });
  if (sharedScope === 'none' || property.sharedScope !== 'none') return;
  const decision = await ctx.db.one(sql`
    select id from events where property_id = ${propertyId} and kind = 'property.changed' and data #> '{changes,sharedScope}' is not null limit 1`);
  if (!decision)
    await changeProperty({ ...ctx, member: null }, property, { sharedScope }, { reason: 'sharingDefault' });
}
