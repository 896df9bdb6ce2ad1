import { z } from 'zod';
import { date, id, listOf, listQuery, PAGE_SIZE } from '../fields.js';
import { linkedRecords } from './links.js';
import { inOrder, lengthOf } from './periods.js';

export const MEASURES = ['calls', 'viewings', 'mandates', 'sales', 'messages'];

/** The longest period, in days, that is charted by each unit. */
const CHART_UNITS = { day: 31, week: 190, month: 1100, year: Infinity };

export const chartUnitOf = (period) => Object.keys(CHART_UNITS).find((unit) => lengthOf(period) <= CHART_UNITS[unit]);

export const totalOf = (items, measure) => items.reduce((sum, item) => sum + item[measure], 0);

export const activityQuery = inOrder(z.object({ from: date, to: date }).partial());

const counts = z.object({ memberId: id, ...Object.fromEntries(MEASURES.map((measure) => [measure, z.int()])) });
const slice = z.object({ from: z.iso.date(), to: z.iso.date(), items: z.array(counts) });
const report = slice.extend({ slices: z.array(slice) });

export const activityAnswer = report.extend({
  unit: z.enum(Object.keys(CHART_UNITS)),
  previous: report,
  nextCursor: z.null(),
});

const commaSeparatedIds = z.preprocess((value) => String(value).split(','), listOf(id, PAGE_SIZE.max));

export const countedRecordQuery = inOrder(
  listQuery({
    figure: z.enum([...MEASURES, 'deals', 'enquiries']),
    from: date,
    to: date,
    memberIds: commaSeparatedIds,
  }),
);

/** `resource` and `recordId` name what it opens. An erasure may leave nothing to open. */
export const countedRecordAnswer = z.object({
  id: z.string(),
  at: z.iso.datetime(),
  memberId: id.nullable(),
  resource: z.string(),
  recordId: id.nullable(),
  ...linkedRecords,
});
