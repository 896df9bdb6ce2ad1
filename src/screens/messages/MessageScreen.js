import { formatPhone } from '@linteau/core/format.js';
import { canCancel, canRetry, isOnPaper, MAX_ATTEMPTS } from '@linteau/core/messages.js';
import {
  Avatar,
  Body,
  Button,
  Card,
  Facts,
  ListRow,
  Notice,
  RecordScreen,
  RowGroup,
  Screen,
  Stack,
  useAction,
  useConfirm,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useMessage } from '../../queries/messages.js';
import { useWorkspace } from '../../queries/session.js';
import { useDownload } from '../../queries/useDownload.js';
import { useSend } from '../../queries/useSend.js';
import { asSentence, STATUS_TONES } from './looks.js';
import { StatusPill } from './MessageCard.js';
import MessageText from './MessageText.js';

function Actions({ message }) {
  const { t, label } = useWords();
  const send = useSend();
  const confirm = useConfirm();
  const { id, name, channel, holdReason, body } = message;
  const [download, downloading] = useDownload();
  const [retry, retrying] = useAction(() => send('POST', `/messages/${id}/retry`));
  const [markPosted, marking] = useAction(() => send('POST', '/letters/posted', { messageIds: [id] }));
  const [cancel, cancelling] = useAction(async () => {
    const question = {
      title: t('messages.cancel'),
      text: t('messages.cancelHint', { name }),
      confirm: t('messages.cancel'),
      dismiss: t('common.back'),
    };
    if (await confirm(question)) await send('POST', `/messages/${id}/cancel`);
  });
  const sharePdf = () =>
    download({ url: `/messages/${id}/pdf`, name: `${label('channel', channel)} ${name}.pdf`, type: 'application/pdf' });

  return (
    <Stack gap="sm">
      {canRetry(message) ? <Button icon="refresh" title={t('common.retry')} busy={retrying} onPress={retry} /> : null}
      {isOnPaper(message) && body ? (
        <Button
          kind="outline"
          icon="share-outline"
          title={t('letters.sharePdf')}
          busy={downloading}
          onPress={sharePdf}
        />
      ) : null}
      {holdReason === 'toPost' ? (
        <Button
          tone="green"
          icon="checkmark"
          title={t('letters.markPosted', { count: 1 })}
          busy={marking}
          onPress={markPosted}
        />
      ) : null}
      {canCancel(message) ? (
        <Button kind="plain" tone="red" title={t('messages.cancel')} busy={cancelling} onPress={cancel} />
      ) : null}
    </Stack>
  );
}

function MessagePage({ message }) {
  const { t, label, moment } = useWords();
  const { refresh } = useWorkspace();
  const openRecord = useOpenRecord();
  const { contactId, propertyId, name, address, channel, status, attempts, sentAt, dueAt } = message;
  const reason = message.holdText ?? message.error;

  return (
    <Screen
      title={label('channel', channel)}
      subtitle={label('messagePurpose', message.purpose)}
      actions={<StatusPill message={message} />}
    >
      <Body onRefresh={refresh}>
        <Stack>
          {reason ? <Notice tone={STATUS_TONES[status]} text={asSentence(reason)} /> : null}
          <RowGroup>
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              detail={address && ['sms', 'fax'].includes(channel) ? formatPhone(address) : address}
              onPress={contactId ? () => openRecord('contacts', contactId) : undefined}
            />
            {propertyId ? (
              <ListRow
                icon="home-outline"
                tone="blue"
                title={t('messages.openProperty')}
                onPress={() => openRecord('properties', propertyId)}
              />
            ) : null}
          </RowGroup>
          <Card>
            <Facts
              facts={[
                [t('messages.written'), moment(message.createdAt)],
                [t('messages.left'), sentAt && moment(sentAt)],
                [t('messages.attempts'), attempts > 0 && `${Math.min(attempts, MAX_ATTEMPTS)} / ${MAX_ATTEMPTS}`],
                [t('messages.nextTry'), dueAt && moment(dueAt)],
              ]}
            />
            {canRetry(message) || canCancel(message) || isOnPaper(message) ? <Actions message={message} /> : null}
          </Card>
          {message.body ? <MessageText text={message} /> : null}
        </Stack>
      </Body>
    </Screen>
  );
}

export default function MessageScreen({ route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useMessage(route.params.id)} title={t('messages.one')}>
      {(message) => <MessagePage message={message} />}
    </RecordScreen>
  );
}
