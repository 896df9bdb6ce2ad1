import { canEditAppointment, isCancelled } from '@linteau/core/agenda/appointments.js';
import {
  Body,
  Card,
  Divider,
  EditButton,
  Facts,
  IconTile,
  Pill,
  RecordScreen,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAppointment } from '../../queries/appointments.js';
import { useMe, useWorkspace } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';
import LinkRows from '../tasks/LinkRows.js';
import { OutcomeButtons, SlipButton } from './AppointmentActions.js';
import { AppointmentPills } from './AppointmentRow.js';
import NextRows from './NextRows.js';

const ICONS = {
  viewing: 'key-outline',
  valuation: 'calculator-outline',
  signing: 'document-text-outline',
  other: 'calendar-outline',
};
const INTEREST_TONES = { high: 'green', some: 'orange', none: 'grey' };

function Summary({ appointment, agent }) {
  const { field, day, time, moment } = useWords();
  const { kind, start, end, title, place, note } = appointment;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ICONS[kind]} tone={agent.tone} size={52} />
        <Stack gap="hair" grow>
          <Text as="eyebrow">{day(start, 'weekday')}</Text>
          <Text as="title">{`${time(start)} – ${day(start) === day(end) ? time(end) : moment(end)}`}</Text>
        </Stack>
      </Row>
      {title ? <Text as="name">{title}</Text> : null}
      <AppointmentPills appointment={appointment} agent={agent} />
      {place || note ? <Divider /> : null}
      {place ? <Facts facts={[[field('place'), place]]} /> : null}
      {note ? <Text selectable>{note}</Text> : null}
    </Card>
  );
}

function Feedback({ appointment: { interest, feedback, property } }) {
  const { t, label } = useWords();
  if (!interest && !feedback) return null;
  return (
    <Section title={t('calendar.feedback', { context: property?.transaction })}>
      <Card>
        {interest ? (
          <Row>
            <Pill tone={INTEREST_TONES[interest]} text={label('appointmentInterest', interest)} />
          </Row>
        ) : null}
        {feedback ? <Text selectable>{feedback}</Text> : null}
      </Card>
    </Section>
  );
}

function AppointmentPage({ appointment, navigation }) {
  const { t, label, day } = useWords();
  const { refresh } = useWorkspace();
  const agent = useTeam().memberOf(appointment.memberId);
  const editable = canEditAppointment(useMe().member, appointment);
  const { id, kind, start } = appointment;

  return (
    <Screen
      title={kind === 'other' ? t('calendar.one') : label('appointmentKind', kind)}
      subtitle={day(start, 'long')}
      actions={editable ? <EditButton onPress={() => navigation.navigate('AppointmentForm', { id })} /> : null}
      footer={editable ? <OutcomeButtons appointment={appointment} /> : null}
    >
      <Body onRefresh={refresh}>
        <Stack>
          <Summary appointment={appointment} agent={agent} />
          <LinkRows record={appointment} />
        </Stack>
        <Feedback appointment={appointment} />
        <NextRows appointment={appointment} />
        {kind === 'viewing' && !isCancelled(appointment) ? (
          <SlipButton appointment={appointment} agent={agent} />
        ) : null}
      </Body>
    </Screen>
  );
}

export default function AppointmentScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useAppointment(route.params.id)} title={t('calendar.one')}>
      {(appointment) => <AppointmentPage appointment={appointment} navigation={navigation} />}
    </RecordScreen>
  );
}
