import { INBOX_DEFAULTS, inboxInput } from '@linteau/core/enquiries/inbox.js';
import { SMTP_SECURITIES } from '@linteau/core/messaging/channelSettings.js';
import {
  Body,
  Button,
  Card,
  Facts,
  Loaded,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  useAction,
  useOverlay,
} from '../../components/index.js';
import { FieldRow, FormSheet, NumberField, SegmentedField, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useInbox } from '../../queries/enquiries.js';
import { useSend } from '../../queries/useSend.js';
import AddressRow from '../publishing/AddressRow.js';

function MailboxSheet({ settings, onClose }) {
  const { t, options } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: inboxInput,
    defaults: settings ?? INBOX_DEFAULTS,
    onSubmit: (values) => send('POST', '/inbox', values),
  });
  return (
    <FormSheet form={form} title={t('inbox.mailbox')} submitTitle={t('inbox.tryAndSave')} onClose={onClose}>
      <TextField name="imapHost" kind="url" required />
      <FieldRow>
        <NumberField name="imapPort" required />
        <TextField name="folder" kind="verbatim" required />
      </FieldRow>
      <SegmentedField name="imapSecurity" options={options('smtpSecurity', SMTP_SECURITIES)} />
      <TextField name="login" kind="email" required />
      <TextField
        name="password"
        kind="password"
        required={!settings}
        hint={t(settings ? 'form.passwordKept' : 'inbox.passwordHint')}
      />
    </FormSheet>
  );
}

function MailboxCard({ inbox: { settings, readAt, problem } }) {
  const { t, field, moment } = useWords();
  const show = useOverlay();
  const send = useSend();
  const [stop, stopping] = useAction(() => send('DELETE', '/inbox'));
  return (
    <Card>
      <Text as="detail">{t('inbox.explanation')}</Text>
      {settings ? (
        <Facts
          facts={[
            [field('login'), settings.login],
            [t('inbox.readAt'), moment(readAt)],
          ]}
        />
      ) : null}
      {problem ? <Notice tone="red" text={problem} /> : null}
      <Row>
        <Button
          small
          grow
          kind="outline"
          title={t(settings ? 'common.edit' : 'inbox.connect')}
          onPress={() => show((close) => <MailboxSheet settings={settings} onClose={close} />)}
        />
        {settings ? (
          <Button small grow kind="outline" tone="red" title={t('inbox.stop')} busy={stopping} onPress={stop} />
        ) : null}
      </Row>
    </Card>
  );
}

export default function InboxScreen() {
  const { t } = useWords();
  const query = useInbox();
  return (
    <Screen title={t('inbox.title')}>
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>
          {(inbox) => (
            <>
              <Section title={t('inbox.mailbox')}>
                <MailboxCard inbox={inbox} />
              </Section>
              <Section title={t('inbox.site')}>
                <RowGroup>
                  <AddressRow title={t('inbox.siteAddress')} hint={t('inbox.siteHint')} value={inbox.siteUrl} />
                </RowGroup>
              </Section>
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
