import { randomUUID } from 'node:crypto';
import { periodText, reportMarkup, reportText } from '@linteau/core/documents/reportMail.js';
import { propertyValues } from '@linteau/core/messaging/placeholders.js';
import { insertAll, stamped } from '../../../platform/bulk.js';
import { recordEvents } from '../../../platform/events.js';
import { draftMessages, isBlocked, storeDrafts } from '../../messages/drafting.js';
import { findRecipients } from '../../messages/recipients.js';
import { readFigures } from './figures.js';
import { getReport } from './queries.js';

/** The message of a report for one seller, as `draftMessages` takes it. */
export const reportRequest = ({ agency: { language } }, { report, property, contact, channel }) => ({
  contact,
  channel,
  builtIn: 'sellerReport',
  propertyId: property.id,
  memberId: property.ownerMemberId,
  sourceRef: channel === 'email' ? `seller-reports:${report.id}:${contact.id}` : null,
  values: { property: propertyValues(property, language), report: { period: periodText(report, language) } },
  appendix: reportText(report, language),
});

/** A report with its `drafts` for each property, which carries its period. Nothing is stored. */
export async function draftReports(ctx, properties) {
  const figures = await readFigures(
    ctx,
    properties.map((property) => ({ ...property, propertyId: property.id })),
  );
  const sellers = await findRecipients(
    ctx,
    properties.flatMap(({ sellerIds }) => sellerIds ?? []),
  );
  const sellerOf = new Map(sellers.map((seller) => [seller.id, seller]));
  const reports = properties.map(({ id, cycle }, index) => ({
    ...figures[index],
    id: randomUUID(),
    propertyId: id,
    cycle,
    drafts: [],
  }));
  const addressed = properties.flatMap((property, index) =>
    (property.sellerIds ?? [])
      .filter((id) => sellerOf.has(id))
      .map((id) => ({ report: reports[index], property, contact: sellerOf.get(id), channel: 'email' })),
  );
  const drafts = await draftMessages(
    ctx,
    addressed.map((entry) => reportRequest(ctx, entry)),
  );
  drafts.forEach((draft, index) => addressed[index].report.drafts.push(draft));
  return reports;
}

const recipientOf = (draft) => ({
  contactId: draft.contactId,
  ...(isBlocked(draft) ? { stop: draft.stop } : { messageId: draft.id }),
});

/** Stores a report for each property, and mails it to the sellers who may get it. */
export async function issueReports(ctx, properties) {
  const reports = await draftReports(ctx, properties);
  const rows = reports.map(({ drafts, ...report }) => ({ ...report, recipients: drafts.map(recipientOf) }));
  await insertAll(ctx, 'seller_reports', stamped(ctx, rows));
  await storeDrafts(
    ctx,
    reports.flatMap(({ drafts }) => drafts.filter((draft) => !isBlocked(draft))),
  );
  await recordEvents(
    ctx,
    'sellerReport.made',
    reports.map(({ propertyId }) => ({ propertyId })),
  );
  return reports;
}

async function compose(ctx, { sourceRef, body, agency: { language } }) {
  if (!sourceRef) return {};
  const report = await getReport(ctx, sourceRef.split(':')[1]);
  const figures = reportText(report, language);
  // The text is sent as it was written if the agency has changed language since.
  return body.endsWith(figures)
    ? { content: reportMarkup(body.slice(0, -figures.length).trim(), report, language) }
    : {};
}

export const reportSender = { purpose: 'sellerReport', compose };
