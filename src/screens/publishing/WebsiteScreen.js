import { markup } from '@linteau/core/html.js';
import { websiteEdit } from '@linteau/core/listing/schemas.js';
import {
  Body,
  Button,
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Screen,
  Section,
  Text,
  toast,
  useAction,
  useConfirm,
  useOverlay,
} from '../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useSendAboutMe } from '../../queries/account.js';
import { useWebsite } from '../../queries/publishing.js';
import { useMe } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import AddressRow from './AddressRow.js';
import { useConnectionTest } from './useConnectionTest.js';

function Pages({ pageUrl }) {
  const { t } = useWords();
  const { agency } = useMe();
  const [open] = useAction(useDevice().links.open);
  const frame = markup`<iframe src="${pageUrl}?embed=1" title="${agency.name}" style="width:100%;height:100vh;border:0"></iframe>`;
  return (
    <Section
      title={t('website.pages')}
      action={<Button small kind="plain" title={t('website.open')} onPress={() => open(pageUrl)} />}
    >
      <RowGroup>
        <AddressRow title={t('website.link')} value={pageUrl} />
        <AddressRow title={t('website.embed')} value={String(frame)} />
      </RowGroup>
    </Section>
  );
}

function Feeds({ jsonFeedUrl, kyeroFeedUrl }) {
  const { t } = useWords();
  const send = useSendAboutMe();
  const confirm = useConfirm();
  const [replace, busy] = useAction(async () => {
    if (
      !(await confirm({
        title: t('website.replaceTitle'),
        text: t('website.replaceText'),
        confirm: t('website.replace'),
      }))
    )
      return;
    await send('POST', '/website/token');
    toast.done(t('website.replaced'));
  });
  return (
    <Section
      title={t('website.feeds')}
      action={<Button small kind="plain" title={t('website.replace')} busy={busy} onPress={replace} />}
    >
      <RowGroup>
        <AddressRow title="Kyero XML" hint={t('website.kyeroHint')} value={kyeroFeedUrl} />
        <AddressRow title="JSON" hint={t('website.jsonHint')} value={jsonFeedUrl} />
      </RowGroup>
    </Section>
  );
}

function WebhookSheet({ webhookUrl, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: websiteEdit,
    defaults: { webhookUrl },
    onSubmit: (values) => send('PATCH', '/website', values),
  });
  return (
    <FormSheet form={form} title={t('website.webhook')} onClose={onClose}>
      <TextField name="webhookUrl" kind="url" placeholder="https://…" hint={t('website.webhookFieldHint')} />
    </FormSheet>
  );
}

function Webhook({ webhookUrl, webhookSecret, webhookError, webhookDeliveredAt }) {
  const { t, field, moment } = useWords();
  const show = useOverlay();
  const [test, busy] = useConnectionTest('/website/test');
  return (
    <Section
      title={t('website.webhook')}
      action={webhookUrl ? <Button small kind="plain" title={t('portals.test')} busy={busy} onPress={test} /> : null}
    >
      {webhookError ? <Notice tone="red" text={webhookError} /> : null}
      <RowGroup>
        <ListRow
          title={field('webhookUrl')}
          detail={webhookUrl ?? t('website.webhookHint')}
          onPress={() => show((close) => <WebhookSheet webhookUrl={webhookUrl} onClose={close} />)}
        >
          {webhookDeliveredAt ? (
            <Text as="caption">{t('publishing.receipts.sent', { when: moment(webhookDeliveredAt) })}</Text>
          ) : null}
        </ListRow>
        {webhookSecret ? <AddressRow title={t('website.secret')} value={webhookSecret} /> : null}
      </RowGroup>
    </Section>
  );
}

export default function WebsiteScreen() {
  const { t } = useWords();
  const query = useWebsite();
  return (
    <Screen title={t('website.title')}>
      <Loaded query={query} pad="lg">
        {(website) => (
          <Body onRefresh={query.refetch}>
            <Pages {...website} />
            <Feeds {...website} />
            <Webhook {...website} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
