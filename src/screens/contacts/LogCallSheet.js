import { callInput } from '@linteau/core/contacts.js';
import { toast } from '../../components/index.js';
import { FormSheet, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';

export default function LogCallSheet({ contact, onClose }) {
  const { t } = useWords();
  const save = useSave(CONTACT);
  const form = useAppForm({
    schema: callInput,
    async onSubmit({ note }) {
      const at = new Date().toISOString();
      await save.act(contact, 'calls', { note, at }, { lastActivityAt: at, inactive: false });
      toast.done(t('calls.logged'));
    },
  });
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
    </FormSheet>
  );
}
