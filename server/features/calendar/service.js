import { editAppointment, newAppointment, takesPlace } from '@linteau/core/agenda/appointments.js';
import { recordEvent } from '../../platform/events.js';
import { requireActiveMember } from '../accounts/members.js';
import { noteActivity } from '../contacts/service.js';
import { getAppointment, insertAppointment, lockUpcoming, writeAppointment } from './queries.js';
import { followSigning } from './signingTask.js';

function eventOf(before, { outcome, start, contactId, propertyId }) {
  if (!before.id) return 'appointment.booked';
  if (outcome !== before.outcome) return outcome ? 'appointment.closed' : 'appointment.booked';
  if (contactId !== before.contactId || propertyId !== before.propertyId) return 'appointment.booked';
  return start === before.start ? 'appointment.changed' : 'appointment.moved';
}

/** What a new or changed appointment sets off. `before` is empty for a new one. */
async function followUp(ctx, before, appointment) {
  const { id, kind, start, outcome, interest, contactId, propertyId } = appointment;
  const isNews = ['contactId', 'start', 'outcome'].some((field) => appointment[field] !== before[field]);
  if (contactId && isNews && takesPlace(appointment)) await noteActivity(ctx, contactId, start);
  await followSigning(ctx, before, appointment);
  await recordEvent(ctx, eventOf(before, appointment), {
    subjectId: id,
    contactId,
    propertyId,
    data: { kind, start, outcome, ...(interest && interest !== before.interest && { interest }) },
  });
  return appointment;
}

export async function bookAppointment(ctx, input) {
  const draft = newAppointment(input, ctx);
  await requireActiveMember(ctx, 'memberId', draft.memberId);
  return followUp(ctx, {}, await insertAppointment(ctx, draft));
}

const change = async (ctx, before, changes) => followUp(ctx, before, await writeAppointment(ctx, before.id, changes));

export async function updateAppointment(ctx, id, edit) {
  const before = await getAppointment(ctx, id, { lock: true });
  const changes = editAppointment(before, edit, ctx);
  await requireActiveMember(ctx, 'memberId', changes.memberId);
  return Object.keys(changes).length > 0 ? change(ctx, before, changes) : before;
}

/** Past appointments stay with whoever held them. */
export async function handOverAppointments(ctx, { fromId, toId }) {
  for (const appointment of await lockUpcoming(ctx, fromId)) await change(ctx, appointment, { memberId: toId });
}
