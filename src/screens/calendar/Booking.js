import { useNavigation } from '@react-navigation/native';
import { Card, InlineList, QuickAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAppointmentsOf } from '../../queries/appointments.js';
import { useTeam } from '../../queries/team.js';
import AppointmentRow from './AppointmentRow.js';
import { CALENDAR_LOOK } from './TodaysAppointments.js';

export const bookingOf = (defaults) => ['AppointmentForm', { defaults }];

const linkOf = ({ contact, property }) => (contact ? { contactId: contact.id } : { propertyId: property.id });

function useBook({ contact, property }) {
  const navigation = useNavigation();
  const kind = contact?.kind === 'seller' || property?.status === 'draft' ? 'valuation' : 'viewing';
  const contactId = kind === 'valuation' ? property?.contactId : null;
  return () => navigation.push(...bookingOf({ kind, contactId, ...linkOf({ contact, property }) }));
}

/** Takes a `contact` or a `property`. */
export function BookAction(subject) {
  const { t } = useWords();
  return <QuickAction {...CALENDAR_LOOK} title={t('calendar.book')} onPress={useBook(subject)} />;
}

/** The appointments of a `contact` or a `property`. */
export function AppointmentsPane(subject) {
  const { t } = useWords();
  const { memberOf } = useTeam();
  const book = useBook(subject);
  return (
    <InlineList
      query={useAppointmentsOf(linkOf(subject))}
      empty={{ ...CALENDAR_LOOK, title: t('calendar.none'), action: { title: t('calendar.new'), onPress: book } }}
      renderRow={(appointment) => (
        <Card flush>
          <AppointmentRow
            appointment={appointment}
            agent={memberOf(appointment.memberId)}
            place={subject.property ? appointment.place : undefined}
          />
        </Card>
      )}
    />
  );
}
