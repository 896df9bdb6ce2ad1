import { taskEdit } from '@linteau/core/agenda/tasks.js';
import { addDays, instantAt, localDate, localTime } from '@linteau/core/dates.js';
import { ChipChoices, Row } from '../../components/index.js';
import { FormSheet, MomentField, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { TASK } from '../../queries/tasks.js';

const USUAL_DELAYS = [1, 3, 7];

export default function PostponeSheet({ task, onClose }) {
  const { t } = useWords();
  const { timeZone } = useMe().agency;
  const save = useSave(TASK);
  const from = [useTodayDate(), localDate(task.dueAt, timeZone)].sort().at(-1);
  const options = USUAL_DELAYS.map((count) => ({
    value: instantAt(addDays(from, count), localTime(task.dueAt, timeZone), timeZone),
    label: t('tasks.delay', { count }),
  }));
  const form = useAppForm({
    schema: taskEdit,
    defaults: { dueAt: options[0].value },
    onSubmit: (values) => save.edit(task, values),
  });

  return (
    <FormSheet
      form={form}
      title={t('tasks.postponeTitle')}
      subtitle={task.title}
      submitTitle={t('tasks.postpone')}
      onClose={onClose}
    >
      <Row wrap role="radiogroup" aria-label={t('tasks.postponeTitle')}>
        <ChipChoices options={options} value={form.watch('dueAt')} onChange={(dueAt) => form.set('dueAt', dueAt)} />
      </Row>
      <MomentField name="dueAt" />
      <TextField name="comment" />
    </FormSheet>
  );
}
