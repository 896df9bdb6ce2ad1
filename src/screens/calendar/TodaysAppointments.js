import { useNavigation } from '@react-navigation/native';
import { Card, EmptyState, RowGroup, Section, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodaysAppointments, useUnreportedViewings } from '../../queries/appointments.js';
import { useTodayDate } from '../../queries/session.js';
import AppointmentRow from './AppointmentRow.js';

export const CALENDAR_LOOK = { icon: 'calendar-outline', tone: 'blue' };
const UNREPORTED_SHOWN = 3;

export const useAppointmentCount = (today) => useTodaysAppointments(today).length;

function UnreportedViewings({ today }) {
  const { t } = useWords();
  const viewings = useUnreportedViewings(today);
  if (viewings.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text as="eyebrow">{t('calendar.unreported', { count: viewings.length })}</Text>
      <RowGroup>
        {viewings.slice(0, UNREPORTED_SHOWN).map((viewing) => (
          <AppointmentRow key={viewing.id} appointment={viewing} />
        ))}
      </RowGroup>
    </Stack>
  );
}

export function TodaysAppointments({ today }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const date = useTodayDate();
  const appointments = useTodaysAppointments(today);
  const action = { title: t('calendar.new'), onPress: () => navigation.navigate('AppointmentForm') };
  return (
    <Section title={t('calendar.appointments')}>
      {appointments.length === 0 ? (
        <Card flush>
          <EmptyState
            compact
            {...CALENDAR_LOOK}
            title={t('calendar.noneToday')}
            hint={t('calendar.noneHint')}
            action={action}
          />
        </Card>
      ) : (
        <RowGroup>
          {appointments.map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} date={date} />
          ))}
        </RowGroup>
      )}
      <UnreportedViewings today={today} />
    </Section>
  );
}
