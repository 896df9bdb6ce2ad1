import { z } from 'zod';
import { addDays, instantAt, later, localDate } from '../dates.js';
import { editOf, mergeEdit } from '../edits.js';
import { blanks, date, flag, id, instant, line, listQuery, optional, paragraph } from '../fields.js';
import { label } from '../language.js';
import { isManager } from '../permissions.js';
import { invalid, Refusal } from '../refusal.js';
import { linkedRecords, linkFields } from './links.js';
import { inOrder, lengthOf } from './periods.js';
import { TASK_HOUR } from './tasks.js';

export const APPOINTMENT_KINDS = ['viewing', 'valuation', 'signing', 'other'];
export const OUTCOMES = ['done', 'noShow', 'cancelled'];
export const INTERESTS = ['high', 'some', 'none'];
export const MAX_APPOINTMENT_DAYS = 31;
/** How long Today asks for the outcome of a past viewing. */
export const OUTCOME_DAYS = 7;
const MAX_COUNTED_DAYS = 92;

const essentialFields = { kind: z.enum(APPOINTMENT_KINDS), start: instant, end: instant };

/** `feedback` is for the seller to read, and `note` for the agency alone. */
const outcomeFields = {
  outcome: optional(z.enum(OUTCOMES)),
  interest: optional(z.enum(INTERESTS)),
  feedback: optional(paragraph(2000)),
};

const detailFields = {
  title: optional(line(200)),
  place: optional(line(300)),
  note: optional(paragraph(2000)),
  ...linkFields,
  ...outcomeFields,
};

const appointmentFields = { ...essentialFields, memberId: id, ...detailFields };

export const appointmentInput = z
  .object({ id, ...appointmentFields })
  .partial()
  .extend(essentialFields);
export const appointmentEdit = editOf(appointmentFields);
export const outcomeInput = z.object({ ...outcomeFields, outcome: z.enum(OUTCOMES) });

export const appointmentQuery = inOrder(
  listQuery({
    from: date,
    to: date,
    memberId: id,
    mine: flag,
    latestFirst: flag,
    kind: essentialFields.kind,
    outcome: z.enum(OUTCOMES),
    contactId: id,
    propertyId: id,
  }),
);

export const appointmentAnswer = z.object({
  id,
  agencyId: id,
  ...appointmentFields,
  authorId: id.nullable(),
  createdAt: instant,
  ...linkedRecords,
});

export const busyDayQuery = inOrder(z.object({ from: date, to: date })).refine(
  (period) => !(lengthOf(period) > MAX_COUNTED_DAYS),
  {
    path: ['to'],
    error: 'too_many_days',
    params: { max: MAX_COUNTED_DAYS },
  },
);
export const busyDayAnswer = z.object({ date, memberId: id, count: z.int() });

function checkTimes({ start, end }) {
  if (end < start) throw invalid({ end: 'before_start' });
  if (end > later(start, MAX_APPOINTMENT_DAYS, 'day'))
    throw invalid({ end: ['too_many_days', { max: MAX_APPOINTMENT_DAYS }] });
}

export function newAppointment(input, { member, now }) {
  checkTimes(input);
  return {
    ...blanks(detailFields),
    memberId: member.id,
    ...input,
    agencyId: member.agencyId,
    authorId: member.id,
    createdAt: now,
  };
}

export const canEditAppointment = (member, { memberId, authorId }) =>
  isManager(member) || [memberId, authorId].includes(member.id);

export function editAppointment(appointment, edit, { member }) {
  if (!canEditAppointment(member, appointment)) throw new Refusal('not_owner');
  const changes = mergeEdit(appointment, edit);
  checkTimes({ ...appointment, ...changes });
  return changes;
}

export const isCancelled = ({ outcome }) => outcome === 'cancelled';

/** True unless it was cancelled or nobody came. */
export const takesPlace = ({ outcome }) => !outcome || outcome === 'done';

export const awaitsOutcome = ({ kind, outcome, end }, now) => kind === 'viewing' && !outcome && end < now;

/** Whether an appointment lies in a span of time. One that ends as the span starts does not. */
export const fallsIn = ({ start, end }, span) => start < span.end && (end > span.start || start >= span.start);

/** The agent's other appointments at the same time. A clash is a warning, never a refusal. */
export const clashesOf = (appointment, others) =>
  others.filter(
    (other) =>
      other.id !== appointment.id &&
      other.memberId === appointment.memberId &&
      !isCancelled(other) &&
      (fallsIn(other, appointment) || other.start === appointment.start),
  );

/** What an appointment is called: its own title, or its kind and who it is with. */
export const appointmentTitle = ({ title, kind, contact }, language) =>
  title ?? [label('appointmentKind', kind, language), contact?.name].filter(Boolean).join(' · ');

export const placeOf = ({ place, property }) => place ?? property?.address ?? null;

/** A signing is prepared on the morning before it, or as soon as it is booked if that is later. */
export function signingTaskDue({ start, createdAt }, timeZone) {
  const eve = instantAt(addDays(localDate(start, timeZone), -1), TASK_HOUR, timeZone);
  return eve > createdAt ? eve : createdAt;
}
