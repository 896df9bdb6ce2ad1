import { signingTaskDue } from '@linteau/core/agenda/appointments.js';
import { localDate } from '@linteau/core/dates.js';
import { formatDate } from '@linteau/core/format.js';
import { say } from '@linteau/core/language.js';
import { closeTask, ensureTask } from '../tasks/automatic.js';

const TITLE = ['Prepare the signing of {{date}}', 'Préparer la signature du {{date}}'];

const needsPreparing = ({ kind, outcome }) => kind === 'signing' && !outcome;

/** Makes, moves or closes the task of a signing. `before` is empty for a new appointment. */
export async function followSigning(ctx, before, appointment) {
  const { id, start, outcome, memberId, contactId, propertyId } = appointment;
  const { language, timeZone } = ctx.agency;
  const sourceRef = `appointments:${id}:signing`;

  if (needsPreparing(appointment)) {
    const title = say(TITLE, language, { date: formatDate(localDate(start, timeZone), language, 'weekday') });
    const dueAt = signingTaskDue(appointment, timeZone);
    await ensureTask(
      ctx,
      { sourceRef, title, dueAt, assigneeId: memberId, contactId, propertyId },
      { reopen: !needsPreparing(before) },
    );
  } else if (needsPreparing(before)) await closeTask(ctx, sourceRef, outcome === 'done' ? 'done' : 'cancelled');
}
