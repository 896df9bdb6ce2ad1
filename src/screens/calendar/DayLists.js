import { Button, Card, EmptyState, RowGroup, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import AppointmentRow from './AppointmentRow.js';
import { CALENDAR_LOOK } from './TodaysAppointments.js';

// A large agency's week holds hundreds, which would all be drawn at once.
const SHOWN_A_DAY = 15;

/** The appointments of some days, under a heading for each day that has any. */
export default function DayLists({ dates, appointmentsOn, memberOf, onBook, onOpenDay }) {
  const words = useWords();
  const { t } = words;
  const days = dates
    .map((date) => ({ date, appointments: appointmentsOn(date) }))
    .filter(({ appointments }) => appointments.length > 0);
  if (days.length === 0) {
    return (
      <Card flush>
        <EmptyState
          compact
          {...CALENDAR_LOOK}
          title={t('calendar.none')}
          hint={t(dates.length > 1 ? 'calendar.freeWeek' : 'calendar.freeDay')}
          action={{ title: t('calendar.new'), onPress: onBook }}
        />
      </Card>
    );
  }
  return days.map(({ date, appointments }) => (
    <Stack key={date} gap="sm">
      <Text as="eyebrow" role="heading" aria-level={3}>
        {words.date(date, 'weekday')}
      </Text>
      <RowGroup>
        {appointments.slice(0, SHOWN_A_DAY).map((appointment) => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            agent={memberOf(appointment.memberId)}
            date={date}
          />
        ))}
        {appointments.length > SHOWN_A_DAY ? (
          <Button
            small
            kind="plain"
            title={`${t('common.seeAll')} (${appointments.length})`}
            onPress={() => onOpenDay(date)}
          />
        ) : null}
      </RowGroup>
    </Stack>
  ));
}
