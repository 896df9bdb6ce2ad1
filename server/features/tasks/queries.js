import { dueBounds, taskAnswer } from '@linteau/core/agenda/tasks.js';
import { found } from '@linteau/core/refusal.js';
import { readPage } from '../../platform/paging.js';
import { assignmentsOf, empty, filtersOf, sql, valuesOf, when } from '../../platform/sql.js';
import { columnsWithLinks } from '../portfolio/linkedRecords.js';

export const TASK_COLUMNS = columnsWithLinks(taskAnswer, 't');

const toRow = ({ history, ...values }) => ({ ...values, history: history && JSON.stringify(history) });

export const isDueWithin = ({ start, end }) =>
  sql`${when(start, sql`and t.due_at >= ${start}`)} ${when(end, sql`and t.due_at < ${end}`)}`;

export async function getTask({ db, agency }, id, { lock = false } = {}) {
  return found(
    await db.one(
      sql`select ${TASK_COLUMNS} from tasks t where agency_id = ${agency.id} and id = ${id} ${when(lock, sql`for update`)}`,
    ),
  );
}

export const lockTaskOf = ({ db, agency }, sourceRef) =>
  db.one(sql`select * from tasks where agency_id = ${agency.id} and source_ref = ${sourceRef} for update`);

export function listTasks(ctx) {
  const { state, due, assigneeId, mine, auto, sourceRef, contactId, propertyId } = ctx.query;
  return readPage(ctx, {
    select: TASK_COLUMNS,
    from: sql`tasks t where t.agency_id = ${ctx.agency.id}
      ${filtersOf('t', { state, assigneeId: mine ? ctx.member.id : assigneeId, auto, sourceRef, contactId, propertyId })}
      ${due ? isDueWithin(dueBounds(ctx.today, ctx.agency.timeZone)[due]) : empty}`,
    orderBy: ['t.due_at', 't.id'],
    descending: state === 'done' || state === 'cancelled',
  });
}

/** Gives nothing when the task's source has one already. */
export const insertTask = ({ db, agency }, task) =>
  db.one(sql`
    insert into tasks as t ${valuesOf(toRow({ ...task, agencyId: agency.id }))}
    on conflict (agency_id, source_ref) where source_ref is not null do nothing returning ${TASK_COLUMNS}`);

export const writeTask = ({ db, agency }, id, changes) =>
  db.one(
    sql`update tasks t set ${assignmentsOf(toRow(changes))} where agency_id = ${agency.id} and id = ${id} returning ${TASK_COLUMNS}`,
  );
