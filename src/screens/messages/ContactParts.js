import { useNavigation } from '@react-navigation/native';
import { blockOf, CHANNELS } from '@linteau/core/messages.js';
import { InlineList, QuickAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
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
