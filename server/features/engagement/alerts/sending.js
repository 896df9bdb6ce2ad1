import { alertMail } from '@linteau/core/documents/alertMail.js';
import { sql } from '../../../platform/sql.js';
import { getAgency } from '../../accounts/agencies.js';
import { getMember } from '../../accounts/members.js';
import { getProperty } from '../../portfolio/properties/queries.js';
import { deservingMatches, reviewAlerts } from './planning.js';

// Status and score are checked again here, and the mail has the facts of this moment.
async function compose(ctx, { id, propertyId, contactId }, contact) {
  const pair = { propertyId, contactId };
  const match = await ctx.db.one(sql`select m.misses from ${deservingMatches(ctx, pair)}`);
  const property = await getProperty(ctx, propertyId);
  if (!match || property.status !== 'available' || !property.mandate) {
    await ctx.db.run(sql`delete from messages where agency_id = ${ctx.agency.id} and id = ${id}`);
    if (property.status === 'draft') await reviewAlerts(ctx, pair);
    return null;
  }
  const agent = await getMember(ctx, contact.ownerMemberId);
  const mail = alertMail({ agency: await getAgency(ctx), agent, contact, property, misses: match.misses });
  return { ...mail, replyTo: { name: agent.displayName, address: agent.email } };
}

const onSent = ({ db, agency }, { propertyId, contactId }) =>
  db.run(
    sql`update matches set state = 'sent' where agency_id = ${agency.id} and contact_id = ${contactId} and property_id = ${propertyId} and state = 'new'`,
  );

export const alertSender = { purpose: 'alert', compose, onSent };
