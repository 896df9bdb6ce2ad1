import { useState } from 'react';
import { lettersHtml } from '@linteau/core/documents/letterHtml.js';
import { PAGE_SIZE } from '@linteau/core/fields.js';
import { Button, Notice, RecordList, Row, Screen, toast, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useLettersToPost } from '../../queries/messages.js';
import { usePrinting } from '../../queries/usePrinting.js';
import { useSend } from '../../queries/useSend.js';
import { CHANNEL_LOOKS } from './looks.js';
import MessageCard from './MessageCard.js';

export default function ToPostScreen({ navigation }) {
  const { t } = useWords();
  const { documents } = useDevice();
  const { letterhead } = usePrinting();
  const send = useSend();
  const query = useLettersToPost();
  const messageIds = (query.data ?? []).slice(0, PAGE_SIZE.max).map(({ id }) => id);
  // Only what was printed can be marked as posted, whatever has joined the list since.
  const [printed, setPrinted] = useState([]);

  const [output, busy] = useAction(async (handOver) => {
    const { letters } = await send('POST', '/letters/batch', { messageIds });
    if (letters.length < messageIds.length)
      toast.failed(t('letters.leftOut', { count: messageIds.length - letters.length }));
    if (letters.length > 0)
      await handOver({ html: lettersHtml({ ...(await letterhead()), letters }), name: t('letters.fileName') });
    setPrinted(letters.map(({ id }) => id));
  });
  const [markPosted, marking] = useAction(async () => {
    const { posted } = await send('POST', '/letters/posted', { messageIds: printed });
    toast.done(t('letters.marked', { count: posted }));
    setPrinted([]);
  });

  const footer = (
    <>
      <Row>
        <Button
          kind="outline"
          icon="share-outline"
          title="PDF"
          label={t('letters.sharePdf')}
          disabled={busy}
          onPress={() => output(documents.sharePdf)}
        />
        <Button
          grow
          kind={printed.length > 0 ? 'outline' : 'solid'}
          icon="print-outline"
          title={t('letters.print', { count: messageIds.length })}
          busy={busy}
          onPress={() => output(documents.print)}
        />
      </Row>
      {printed.length > 0 ? (
        <Button
          tone="green"
          icon="checkmark"
          title={t('letters.markPosted', { count: printed.length })}
          busy={marking}
          onPress={markPosted}
        />
      ) : null}
    </>
  );

  return (
    <Screen title={t('letters.title')} footer={messageIds.length > 0 ? footer : null}>
      <RecordList
        query={query}
        header={messageIds.length > 0 ? <Notice text={t('letters.hint')} /> : null}
        empty={{
          ...CHANNEL_LOOKS.letter,
          title: t('letters.empty'),
          action: { title: t('letters.write'), onPress: () => navigation.navigate('Compose', { channel: 'letter' }) },
        }}
        renderRow={(message) => <MessageCard message={message} />}
      />
    </Screen>
  );
}
