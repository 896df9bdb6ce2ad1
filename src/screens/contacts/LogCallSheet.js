import { TASK_HOUR } from '@linteau/core/agenda/tasks.js';
import { callInput } from '@linteau/core/contacts.js';
import { addDays, instantAt } from '@linteau/core/dates.js';
import { toast, useAction } from '../../components/index.js';
import { ChoiceField, FormSheet, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { TASK } from '../../queries/tasks.js';

const CALL_BACK_DAYS = [1, 3, 7, 30];

export default function LogCallSheet({ contact, onClose }) {
  const { t } = useWords();
  const { timeZone } = useMe().agency;
  const today = useTodayDate();
  const [saveContact, saveTask] = [useSave(CONTACT), useSave(TASK)];
  // A failure here is only a toast, since a second try would log the call twice.
  const [remind] = useAction((days) =>
    saveTask.create({
      title: t('calls.callBack'),
      contactId: contact.id,
      dueAt: instantAt(addDays(today, days), TASK_HOUR, timeZone),
    }),
  );
  const form = useAppForm({
    schema: callInput.loose(),
    async onSubmit({ note, callBackIn }) {
      const at = new Date().toISOString();
      await saveContact.act(contact, 'calls', { note, at }, { lastActivityAt: at, inactive: false });
      toast.done(t('calls.logged'));
      if (callBackIn) await remind(callBackIn);
    },
  });
  const delays = CALL_BACK_DAYS.map((count) => ({
    value: count,
    label: t(count === 1 ? 'tasks.tomorrow' : 'tasks.delay', { count }),
  }));

  return (
    <FormSheet
      form={form}
      title={t('calls.log')}
      subtitle={contact.name}
      submitTitle={t('calls.save')}
      tone="green"
      onClose={onClose}
    >
      <TextField name="note" multiline placeholder={t('calls.notePlaceholder')} />
      <ChoiceField name="callBackIn" label={t('calls.callBack')} options={delays} />
    </FormSheet>
  );
}
