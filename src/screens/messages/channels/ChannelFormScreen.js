import {
  CHANNEL_SETTINGS,
  FAX_NUMBER_STYLES,
  faxNumber,
  KANNEL,
  SMTP_SECURITIES,
} from '@linteau/core/messaging/channelSettings.js';
import { Card, RecordScreen } from '../../../components/index.js';
import { ChoiceField, FormScreen, SegmentedField, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useChannels } from '../../../queries/messages.js';
import { useSend } from '../../../queries/useSend.js';
import SmsFields from './SmsFields.js';

function EmailFields({ passwordProps }) {
  const { t, options } = useWords();
  return (
    <Card>
      <TextField name="smtpHost" kind="url" required />
      <TextField name="smtpPort" inputMode="numeric" required hint={t('channels.portHint')} />
      <SegmentedField name="smtpSecurity" options={options('smtpSecurity', SMTP_SECURITIES)} />
      <TextField name="fromAddress" kind="email" required hint={t('channels.fromHint')} />
      <TextField name="login" kind="verbatim" />
      <TextField {...passwordProps} />
    </Card>
  );
}

function FaxFields({ passwordProps }) {
  const { t } = useWords();
  return (
    <Card>
      <TextField name="faxDomain" kind="url" required hint={t('channels.faxDomainHint')} />
      <ChoiceField
        name="faxNumberStyle"
        required
        options={FAX_NUMBER_STYLES.map((value) => ({ value, label: faxNumber('+33261914409', value) }))}
      />
      <TextField name="subject" kind="verbatim" hint={t('channels.faxSubjectHint')} />
      <TextField
        {...passwordProps}
        label={t('channels.faxText')}
        hint={passwordProps.hint ?? t('channels.faxTextHint')}
      />
    </Card>
  );
}

const FORMS = {
  email: { Fields: EmailFields, defaults: { smtpPort: 587, smtpSecurity: 'starttls' } },
  sms: { Fields: SmsFields, defaults: KANNEL },
  fax: { Fields: FaxFields, defaults: { faxNumberStyle: 'national' } },
};

function ChannelForm({ channel, stored }) {
  const { t } = useWords();
  const send = useSend();
  const { Fields, defaults } = FORMS[channel];
  const title = t(`channels.${channel}.title`);
  const form = useAppForm({
    schema: CHANNEL_SETTINGS[channel].input,
    defaults: { ...defaults, ...stored },
    prepare: (values) => ({ ...values, password: values.password || undefined }),
    onSubmit: (values) => send('POST', `/channels/${channel}`, values),
  });
  const removal = { title, text: t('channels.removeHint'), run: () => send('DELETE', `/channels/${channel}`) };

  return (
    <FormScreen form={form} title={title} removal={stored ? removal : null}>
      <Fields
        form={form}
        passwordProps={{
          name: 'password',
          kind: 'password',
          hint: stored?.hasPassword ? t('form.passwordKept') : undefined,
        }}
      />
    </FormScreen>
  );
}

export default function ChannelFormScreen({
  route: {
    params: { channel },
  },
}) {
  const { t } = useWords();
  return (
    <RecordScreen query={useChannels()} title={t('channels.title')}>
      {(channels) => <ChannelForm channel={channel} stored={channels[channel]} />}
    </RecordScreen>
  );
}
