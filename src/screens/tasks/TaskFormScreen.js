import { nextSlot } from '@linteau/core/agenda/periods.js';
import { taskInput } from '@linteau/core/agenda/tasks.js';
import { Card } from '../../components/index.js';
import { FormScreen, MemberField, MomentField, RecordToEdit, TextField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { TASK } from '../../queries/tasks.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';

function TaskForm({ task, defaults }) {
  const { t } = useWords();
  const { member, agency } = useMe();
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
        <MemberField name="assigneeId" />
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
  return (
    <RecordToEdit kind={TASK} title={t('tasks.edit')}>
      {(task) => <TaskForm task={task} defaults={route.params?.defaults} />}
    </RecordToEdit>
  );
}
