import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { appointmentTitle, awaitsOutcome, isCancelled, placeOf } from '@linteau/core/agenda/appointments.js';
import { ListRow, Pill, Row, Stack, SyncPill, Text } from '../../components/index.js';
import { radius, tone as tones } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { CallButton } from '../contacts/CallActions.js';

const OUTCOME_TONES = { done: 'green', noShow: 'orange', cancelled: 'red' };

const styles = StyleSheet.create({
  lead: { alignSelf: 'stretch' },
  times: { minWidth: 40 },
  dates: { minWidth: 56 },
  edge: { alignSelf: 'stretch', width: 4, borderRadius: radius.round },
});

/** `agent` is a member of `useTeam`, where the screen shows more than one. */
export function AppointmentPills({ appointment, agent }) {
  const { t, label } = useWords();
  const { outcome, sync } = appointment;
  const isUnreported = awaitsOutcome(appointment, new Date().toISOString());
  if (!agent?.displayName && !outcome && !sync && !isUnreported) return null;
  return (
    <Row wrap gap="xs">
      {agent?.displayName ? <Pill tone={agent.tone} text={agent.displayName} /> : null}
      {outcome ? <Pill tone={OUTCOME_TONES[outcome]} text={label('appointmentOutcome', outcome)} /> : null}
      {isUnreported ? <Pill tone="orange" text={t('calendar.awaitsOutcome')} /> : null}
      <SyncPill record={appointment} />
    </Row>
  );
}

/** `date` is the day that the row stands under. A start or an end on another day shows that day instead of its time. */
export default function AppointmentRow({ appointment, agent, date, place = placeOf(appointment) }) {
  const words = useWords();
  const navigation = useNavigation();
  const { id, start, end, contact } = appointment;
  const timeOf = (instant) =>
    date && words.day(instant) === words.date(date) ? words.time(instant) : words.day(instant, 'short');
  const tone = isCancelled(appointment) ? 'grey' : (agent?.tone ?? 'blue');

  return (
    <ListRow
      leading={
        <Row style={styles.lead}>
          <Stack gap="none" style={date ? styles.times : styles.dates}>
            <Text as="control">{timeOf(start)}</Text>
            <Text as="caption">{date ? timeOf(end) : words.time(start)}</Text>
          </Stack>
          <View style={[styles.edge, { backgroundColor: tones[tone].ink }]} />
        </Row>
      }
      title={appointmentTitle(appointment, words.language)}
      detail={place}
      action={contact?.phone ? <CallButton contact={contact} /> : null}
      onPress={() => navigation.push('Appointment', { id })}
    >
      <AppointmentPills appointment={appointment} agent={agent} />
    </ListRow>
  );
}
