import { nextSlot } from '@linteau/core/agenda/periods.js';
import { taskInput } from '@linteau/core/agenda/tasks.js';
import { Card, RecordScreen } from '../../components/index.js';
import { FormScreen, MomentField, SelectField, TextField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { TASK, useTask } from '../../queries/tasks.js';
import { useTeam } from '../calendar/useTeam.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';

function TaskForm({ task, defaults }) {
  const { t } = useWords();
  const { member, agency } = useMe();
  const { options } = useTeam();
  const form = useRecordForm({
    kind: TASK,
    record: task,
    schema: taskInput,
    defaults: { assigneeId: member.id, dueAt: nextSlot(new Date().toISOString(), agency.timeZone), ...defaults },
  });

  return (
    <FormScreen form={form} title={t(task ? 'tasks.edit' : 'tasks.new')}>
      <Card>
        <TextField name="title" required placeholder={t('tasks.titlePlaceholder')} />
        <MomentField name="dueAt" />
        <SelectField name="assigneeId" required options={options} />
      </Card>
      <Card>
        <ContactField />
        <PropertyField />
        <TextField name="note" multiline />
      </Card>
    </FormScreen>
  );
}

export default function TaskFormScreen({ route }) {
  const { t } = useWords();
  const { id, defaults } = route.params ?? {};
  const query = useTask(id);
  if (!id) return <TaskForm defaults={defaults} />;
  return (
    <RecordScreen query={query} title={t('tasks.edit')}>
      {(task) => <TaskForm task={task} />}
    </RecordScreen>
  );
}
