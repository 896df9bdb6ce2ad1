import { useRef } from 'react';
import { placeholdersFor } from '@linteau/core/messaging/placeholders.js';
import { Button, Row, useChoose } from '../../components/index.js';
import { TextField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';

/** The subject and text of a message or a template, with a picker that puts a placeholder at the cursor. */
export default function TextFields({ form, channel, purpose = 'manual' }) {
  const { t, options } = useWords();
  const choose = useChoose();
  const cursor = useRef(null);

  async function insertPlaceholder() {
    const chosen = await choose({
      title: t('compose.insert'),
      options: options('placeholder', placeholdersFor(purpose)),
    });
    if (!chosen) return;
    const isUsable = cursor.current && (channel !== 'sms' || cursor.current.name === 'body');
    const { name, start, end } = isUsable ? cursor.current : { name: 'body', start: Infinity, end: Infinity };
    const text = form.watch(name) ?? '';
    const before = `${text.slice(0, start)}{{ ${chosen.value} }}`;
    form.set(name, before + text.slice(end));
    cursor.current = { name, start: before.length, end: before.length };
  }
  function follow(name, { nativeEvent }) {
    cursor.current = { name, ...nativeEvent.selection };
  }

  return (
    <>
      {channel === 'sms' ? null : (
        <TextField
          name="subject"
          required={channel === 'email'}
          onSelectionChange={(change) => follow('subject', change)}
        />
      )}
      <TextField
        name="body"
        required
        multiline
        rows={channel === 'sms' ? 4 : 9}
        hint={t(channel === 'sms' ? 'compose.smsHint' : 'compose.signatureHint')}
        onSelectionChange={(change) => follow('body', change)}
      />
      <Row>
        <Button small kind="outline" tone="blue" icon="add" title={t('compose.insert')} onPress={insertPlaceholder} />
      </Row>
    </>
  );
}
