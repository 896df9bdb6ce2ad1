import { useEffect, useRef } from 'react';
import { portalAccountEdit, portalAccountInput } from '@linteau/core/listing/schemas.js';
import { invalid } from '@linteau/core/refusal.js';
import { Card, RecordScreen, Section, Text } from '../../components/index.js';
import { ChoiceField, FormScreen, SegmentedField, SelectField, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useCatalogue, usePortalAccount } from '../../queries/publishing.js';
import { useSend } from '../../queries/useSend.js';
import { PortalAdvice, PortalEvidence } from './PortalAdvice.js';
import { ApiFields, ServerFields } from './PortalFields.js';

const firstChoicesOf = ({ choices }) =>
  Object.fromEntries(Object.entries(choices).map(([name, [first]]) => [name, first]));

function FormatField({ portal, formats }) {
  const { t } = useWords();
  if (!portal)
    return (
      <SelectField name="format" required options={formats.map(({ code, name }) => ({ value: code, label: name }))} />
    );
  const options = [
    { value: portal.format, label: t('portals.byFile') },
    { value: portal.also, label: t('portals.realTime') },
  ];
  return portal.also ? <SegmentedField name="format" label={t('portals.route')} options={options} /> : null;
}

function FileFields({ account, pushed, url }) {
  const { t } = useWords();
  const options = [
    { value: true, label: t('portals.pushed') },
    { value: false, label: t('portals.collected') },
  ];
  return (
    <>
      {account ? null : <SegmentedField name="pushed" label={t('portals.delivery')} options={options} />}
      {pushed ? <ServerFields account={account} url={url} /> : <Text as="detail">{t('portals.collectedHint')}</Text>}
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
      ...{ url: '', signInUrl: '', ...startingFormat.api },
      ...account,
      pushed: account ? Boolean(account.url) : startingFormat.usuallyPushed,
    },
    prepare({ name, format, accountId, options, pushed, url, signInUrl, username, password, fileName }) {
      const { api, choices } = formatOf(format);
      if ((api || pushed) && !url?.trim()) throw invalid({ url: 'required' });
      return {
        ...{ portal: portal?.code, name, format, accountId },
        options: Object.fromEntries(Object.keys(choices).map((option) => [option, options[option]])),
        ...((api || pushed) && {
          url,
          username,
          password: password || undefined,
          ...(api ? { signInUrl } : { fileName }),
        }),
      };
    },
    onSubmit: (values) =>
      account
        ? send('PATCH', `/portal-accounts/${account.id}`, values)
        : send('POST', '/portal-accounts', { ...values, forGrouping }),
  });
  const [code, pushed, url] = form.watch(['format', 'pushed', 'url']);
  const format = formatOf(code);
  const choices = Object.entries(format.choices);

  // Each API brings its own addresses.
  const { api } = format;
  const filledFrom = useRef(api);
  useEffect(() => {
    if (filledFrom.current?.url === api?.url) return;
    filledFrom.current = api;
    for (const field of ['url', 'signInUrl']) form.set(field, api?.[field] ?? '');
  });

  return (
    <FormScreen
      form={form}
      title={account?.name ?? portal?.name ?? (forGrouping ? label('allyKind', 'outside') : t('portals.other'))}
      subtitle={format.name}
      onDone={account ? undefined : ({ id }) => navigation.replace('Portal', { id })}
    >
      {account ? null : <PortalAdvice portal={portal} format={format} forGrouping={forGrouping} />}
      <Card>
        {portal ? null : <TextField name="name" kind="name" required />}
        {account ? null : <FormatField portal={portal} formats={formats} />}
        <TextField name="accountId" kind="verbatim" required={Boolean(api)} />
        {api ? (
          <ApiFields account={account} format={format} />
        ) : (
          <FileFields account={account} pushed={pushed} url={url} />
        )}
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
      {portal ? <PortalEvidence portal={portal} format={format} /> : null}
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
