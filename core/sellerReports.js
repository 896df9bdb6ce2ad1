import { z } from 'zod';
import { INTERESTS } from './agenda/appointments.js';
import { addDays } from './dates.js';
import { date, id, instant, listQuery } from './fields.js';

export const REPORT_DAYS = 14;
export const REPORT_FIGURES = ['views', 'enquiries', 'viewings', 'buyersAlerted'];

/** What a report by hand covers: the last 14 days, or those since the property first became available. */
export function currentPeriod(today, listedOn) {
  const start = addDays(today, 1 - REPORT_DAYS);
  return { periodStart: listedOn > start && listedOn <= today ? listedOn : start, periodEnd: today };
}

export const reportInput = z.object({ propertyId: id });
export const reportQuery = listQuery({ propertyId: id });

/** A null figure is one that nothing reports. */
const contentFields = {
  periodStart: date,
  periodEnd: date,
  views: z.int().nullable(),
  enquiries: z.int().nullable(),
  viewings: z.int(),
  buyersAlerted: z.int(),
  feedback: z.array(z.object({ date, interest: z.enum(INTERESTS).nullable(), text: z.string().nullable() })),
  shownOn: z.array(z.string()),
};

/** `problem` says why the seller did not, or would not, get the report. */
const seller = z.object({ contactId: id, name: z.string(), problem: z.string().nullable() });

export const reportPreviewAnswer = z.object({ ...contentFields, recipients: z.array(seller), nextOn: date.nullable() });

export const reportAnswer = z.object({
  id,
  propertyId: id,
  auto: z.boolean(),
  ...contentFields,
  recipients: z.array(seller.extend({ messageId: id.nullable(), channel: z.string(), status: z.string().nullable() })),
  sentMessageId: id.nullable(),
  createdAt: instant,
});
