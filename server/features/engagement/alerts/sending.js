import { ALERTS } from '@linteau/core/alerts.js';
import { addDays, instantAt, startOfDay } from '@linteau/core/dates.js';
import { alertContent } from '@linteau/core/documents/alertMail.js';
import { writeText } from '@linteau/core/messaging/drafts.js';
import { propertyValues } from '@linteau/core/messaging/placeholders.js';
import { MORNING } from '../../../platform/daily.js';
import { sql } from '../../../platform/sql.js';
import { inlineAddressOf } from '../../messages/embeddedPhotos.js';
import { builtInPicker } from '../../messages/templates.js';
import { readListings } from '../../portfolio/listings.js';
import { answerUrlsOf } from './answers.js';
import { deservingMatches, reviewAlerts } from './planning.js';

function findMatch(ctx, pair) {
  return ctx.db.one(sql`select m.misses,
    (select count(*) from messages g where g.contact_id = m.contact_id and g.purpose = 'alert' and g.sent_at >= ${startOfDay(ctx.today, ctx.agency.timeZone)}) as sent_today
    from ${deservingMatches(ctx, pair)}`);
}

// Status and score are checked again here, and the mail has the facts of this moment.
async function compose(ctx, { id, propertyId, contactId, channel, contact, agent, agency }) {
  const pair = { propertyId, contactId };
  const match = await findMatch(ctx, pair);
  const [listing] = await readListings(ctx, [propertyId]);
  if (!match || listing.status !== 'available' || !listing.mandateNumber) {
    await ctx.db.run(sql`delete from messages where agency_id = ${agency.id} and id = ${id}`);
    if (listing.status === 'draft') await reviewAlerts(ctx, pair);
    return null;
  }
  // Planning keeps to the cap, but an agent may retry a failed alert on top of it.
  if (match.sentToday >= ALERTS.perDay)
    return {
      stop: { reason: 'dailyCap', holds: true, until: instantAt(addDays(ctx.today, 1), MORNING, agency.timeZone) },
    };

  const template = (await builtInPicker(ctx))({ builtIn: 'alert', channel });
  const values = { property: propertyValues(listing, agency.language) };
  const {
    stop,
    subject,
    body: intro,
  } = writeText({ channel, template, contact, agent, agency, today: ctx.today, values });
  if (stop) return { stop };
  const [photoKey] = listing.photoKeys;
  return {
    subject,
    photoKey,
    ...alertContent({
      intro,
      listing,
      photo: inlineAddressOf(photoKey),
      misses: match.misses,
      answerUrls: answerUrlsOf(ctx, id),
    }),
  };
}

const onSent = ({ db, agency }, { propertyId, contactId }) =>
  db.run(
    sql`update matches set state = 'sent' where agency_id = ${agency.id} and contact_id = ${contactId} and property_id = ${propertyId} and state = 'new'`,
  );

export const alertSender = { purpose: 'alert', compose, onSent };
