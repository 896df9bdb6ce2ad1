import { formatPhone } from '@linteau/core/format.js';
import { smsTestInput } from '@linteau/core/messaging/channelSettings.js';
import {
  Body,
  Button,
  Card,
  IconTile,
  Loaded,
  Notice,
  Pill,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  toast,
  useAction,
  useOverlay,
} from '../../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useDevice } from '../../../lib/device.js';
import { useChannels } from '../../../queries/messages.js';
import { useMe } from '../../../queries/session.js';
import { useSend } from '../../../queries/useSend.js';
import { CHANNEL_LOOKS } from '../looks.js';

function SmsTestSheet({ onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: smsTestInput,
    defaults: { phone: useMe().member.phone },
    onSubmit: (values) =>
      send('POST', '/channels/sms/test', values).then(({ to }) =>
        toast.done(t('channels.tested', { to: formatPhone(to) })),
      ),
  });
  return (
    <FormSheet form={form} title={t('channels.sms.test')} submitTitle={t('channels.sendTest')} onClose={onClose}>
      <TextField name="phone" kind="phone" required />
    </FormSheet>
  );
}

function Quota({ quota: { approved, limit, used } }) {
  const { t, number } = useWords();
  const words = t('channels.quota', { used: number(used), limit: number(limit) });
  return (
    <Stack gap="sm">
      <ProgressBar share={used / limit} label={words} tone={used < limit ? 'blue' : 'orange'} />
      <Text as="caption">{words}</Text>
      {approved ? null : <Notice tone="orange" text={t('channels.unapproved')} />}
    </Stack>
  );
}

function InboundAddress({ url }) {
  const { t } = useWords();
  const { links } = useDevice();
  const [share] = useAction(() => links.share(url));
  return (
    <Notice icon="key-outline" text={t('channels.inboundHint')}>
      <Button small kind="plain" icon="share-outline" title={t('channels.shareInbound')} onPress={share} />
    </Notice>
  );
}

function ChannelCard({ channel, server, test, testing, onEdit, children }) {
  const { t, label } = useWords();
  const works = Boolean(server) || channel === 'email';
  return (
    <Card>
      <Row gap="md">
        <IconTile {...CHANNEL_LOOKS[channel]} />
        <Text as="name" role="heading" aria-level={2} grow>
          {label('channel', channel)}
        </Text>
        <Pill tone={works ? 'green' : 'grey'} text={t(works ? 'channels.on' : 'channels.off')} />
      </Row>
      <Text as="detail">{server ? t('channels.through', { server }) : t(`channels.${channel}.without`)}</Text>
      {children}
      <Row wrap>
        <Button
          small
          kind="outline"
          title={t(server ? 'common.edit' : `channels.${channel}.setUp`)}
          label={t(`channels.${channel}.${server ? 'title' : 'setUp'}`)}
          onPress={() => onEdit(channel)}
        />
        {server && test ? (
          <Button
            small
            kind="outline"
            icon="paper-plane-outline"
            title={t(`channels.${channel}.test`)}
            busy={testing}
            onPress={test}
          />
        ) : null}
      </Row>
    </Card>
  );
}

export default function ChannelsScreen({ navigation }) {
  const { t } = useWords();
  const query = useChannels();
  const send = useSend();
  const show = useOverlay();
  const [testEmail, testing] = useAction(async () =>
    toast.done(t('channels.tested', await send('POST', '/channels/email/test'))),
  );
  const onEdit = (channel) => navigation.navigate('ChannelForm', { channel });

  return (
    <Screen title={t('channels.title')}>
      <Body onRefresh={query.refetch}>
        <Loaded query={query}>
          {({ email, sms, fax, quota }) => (
            <Stack>
              <ChannelCard channel="email" server={email?.smtpHost} test={testEmail} testing={testing} onEdit={onEdit}>
                {email ? null : <Quota quota={quota} />}
              </ChannelCard>
              <ChannelCard
                channel="sms"
                server={sms?.gatewayUrl.split('/')[2]}
                test={() => show((close) => <SmsTestSheet onClose={close} />)}
                onEdit={onEdit}
              >
                {sms ? <InboundAddress url={sms.inboundUrl} /> : null}
              </ChannelCard>
              <ChannelCard channel="fax" server={fax?.faxDomain} onEdit={onEdit} />
            </Stack>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
