import { portalAccountEdit, portalAccountInput } from '@linteau/core/listing/schemas.js';
import { invalid } from '@linteau/core/refusal.js';
import { Card, Notice, RecordScreen, Section, Text } from '../../components/index.js';
import { ChoiceField, FormScreen, SegmentedField, SelectField, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useCatalogue, usePortalAccount } from '../../queries/publishing.js';
import { useSend } from '../../queries/useSend.js';

const firstChoicesOf = ({ choices }) =>
  Object.fromEntries(Object.entries(choices).map(([name, [first]]) => [name, first]));

function ServerFields({ account, url }) {
  const { t } = useWords();
  return (
    <>
      <TextField
        name="url"
        kind="url"
        required
        placeholder="sftp://…"
        hint={t(/^ftp:/i.test(url) ? 'portals.plainFtp' : 'portals.urlHint')}
      />
      <TextField name="username" kind="verbatim" autoComplete="off" />
      <TextField
        name="password"
        kind="password"
        autoComplete="off"
        hint={account?.hasPassword ? t('portals.passwordKept') : undefined}
      />
      <TextField name="fileName" kind="verbatim" placeholder={account?.file} hint={t('portals.fileNameHint')} />
    </>
  );
}

function PortalForm({ navigation, formats, portal, account, forGrouping }) {
  const { t, label } = useWords();
  const send = useSend();
  const formatOf = (code) => formats.find((format) => format.code === code);
  const startingFormat = formatOf(account?.format ?? portal?.format) ?? formats[0];

  const form = useAppForm({
    schema: account ? portalAccountEdit : portalAccountInput,
    defaults: {
      name: portal?.name,
      format: startingFormat.code,
      options: Object.assign({}, ...[...formats, startingFormat].map(firstChoicesOf), portal?.options),
      ...account,
      pushed: account ? Boolean(account.url) : startingFormat.usuallyPushed,
    },
    prepare({ name, format, accountId, options, pushed, url, username, password, fileName }) {
      if (pushed && !url?.trim()) throw invalid({ url: 'required' });
      return {
        ...{ portal: portal?.code, name, format, accountId },
        options: Object.fromEntries(Object.keys(formatOf(format).choices).map((option) => [option, options[option]])),
        ...(pushed && { url, username, password: password || undefined, fileName }),
      };
    },
    onSubmit: (values) =>
      account
        ? send('PATCH', `/portal-accounts/${account.id}`, values)
        : send('POST', '/portal-accounts', { ...values, forGrouping, confirmed: false }),
  });
  const [format, pushed, url] = form.watch(['format', 'pushed', 'url']);
  const choices = Object.entries(formatOf(format).choices);

  return (
    <FormScreen
      form={form}
      title={account?.name ?? portal?.name ?? (forGrouping ? label('allyKind', 'outside') : t('portals.other'))}
      subtitle={formatOf(format).name}
      onDone={account ? undefined : ({ id }) => navigation.replace('Portal', { id })}
    >
      {account ? null : (
        <Notice
          text={
            portal?.via ? t('portals.askGateway', portal) : t(forGrouping ? 'portals.askGrouping' : 'portals.askPortal')
          }
        />
      )}
      <Card>
        {portal ? null : <TextField name="name" kind="name" required />}
        {portal || account ? null : (
          <SelectField
            name="format"
            required
            options={formats.map(({ code, name }) => ({ value: code, label: name }))}
          />
        )}
        <TextField name="accountId" kind="verbatim" />
        {account ? null : (
          <SegmentedField
            name="pushed"
            label={t('portals.delivery')}
            options={[
              { value: true, label: t('portals.pushed') },
              { value: false, label: t('portals.collected') },
            ]}
          />
        )}
        {pushed ? <ServerFields account={account} url={url} /> : <Text as="detail">{t('portals.collectedHint')}</Text>}
      </Card>
      {choices.length > 0 ? (
        <Section title={t('portals.file')}>
          <Card>
            {choices.map(([name, values]) => (
              <ChoiceField
                key={name}
                name={`options.${name}`}
                label={t(`portals.options.${name}`)}
                required
                options={values.map((value) => ({ value, label: value }))}
              />
            ))}
          </Card>
        </Section>
      ) : null}
    </FormScreen>
  );
}

/** Edits the account `id`, or adds one for the catalogue's `portal`, for a portal of the agency's own, or `forGrouping`. */
export default function PortalFormScreen({ navigation, route }) {
  const { t } = useWords();
  const { id, portal: code } = route.params;
  const catalogue = useCatalogue();
  const stored = usePortalAccount(id);
  return (
    <RecordScreen query={id && !stored.data ? stored : catalogue} title={t('portals.title')}>
      {({ items, formats }) => (
        <PortalForm
          navigation={navigation}
          formats={formats}
          account={stored.data}
          forGrouping={route.params.forGrouping}
          portal={items.find((portal) => portal.code === (code ?? stored.data?.portal))}
        />
      )}
    </RecordScreen>
  );
}
