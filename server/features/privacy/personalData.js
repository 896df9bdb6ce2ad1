import { download } from '../../platform/downloads.js';
import { raw, sql } from '../../platform/sql.js';
import { getContact } from '../contacts/queries.js';
import { namesSeller } from '../portfolio/mandates/sellers.js';
import { HOLDINGS, isTheirs } from './holdings.js';
import { personOf } from './person.js';

async function readHoldings(ctx, person) {
  const sections = {};
  for (const holding of HOLDINGS) {
    const { table, as = table, shown } = holding;
    sections[as] = await ctx.db.all(
      sql`select ${raw(shown)} from ${raw(table)} where ${isTheirs(ctx, holding, person)} order by ${raw(shown.split(', ').at(-1))}`,
      { replan: true },
    );
  }
  return sections;
}

/** Their mandates, less the other sellers, whose names are not theirs to have. */
async function readMandates({ db, agency }, contact, { ids }) {
  const mandates =
    await db.all(sql`select number, former_number, kind, start_date, end_date, price, fee_pct, fee_payer, property_reference, property_address,
      cancelled_at, cancel_reason, sellers
    from mandates m where agency_id = ${agency.id} and ${namesSeller(contact.id)} order by number`);
  return mandates.map(({ sellers, ...terms }) => ({
    ...terms,
    signedAs: sellers.filter(({ contactId }) => ids.includes(contactId)),
  }));
}

export async function exportPerson(ctx) {
  const { db, agency, now, today } = ctx;
  const contact = await getContact(ctx, ctx.params.id);
  const person = await personOf(ctx, contact);
  const sections = await readHoldings(ctx, person);
  const propertyIds = Object.values(sections)
    .flatMap((rows) => rows.map(({ propertyId }) => propertyId))
    .filter(Boolean);
  const content = {
    agency: agency.name,
    exportedAt: now,
    contact,
    ...sections,
    mandates: await readMandates(ctx, contact, person),
    properties: await db.all(
      sql`select id, reference, type, city from properties where agency_id = ${agency.id} and id = any (${propertyIds})`,
    ),
  };
  return download(`personal-data-${today}.json`, 'application/json; charset=utf-8', JSON.stringify(content, null, 2));
}
