import { CHANNELS, replyInput } from '@linteau/core/messages.js';
import { QuickAction, toast, useOverlay } from '../../components/index.js';
import { FormSheet, SegmentedField, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';

function LogReplySheet({ contact, onClose }) {
  const { t, options } = useWords();
  const save = useSave(CONTACT);
  const form = useAppForm({
    schema: replyInput,
    defaults: { channel: 'email' },
    async onSubmit(reply) {
      const at = new Date().toISOString();
      await save.act(contact, 'replies', { ...reply, at }, { lastActivityAt: at, inactive: false });
      toast.done(t('replies.logged'));
    },
  });
  return (
    <FormSheet form={form} title={t('replies.log')} subtitle={contact.name} tone="green" onClose={onClose}>
      <SegmentedField name="channel" options={options('channel', CHANNELS)} />
      <TextField name="text" multiline />
    </FormSheet>
  );
}

export function LogReplyAction({ contact }) {
  const { t } = useWords();
  const show = useOverlay();
  return (
    <QuickAction
      icon="arrow-undo-outline"
      tone="orange"
      title={t('replies.log')}
      onPress={() => show((close) => <LogReplySheet contact={contact} onClose={close} />)}
    />
  );
}
