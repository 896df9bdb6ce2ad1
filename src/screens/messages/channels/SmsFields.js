import { useState } from 'react';
import { changedFields } from '@linteau/core/edits.js';
import { AUTHENTICATIONS, KANNEL, REQUEST_STYLES } from '@linteau/core/messaging/channelSettings.js';
import { Card, Section, Segmented } from '../../../components/index.js';
import { Field, FieldRow, SegmentedField, TextField } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';

/** Each item is a field's name, or two that share a line. */
const verbatimFields = (items) =>
  items.map((item) => (
    <FieldRow key={String(item)}>
      {[item].flat().map((name) => (
        <TextField key={name} name={name} kind="verbatim" />
      ))}
    </FieldRow>
  ));

export default function SmsFields({ form, passwordProps }) {
  const { t, options } = useWords();
  const [custom, setCustom] = useState(() => Object.keys(changedFields(form.watch(), KANNEL)).length > 0);

  function choosePreset(isCustom) {
    if (!isCustom) Object.entries(KANNEL).forEach(([name, value]) => form.set(name, value));
    setCustom(isCustom);
  }

  return (
    <>
      <Card>
        <Field label={t('channels.interface')}>
          <Segmented
            label={t('channels.interface')}
            options={[
              { value: false, label: 'Kannel' },
              { value: true, label: t('channels.otherGateway') },
            ]}
            value={custom}
            onChange={choosePreset}
          />
        </Field>
        <TextField
          name="gatewayUrl"
          kind="url"
          required
          placeholder={custom ? 'https://' : 'https://…/cgi-bin/sendsms'}
        />
        <TextField name="login" kind="verbatim" />
        <TextField {...passwordProps} />
        <TextField name="sender" kind="verbatim" hint={t('channels.senderHint')} />
        <TextField name="stopMention" hint={t('channels.stopHint')} />
      </Card>
      {custom ? (
        <>
          <Section title={t('channels.sending')}>
            <Card>
              <SegmentedField name="requestStyle" options={options('requestStyle', REQUEST_STYLES)} />
              <SegmentedField name="authentication" options={options('authentication', AUTHENTICATIONS)} />
              {verbatimFields(
                { fields: [['loginField', 'passwordField']], header: ['passwordField'] }[
                  form.watch('authentication')
                ] ?? [],
              )}
              {verbatimFields([
                ['toField', 'textField'],
                ['senderField', 'receiptField'],
                'extraFields',
                'unicodeFields',
                'successText',
              ])}
            </Card>
          </Section>
          <Section title={t('channels.receiving')}>
            <Card>
              {verbatimFields([
                'receiptFields',
                'statusField',
                ['deliveredValues', 'failedValues'],
                ['replyFromField', 'replyTextField'],
              ])}
            </Card>
          </Section>
        </>
      ) : null}
    </>
  );
}
