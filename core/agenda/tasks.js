import { z } from 'zod';
import { addDays, instantAt, startOfDay } from '../dates.js';
import { editOf, mergeEdit } from '../edits.js';
import { flag, id, instant, line, listQuery, optional, paragraph } from '../fields.js';
import { EXPIRY_NOTICE_DAYS } from '../mandates.js';
import { isManager } from '../permissions.js';
import { Refusal } from '../refusal.js';
import { linkedRecords, linkFields } from './links.js';

export const TASK_STATES = ['open', 'done', 'cancelled'];
export const TODAY_GROUPS = ['overdue', 'today', 'week'];
export const DUE_FILTERS = ['byToday', ...TODAY_GROUPS, 'later'];
export const TASK_HOUR = '09:00';
export const MAX_TASK_TITLE = 200;
const DAYS_AHEAD = 7;
const STATE_EVENTS = { open: 'reopened', done: 'done', cancelled: 'cancelled' };
const TASK_EVENTS = ['created', 'assigned', 'postponed', 'broughtForward', 'edited', ...Object.values(STATE_EVENTS)];

const essentialFields = { title: line(MAX_TASK_TITLE), dueAt: instant };
const taskFields = { ...essentialFields, assigneeId: id, note: optional(paragraph(2000)), ...linkFields };
const state = z.enum(TASK_STATES);

export const taskInput = z
  .object({ id, ...taskFields })
  .partial()
  .extend(essentialFields);

/** `comment` goes into the history, and `next` books the task that follows in the same request. */
export const taskEdit = editOf({
  ...taskFields,
  state,
  comment: optional(paragraph(2000)),
  next: z.object({ id: id.optional(), ...essentialFields }),
});

export const taskQuery = listQuery({
  state,
  due: z.enum(DUE_FILTERS),
  assigneeId: id,
  mine: flag,
  auto: flag,
  sourceRef: line(200),
  contactId: id,
  propertyId: id,
});

const historyEntry = z.object({
  at: instant,
  event: z.enum(TASK_EVENTS),
  authorName: z.string().nullable(),
  from: z.string().optional(),
  to: z.string().optional(),
  fields: z.array(z.string()).optional(),
  comment: z.string().optional(),
});

export const taskAnswer = z.object({
  id,
  agencyId: id,
  ...taskFields,
  state,
  auto: z.boolean(),
  sourceRef: z.string().nullable(),
  authorId: id.nullable(),
  history: z.array(historyEntry),
  createdAt: instant,
  ...linkedRecords,
});

const signature = ({ member, now }) => ({ at: now, authorName: member?.displayName ?? null });

export const newTask = (input, ctx) => ({
  assigneeId: ctx.member?.id,
  note: null,
  contactId: null,
  propertyId: null,
  sourceRef: null,
  ...input,
  state: 'open',
  auto: Boolean(input.sourceRef),
  authorId: ctx.member?.id ?? null,
  history: [{ ...signature(ctx), event: 'created' }],
  createdAt: ctx.now,
});

/** The task that follows another is for the same agent, and about the same records. */
export const followingTask = ({ assigneeId, contactId, propertyId }, next) => ({
  assigneeId,
  contactId,
  propertyId,
  ...next,
});

/** `changes`, with a line of history for each. */
export function withHistory(task, changes, ctx, comment) {
  const { assigneeId, dueAt, state: newState, ...details } = changes;
  const entries = [
    Object.keys(details).length > 0 && { event: 'edited', fields: Object.keys(details) },
    assigneeId && { event: 'assigned', from: task.assigneeId, to: assigneeId },
    dueAt && { event: dueAt > task.dueAt ? 'postponed' : 'broughtForward', from: task.dueAt, to: dueAt },
    newState && { event: STATE_EVENTS[newState] },
  ].filter(Boolean);
  if (comment) entries.push({ ...(entries.pop() ?? { event: 'edited' }), comment });
  if (entries.length === 0) return changes;
  return { ...changes, history: [...task.history, ...entries.map((entry) => ({ ...signature(ctx), ...entry }))] };
}

export const canEditTask = (member, task) => isManager(member) || [task.assigneeId, task.authorId].includes(member.id);

export function editTask(task, { comment, next: _next, ...edit }, ctx) {
  if (!canEditTask(ctx.member, task)) throw new Refusal('not_owner');
  return withHistory(task, mergeEdit(task, edit), ctx, comment);
}

/** The instants at which each of DUE_FILTERS starts and ends. A task is overdue once its day has passed. */
export function dueBounds(today, timeZone) {
  const [dayStart, dayEnd, weekEnd] = [0, 1, DAYS_AHEAD + 1].map((days) => startOfDay(addDays(today, days), timeZone));
  return {
    byToday: { end: dayEnd },
    overdue: { end: dayStart },
    today: { start: dayStart, end: dayEnd },
    week: { start: dayEnd, end: weekEnd },
    later: { start: weekEnd },
  };
}

export const isDueIn = ({ dueAt }, { start, end }) => (!start || dueAt >= start) && (!end || dueAt < end);

/** When to deal with a mandate's end: 30 days before, or at once if less is left. */
export function expiryTaskDue({ endDate }, { now, agency }) {
  const notice = instantAt(addDays(endDate, -EXPIRY_NOTICE_DAYS), TASK_HOUR, agency.timeZone);
  return notice > now ? notice : now;
}
