import { fallsIn, isCancelled } from '@linteau/core/agenda/appointments.js';
import { periodAround, spanOf } from '@linteau/core/agenda/periods.js';
import { useBusyDays, useWeeks } from '../../queries/appointments.js';
import { useMe } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';
import { isAmong } from './AgentChips.js';

/** What the calendar shows around a date: its week in full and, for a month, the other days' counts. */
export function useAgenda({ date, view, agents }) {
  const { timeZone } = useMe().agency;
  const { memberOf } = useTeam();
  const period = periodAround(date, view === 'month' ? 'month' : 'week');
  const weeks = { from: periodAround(period.from, 'week').from, to: periodAround(period.to, 'week').to };
  const query = useWeeks(date);
  const busyDays = useBusyDays(weeks, { enabled: view === 'month' }).data?.items ?? [];

  function appointmentsOn(day) {
    const span = spanOf(periodAround(day, 'day'), timeZone);
    return query.data.filter(isAmong(agents)).filter((appointment) => fallsIn(appointment, span));
  }
  const keptOn = (day) => appointmentsOn(day).filter((appointment) => !isCancelled(appointment));

  function loadOn(day) {
    const isRead = query.data && day >= query.period.from && day <= query.period.to;
    const counts = new Map();
    for (const { memberId, count = 1 } of isRead
      ? keptOn(day)
      : busyDays.filter((busy) => busy.date === day).filter(isAmong(agents))) {
      counts.set(memberId, (counts.get(memberId) ?? 0) + count);
    }
    return [...counts].sort().map(([id, count]) => ({ id, count, tone: memberOf(id).tone }));
  }
  return { query, memberOf, appointmentsOn, keptOn, grid: { period, weeks, loadOn } };
}
