import { CHANNELS } from '@linteau/core/messages.js';
import { Button, Chip, ChipStrip, RecordList, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMessages } from '../../queries/messages.js';
import { useToday } from '../../queries/today.js';
import MessageCard from './MessageCard.js';
import ToPostCard from './ToPostCard.js';

export default function MessagesScreen({ navigation, route }) {
  const { t, label, options } = useWords();
  const { status, channel } = route.params ?? {};
  const today = useToday().data;
  const write = () => navigation.navigate('Compose');

  return (
    <Screen
      title={t('messages.title')}
      actions={
        <Button small icon="create-outline" title={t('messages.write')} label={t('compose.title')} onPress={write} />
      }
      tabs={{
        options: [{ label: t('common.all') }, ...options('messageStatus', ['queued', 'failed'])],
        value: status,
        onChange: (chosen) => navigation.setParams({ status: chosen }),
      }}
      tools={
        <ChipStrip>
          {CHANNELS.map((one) => (
            <Chip
              key={one}
              role="checkbox"
              label={label('channel', one)}
              on={one === channel}
              onPress={() => navigation.setParams({ channel: one === channel ? undefined : one })}
            />
          ))}
        </ChipStrip>
      }
    >
      <RecordList
        query={useMessages({ status, channel })}
        header={today?.letterCount > 0 ? <ToPostCard today={today} /> : null}
        filtered={Boolean(status ?? channel)}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('messages.empty'),
          hint: t('messages.emptyHint'),
          action: { title: t('messages.writeFirst'), onPress: write },
        }}
        renderRow={(message) => <MessageCard message={message} />}
      />
    </Screen>
  );
}
