import {
  appointmentTitle,
  editAppointment,
  fallsIn,
  isCancelled,
  newAppointment,
} from '@linteau/core/agenda/appointments.js';
import { periodAround, spanOf } from '@linteau/core/agenda/periods.js';
import { cachedRecord } from '../offline/cache.js';
import { overlayList } from '../offline/overlay.js';
import { useInOrderOf, useLinked } from './links.js';
import { onceEach, useList, useRead, useRecord, useWholeList } from './reads.js';
import { useMe, useTodayDate, useWorkspace } from './session.js';
import { useUnsent } from './sync.js';

const resource = 'appointments';

export const APPOINTMENT = { resource, labelOf: appointmentTitle, create: newAppointment, check: editAppointment };

/** The appointments of a period as queued changes leave them, with any that an edit has moved in from another. */
function useWithin(period, listed) {
  const { queryClient } = useWorkspace();
  const span = spanOf(period, useMe().agency.timeZone);
  const inOrder = useInOrderOf('start');
  const unsent = useUnsent().filter((entry) => entry.resource === resource);
  if (!listed) return undefined;

  const edited = unsent.map(({ recordId }) => cachedRecord(queryClient, resource, recordId)).filter(Boolean);
  const items = onceEach([...edited, ...listed]);
  return inOrder(
    overlayList({ resource, params: {}, items }, unsent).filter((appointment) => fallsIn(appointment, span)),
  );
}

/** The agency's appointments in the whole weeks that hold two dates. A week is read to its end, and so is there with no signal. */
export function useWeeks(first, last = first) {
  const period = { from: periodAround(first, 'week').from, to: periodAround(last, 'week').to };
  const query = useWholeList(resource, period);
  return { ...query, period, data: useWithin(period, query.data) };
}

/** `link` is `{contactId}` or `{propertyId}`. */
export function useAppointmentsOf(link) {
  const query = useList(resource, { ...link, latestFirst: true });
  return { ...query, data: useInOrderOf('start')(query.data)?.reverse() };
}

export const useBusyDays = (period, options) => useRead('appointment-days', period, options);

export const useAppointment = (id) => useLinked(useRecord(resource, id));

/** Less those whose outcome this phone has recorded since Today was read. */
export function useUnreportedViewings({ unreportedViewings }) {
  const { queryClient } = useWorkspace();
  const items = unreportedViewings.map((viewing) => cachedRecord(queryClient, resource, viewing.id) ?? viewing);
  const edits = useUnsent().filter(({ action }) => action === 'edit');
  return overlayList({ resource, params: {}, items }, edits).filter(({ outcome }) => !outcome);
}

export function useTodaysAppointments({ appointments }) {
  const { member } = useMe();
  return useWithin(periodAround(useTodayDate(), 'day'), appointments).filter(
    (appointment) => appointment.memberId === member.id && !isCancelled(appointment),
  );
}
