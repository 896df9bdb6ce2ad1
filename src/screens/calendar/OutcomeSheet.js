import { appointmentTitle, INTERESTS, outcomeInput, OUTCOMES } from '@linteau/core/agenda/appointments.js';
import { ChoiceField, FormSheet, SegmentedField, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { APPOINTMENT } from '../../queries/appointments.js';

export default function OutcomeSheet({ appointment, onClose }) {
  const { t, options, language } = useWords();
  const save = useSave(APPOINTMENT);
  const { kind, outcome, interest, feedback } = appointment;
  const context = appointment.property?.transaction;
  const hasFeedback = (values) => kind === 'viewing' && values.outcome === 'done';
  const form = useAppForm({
    schema: outcomeInput,
    defaults: { outcome: outcome ?? 'done', interest, feedback },
    prepare: (values) => (hasFeedback(values) ? values : { ...values, interest: null, feedback: null }),
    onSubmit: (values) => save.edit(appointment, values),
  });

  return (
    <FormSheet
      form={form}
      title={t('calendar.outcomeTitle')}
      subtitle={appointmentTitle(appointment, language)}
      onClose={onClose}
    >
      <SegmentedField name="outcome" options={options('appointmentOutcome', OUTCOMES)} />
      {hasFeedback(form.watch()) ? (
        <>
          <ChoiceField name="interest" options={options('appointmentInterest', INTERESTS)} />
          <TextField
            name="feedback"
            multiline
            label={t('calendar.feedback', { context })}
            hint={t('calendar.feedbackHint', { context })}
          />
        </>
      ) : null}
    </FormSheet>
  );
}
