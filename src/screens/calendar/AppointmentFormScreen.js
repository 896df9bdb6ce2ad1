import { APPOINTMENT_KINDS, appointmentInput } from '@linteau/core/agenda/appointments.js';
import { nextSlot } from '@linteau/core/agenda/periods.js';
import { later } from '@linteau/core/dates.js';
import { Card, toast } from '../../components/index.js';
import {
  FormScreen,
  MemberField,
  MomentField,
  RecordToEdit,
  SegmentedField,
  TextField,
  useRecordForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { APPOINTMENT } from '../../queries/appointments.js';
import { useMe } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';
import ClashWarning from './ClashWarning.js';

function AppointmentForm({ appointment, defaults }) {
  const { t, options, moment } = useWords();
  const { member, agency } = useMe();
  const { newId } = useDevice();
  const team = useTeam();
  const usualStart = defaults?.start ?? nextSlot(new Date().toISOString(), agency.timeZone);
  const form = useRecordForm({
    kind: APPOINTMENT,
    record: appointment,
    schema: appointmentInput,
    // The id is known from the start, so that the appointment does not clash with itself while it is being saved.
    defaults: {
      id: newId(),
      kind: 'viewing',
      memberId: member.id,
      start: usualStart,
      end: later(usualStart, 1, 'hour'),
      ...defaults,
    },
    afterSave: (saved) => appointment || toast.done(t('calendar.booked', { moment: moment(saved.start) })),
  });
  const [kind, memberId, start, end, propertyId] = form.watch(['kind', 'memberId', 'start', 'end', 'propertyId']);
  const keepLength = (from, to) => form.set('end', later(end, Date.parse(to) - Date.parse(from), 'millisecond'));

  return (
    <FormScreen form={form} title={t(appointment ? 'calendar.edit' : 'calendar.new')}>
      <Card>
        <SegmentedField name="kind" options={options('appointmentKind', APPOINTMENT_KINDS)} />
        {kind === 'other' || (appointment ?? defaults)?.title ? <TextField name="title" /> : null}
        <MomentField name="start" onMove={keepLength} />
        <MomentField name="end" />
        {team.options.some(({ value }) => value !== memberId) ? <MemberField name="memberId" /> : null}
        <ClashWarning draft={{ id: form.watch('id'), memberId, start, end }} />
      </Card>
      <Card>
        <ContactField kind={kind === 'valuation' ? 'seller' : undefined} />
        <PropertyField />
        <TextField name="place" placeholder={propertyId ? t('calendar.atTheProperty') : undefined} />
        <TextField name="note" multiline hint={t('calendar.noteHint')} />
      </Card>
    </FormScreen>
  );
}

export default function AppointmentFormScreen({ route }) {
  const { t } = useWords();
  return (
    <RecordToEdit kind={APPOINTMENT} title={t('calendar.edit')}>
      {(appointment) => <AppointmentForm appointment={appointment} defaults={route.params?.defaults} />}
    </RecordToEdit>
  );
}
