import { localDate } from '@linteau/core/dates.js';
import { pageOf } from '@linteau/core/fields.js';
import { found, invalid, Refusal } from '@linteau/core/refusal.js';
import {
  currentPeriod,
  reportAnswer,
  reportInput,
  reportPreviewAnswer,
  reportQuery,
} from '@linteau/core/sellerReports.js';
import { sql } from '../../../platform/sql.js';
import { sendOrRefuse } from '../../messages/byHand.js';
import { wordReason } from '../../messages/queries.js';
import { findRecipients } from '../../messages/recipients.js';
import { getReport, listReports, reportedColumns } from './queries.js';
import { nextReportDay } from './schedule.js';
import { draftReports, issueReports, reportRequest } from './sending.js';

async function findReported(ctx, id) {
  const property = await ctx.db.one(
    sql`select ${reportedColumns(ctx)} from properties p where agency_id = ${ctx.agency.id} and id = ${id}`,
  );
  const listedOn = property?.listedAt && localDate(property.listedAt, ctx.agency.timeZone);
  return property && { ...property, listedOn, ...currentPeriod(ctx.today, listedOn) };
}

async function previewReport(ctx) {
  const property = found(await findReported(ctx, ctx.params.id));
  const [{ id, propertyId, drafts, ...content }] = await draftReports(ctx, [property]);
  return {
    ...content,
    recipients: drafts.map(({ contactId, name, channel, stop }) => ({
      contactId,
      name,
      problem: stop && wordReason(ctx, stop, channel),
    })),
    nextOn: property.status === 'available' ? await nextReportDay(ctx, property.id, property.listedOn) : null,
  };
}

async function reportNow(ctx) {
  const property = await findReported(ctx, ctx.body.propertyId);
  if (!property) throw invalid({ propertyId: 'unknown_record' });
  if (!property.sellerIds) throw new Refusal('mandate_required');
  const [report] = await issueReports(ctx, [property]);
  return getReport(ctx, report.id);
}

async function sendByLetter(ctx) {
  const report = await getReport(ctx, ctx.params.id, { lock: true });
  const contacts = await findRecipients(
    ctx,
    report.recipients.filter(({ problem }) => problem).map(({ contactId }) => contactId),
  );
  if (contacts.length === 0) return report;
  const property = await findReported(ctx, report.propertyId);
  const { queued } = await sendOrRefuse(
    ctx,
    contacts.map((contact) => reportRequest(ctx, { report, property, contact, channel: 'letter' })),
  );
  const letters = Object.fromEntries(queued.map(({ id, contactId }) => [contactId, { contactId, messageId: id }]));
  await ctx.db.run(sql`update seller_reports
    set recipients = (select jsonb_agg(coalesce(${letters}::jsonb -> (seller ->> 'contactId'), seller)) from jsonb_array_elements(recipients) seller)
    where agency_id = ${ctx.agency.id} and id = ${report.id}`);
  return getReport(ctx, report.id);
}

export const reportRoutes = [
  {
    method: 'GET',
    url: '/properties/:id/seller-report',
    summary: 'The report that would be sent now',
    answer: reportPreviewAnswer,
    handler: previewReport,
  },
  {
    method: 'GET',
    url: '/seller-reports',
    summary: 'Past seller reports, newest first',
    query: reportQuery,
    answer: pageOf(reportAnswer),
    handler: listReports,
  },
  {
    method: 'POST',
    url: '/seller-reports',
    summary: 'Makes a report now, and mails it to the sellers who may get it',
    status: 201,
    body: reportInput,
    answer: reportAnswer,
    handler: reportNow,
  },
  {
    method: 'POST',
    url: '/seller-reports/:id/letters',
    summary: 'Writes the report as a letter to the sellers who did not get it',
    status: 201,
    answer: reportAnswer,
    handler: sendByLetter,
  },
];
