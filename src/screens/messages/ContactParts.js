import { useNavigation } from '@react-navigation/native';
import { blockOf, CHANNELS, replyInput } from '@linteau/core/messages.js';
import { InlineList, QuickAction, toast, useOverlay } from '../../components/index.js';
import { FormSheet, SegmentedField, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { CONTACT } from '../../queries/contacts.js';
import { useMessages } from '../../queries/messages.js';
import MessageCard from './MessageCard.js';

function useWriteTo(contact) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Compose', {
      contactIds: [contact.id],
      channel: CHANNELS.find((channel) => !blockOf(contact, channel)),
    });
}

export function WriteAction({ contact }) {
  const { t } = useWords();
  return <QuickAction icon="chatbubbles-outline" tone="blue" title={t('messages.one')} onPress={useWriteTo(contact)} />;
}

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

export function ContactMessages({ contact }) {
  const { t } = useWords();
  return (
    <InlineList
      query={useMessages({ contactId: contact.id })}
      empty={{
        icon: 'chatbubbles-outline',
        title: t('messages.empty'),
        action: { title: t('messages.writeFirst'), onPress: useWriteTo(contact) },
      }}
      renderRow={(message) => <MessageCard nameless message={message} />}
    />
  );
}
