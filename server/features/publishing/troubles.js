import { z } from 'zod';
import { id } from '@linteau/core/fields.js';
import { describeTransferFailure } from '@linteau/core/listing/delivery.js';
import { isManager } from '@linteau/core/permissions.js';
import { propertySummary } from '@linteau/core/properties/schemas.js';
import { readPage } from '../../platform/paging.js';
import { columnsOf, countUpTo100, filtersOf, sql } from '../../platform/sql.js';

/** The properties whose ad is held back somewhere. An agent is shown their own. */
const blockedStock = ({ agency, member }, portalAccountId) => sql`
  properties p where p.agency_id = ${agency.id} ${filtersOf('p', { ownerMemberId: isManager(member) ? undefined : member.id })}
    and p.id in (select property_id from publications b where b.agency_id = ${agency.id} and missing <> '{}' ${filtersOf('b', { portalAccountId })})`;

export async function listBlockedAds(ctx) {
  const { items, nextCursor } = await readPage(ctx, {
    select: sql`${columnsOf(propertySummary, 'p')},
      (select json_agg(distinct missing) from publications where property_id = p.id and missing <> '{}') as missing`,
    from: blockedStock(ctx, ctx.query.portalAccountId),
    orderBy: ['p.id'],
  });
  return { items: items.map((item) => ({ ...item, missing: [...new Set(item.missing.flat())] })), nextCursor };
}

export const troublesToday = {
  fields: { failingPortals: z.array(z.object({ id, name: z.string(), error: z.string() })), blockedAdCount: z.int() },
  async read(ctx) {
    const { db, agency, member, language } = ctx;
    const { failing, blockedAdCount } = await db.one(sql`
      select ${countUpTo100(blockedStock(ctx))} as blocked_ad_count,
        (select json_agg(json_build_object('id', id, 'name', name, 'failure', failure) order by name) from portal_accounts
          where agency_id = ${agency.id} and failure is not null and ${isManager(member)}) as failing`);
    const failingPortals = (failing ?? []).map(({ failure, ...account }) => ({
      ...account,
      error: describeTransferFailure(failure, language),
    }));
    return { failingPortals, blockedAdCount };
  },
};
