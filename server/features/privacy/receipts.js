import { erasureAnswer, erasureObstacle, keptAfterErasure } from '@linteau/core/privacy/erasure.js';
import { Refusal } from '@linteau/core/refusal.js';
import { readPhone } from '@linteau/core/typed.js';
import { readPage } from '../../platform/paging.js';
import { columnsOf, objectOf, sql, when } from '../../platform/sql.js';
import { fingerprintOf, personalFingerprints } from '../contacts/fingerprints.js';
import { getContact } from '../contacts/queries.js';
import { namesSeller } from '../portfolio/mandates/sellers.js';

const COLUMNS = sql`${columnsOf(erasureAnswer, 'e', { except: ['consents'] })},
  (select coalesce(json_agg(${objectOf(erasureAnswer.shape.consents.element, 'l')} order by l.at, l.id), '[]')
    from consent_log l where l.contact_id = e.id) as consents`;

/** When a mandate `m` on a property `p` ended, or will. */
export const LAST_DAY = sql`least(m.end_date, m.cancelled_at::date, case when p.status = 'sold' then p.sold_at::date end)`;

/** What stands in the way of an erasure, as a refusal's code, and what it would keep. */
export async function weighErasure(ctx, contact) {
  const { db, agency, today } = ctx;
  const mandates = await db.all(sql`select coalesce(m.number::text, m.former_number) as number, ${LAST_DAY} as last_day,
      m.cancelled_at is null and m.end_date >= ${today} and p.status <> 'sold' as is_running,
      exists (select from deals d where d.property_id = p.id and d.state = 'open' and d.created_at::date <= ${LAST_DAY}) as has_open_deal
    from mandates m join properties p on p.id = m.property_id
    where m.agency_id = ${agency.id} and ${namesSeller(contact.id)} order by m.number`);
  const deals = await db.all(
    sql`select d.state, p.reference from deals d join properties p on p.id = d.property_id where d.contact_id = ${contact.id} order by d.created_at`,
  );
  const { lastConsentAt } = await db.one(
    sql`select max(at) as last_consent_at from consent_log where contact_id = ${contact.id}`,
  );
  const hasFingerprint =
    personalFingerprints(ctx, contact).length > 0 ||
    fingerprintOf(ctx, 'postalAddress', contact.postalAddress) !== null;
  const facts = { contact, mandates, deals, lastConsentAt, hasFingerprint };
  return { obstacle: erasureObstacle(facts), kept: keptAfterErasure(facts, ctx) };
}

export async function previewErasure(ctx) {
  const contact = await getContact(ctx, ctx.params.id);
  const { obstacle, kept } = await weighErasure(ctx, contact);
  const numbers = [contact.phone, contact.fax].filter(Boolean);
  return {
    obstacle: obstacle && new Refusal(obstacle).describe(ctx.language).message,
    kept,
    sharedWith: await ctx.db.all(
      sql`select id, name from contacts where agency_id = ${ctx.agency.id} and id <> ${contact.id}
      and (email = ${contact.email} or phone = any (${numbers}) or fax = any (${numbers})) limit 10`,
      { replan: true },
    ),
  };
}

export const getErasure = ({ db }, id) => db.one(sql`select ${COLUMNS} from erasures e where id = ${id}`);

export function listErasures(ctx) {
  const { q } = ctx.query;
  const sought = q && personalFingerprints(ctx, { phone: readPhone(q), email: q.toLowerCase() });
  return readPage(ctx, {
    select: COLUMNS,
    from: sql`erasures e where agency_id = ${ctx.agency.id} ${when(sought, sql`and fingerprints && ${sought}`)}`,
    orderBy: ['e.created_at', 'e.id'],
    descending: true,
  });
}
