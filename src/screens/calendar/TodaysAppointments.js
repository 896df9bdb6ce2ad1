import { Card, EmptyState, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodaysAppointments } from '../../queries/appointments.js';
import { useTodayDate } from '../../queries/session.js';
import AppointmentRow from './AppointmentRow.js';

export const CALENDAR_LOOK = { icon: 'calendar-outline', tone: 'blue' };

export const useAppointmentCount = (today) => useTodaysAppointments(today).length;

export function TodaysAppointments({ today }) {
  const { t } = useWords();
  const date = useTodayDate();
  const appointments = useTodaysAppointments(today);
  return (
    <Section title={t('calendar.appointments')}>
      {appointments.length === 0 ? (
        <Card flush>
          <EmptyState compact {...CALENDAR_LOOK} title={t('calendar.noneToday')} hint={t('calendar.noneHint')} />
        </Card>
      ) : (
        <RowGroup>
          {appointments.map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} date={date} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
