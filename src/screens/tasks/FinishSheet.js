import { TASK_HOUR, taskEdit } from '@linteau/core/agenda/tasks.js';
import { addDays, instantAt } from '@linteau/core/dates.js';
import { toast, useOverlay } from '../../components/index.js';
import { FormSheet, MomentField, SwitchField, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { TASK } from '../../queries/tasks.js';

const USUAL_GAP_DAYS = 7;

function FinishSheet({ task, onClose }) {
  const { t, field } = useWords();
  const { newId } = useDevice();
  const save = useSave(TASK);
  const dueAt = instantAt(addDays(useTodayDate(), USUAL_GAP_DAYS), TASK_HOUR, useMe().agency.timeZone);
  const form = useAppForm({
    schema: taskEdit,
    defaults: { next: { title: task.auto ? '' : task.title, dueAt } },
    prepare: ({ comment, booksNext, next }) => ({
      state: 'done',
      comment,
      next: booksNext ? { ...next, id: newId() } : undefined,
    }),
    onSubmit: (values) =>
      save.edit(task, values).then(() => toast.done(t(values.next ? 'tasks.nextBooked' : 'tasks.events.done'))),
  });

  return (
    <FormSheet
      form={form}
      title={t('tasks.finishTitle')}
      subtitle={task.title}
      submitTitle={t('tasks.finish')}
      tone="green"
      onClose={onClose}
    >
      <TextField name="comment" multiline placeholder={t('tasks.commentPlaceholder')} />
      <SwitchField name="booksNext" label={t('tasks.bookNext')} />
      {form.watch('booksNext') ? (
        <>
          <TextField name="next.title" label={field('next')} required />
          <MomentField name="next.dueAt" label={field('dueAt')} />
        </>
      ) : null}
    </FormSheet>
  );
}

export function useFinish(task) {
  const show = useOverlay();
  return () => show((close) => <FinishSheet task={task} onClose={close} />);
}
