import { useState } from 'react';
import { letterOf } from '@linteau/core/documents/letter.js';
import { lettersHtml } from '@linteau/core/documents/letterHtml.js';
import { isOnPaper, sendInput } from '@linteau/core/messages.js';
import {
  Button,
  IconButton,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  toast,
  useAction,
} from '../../components/index.js';
import { SubmitArea, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { usePrinting } from '../../queries/usePrinting.js';
import { useSend } from '../../queries/useSend.js';
import { asSentence } from './looks.js';
import MessageText from './MessageText.js';

const BLOCKED_AT_FIRST = 3;

function Blocked({ blocked, onClose }) {
  const { t } = useWords();
  const openRecord = useOpenRecord();
  const [all, setAll] = useState(blocked.length <= BLOCKED_AT_FIRST);

  // The message waits, as it was typed, under the contact's screen.
  function openContact(id) {
    onClose();
    openRecord('contacts', id);
  }
  return (
    <Section
      title={t('compose.blocked', { count: blocked.length })}
      action={all ? null : <Button small kind="plain" title={t('common.seeAll')} onPress={() => setAll(true)} />}
    >
      <RowGroup>
        {(all ? blocked : blocked.slice(0, BLOCKED_AT_FIRST)).map(({ contactId, name, message }) => (
          <ListRow
            key={contactId ?? name}
            icon="ban-outline"
            tone="red"
            title={name}
            onPress={contactId ? () => openContact(contactId) : undefined}
          >
            <Text as="detail" ink="red">
              {asSentence(message)}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function Ready({ ready, channel }) {
  const { t } = useWords();
  const { agency, member } = useMe();
  const { documents } = useDevice();
  const { letterhead } = usePrinting();
  const date = useTodayDate();
  const [index, setIndex] = useState(0);
  const draft = ready[index];
  const [showPage, opening] = useAction(async () =>
    documents.print({
      html: lettersHtml({
        ...(await letterhead()),
        letters: [letterOf({ ...draft, channel, agency, agent: member, date })],
      }),
    }),
  );
  const pager = (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        tone="white"
        label={t('compose.previous')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Text as="label">{`${index + 1} / ${ready.length}`}</Text>
      <IconButton
        icon="chevron-forward"
        tone="white"
        label={t('compose.next')}
        disabled={index === ready.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Section title={t('compose.ready', { count: ready.length })} action={ready.length > 1 ? pager : null}>
      {draft.holdText ? <Notice tone="orange" text={asSentence(draft.holdText)} /> : null}
      <MessageText heading={t('compose.to', { name: draft.name })} text={draft}>
        {isOnPaper({ channel }) ? (
          <Button
            small
            kind="outline"
            icon="document-outline"
            title={t('compose.seePage')}
            busy={opening}
            onPress={showPage}
          />
        ) : null}
      </MessageText>
    </Section>
  );
}

/** Shows what `values` would send, and closes with the server's answer once it is sent. */
export default function PreviewSheet({ values, preview: { ready, blocked, warning }, onClose }) {
  const { t, label } = useWords();
  const send = useSend();
  const isLetter = values.channel === 'letter';
  // Someone shown as blocked stays out, even if their block has just been lifted.
  const contactIds = ready.map(({ contactId }) => contactId).filter(Boolean);
  const form = useAppForm({
    schema: sendInput,
    defaults: { ...values, contactIds },
    async onSubmit(body) {
      const answer = await send('POST', '/messages', body);
      if (answer.blocked.length > 0) toast.failed(t('compose.blockedSince', answer.blocked[0]));
      else toast.done(t(isLetter ? 'letters.added' : 'compose.queued', { count: answer.queued.length }));
      return answer;
    },
  });

  return (
    <Sheet
      title={t('compose.preview')}
      subtitle={label('channel', values.channel)}
      onClose={onClose}
      footer={
        ready.length > 0 ? (
          <SubmitArea
            form={form}
            title={t(isLetter ? 'letters.add' : 'compose.send', { count: ready.length })}
            onDone={onClose}
          />
        ) : (
          <Button kind="outline" title={t('compose.backToMessage')} onPress={onClose} />
        )
      }
    >
      {ready.length === 0 ? <Notice tone="red" text={t('compose.allBlocked')} /> : null}
      {warning ? <Notice tone="orange" text={t(`compose.warnings.${warning}`)} /> : null}
      {blocked.length > 0 ? <Blocked blocked={blocked} onClose={onClose} /> : null}
      {ready.length > 0 ? <Ready ready={ready} channel={values.channel} /> : null}
    </Sheet>
  );
}
