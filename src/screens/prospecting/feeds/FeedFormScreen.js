import { useState } from 'react';
import {
  FEED_DEFAULTS,
  feedInput,
  KEY_PLACES,
  MAPPED_FIELDS,
  PAGINGS,
  PULL_HOURS,
} from '@linteau/core/prospecting/feeds.js';
import { Card, Section } from '../../../components/index.js';
import { FormScreen, SegmentedField, SwitchField, TextField, useAppForm } from '../../../forms/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSend } from '../../../queries/useSend.js';
import { useMappedFieldName } from './PullReport.js';
import { useFeedTest } from './TestSheet.js';

function AccessFields({ form, hasApiKey }) {
  const { t, options } = useWords();
  return (
    <Section title={t('adFeeds.access')}>
      <Card>
        <TextField name="apiKey" kind="password" hint={hasApiKey ? t('adFeeds.keyKept') : undefined} />
        {hasApiKey || form.watch('apiKey') ? (
          <>
            <SegmentedField name="keyPlace" options={options('keyPlace', KEY_PLACES)} />
            <TextField
              name="keyName"
              kind="verbatim"
              placeholder={form.watch('keyPlace') === 'header' ? 'Authorization' : 'apiKey'}
            />
          </>
        ) : null}
        <TextField name="requestBody" kind="verbatim" hint={t('adFeeds.bodyHint')} />
      </Card>
    </Section>
  );
}

function LayoutFields({ form }) {
  const { t, field, options } = useWords();
  const nameOf = useMappedFieldName();
  const [paging, isMapped] = form.watch(['paging', 'isMapped']);
  return (
    <Section title={field('format')}>
      <Card>
        <SegmentedField name="paging" options={options('paging', PAGINGS)} />
        {paging === 'none' ? null : <TextField name="pageParameter" kind="verbatim" placeholder={paging} />}
        {paging === 'cursor' ? <TextField name="cursorPath" kind="verbatim" required /> : null}
        <SwitchField name="isMapped" label={t('adFeeds.mapped')} hint={t('adFeeds.mapHint')} />
        {isMapped ? (
          <>
            <TextField name="itemsPath" kind="verbatim" />
            {MAPPED_FIELDS.map((name) => (
              <TextField key={name} name={`fieldMap.${name}`} kind="verbatim" label={nameOf(name)} placeholder={name} />
            ))}
          </>
        ) : null}
      </Card>
    </Section>
  );
}

/** A new feed is saved paused, and starts once the manager has seen its first ads. */
export default function FeedFormScreen({ route }) {
  const { t } = useWords();
  const [send, test] = [useSend(), useFeedTest()];
  const opened = route.params.feed;
  const [feed, setFeed] = useState(opened);
  const form = useAppForm({
    schema: feedInput,
    defaults: {
      ...FEED_DEFAULTS,
      enabled: false,
      ...opened,
      isMapped: [opened?.itemsPath, ...Object.values(opened?.fieldMap ?? {})].some(Boolean),
    },
    prepare: ({ isMapped, apiKey, ...values }) => ({
      ...values,
      apiKey: apiKey || undefined,
      ...(!isMapped && { itemsPath: null, fieldMap: {} }),
    }),
    async onSubmit(values) {
      const saved = await (feed ? send('PATCH', `/ad-feeds/${feed.id}`, values) : send('POST', '/ad-feeds', values));
      setFeed(saved);
      return opened && !saved.enabled ? null : test.run(saved);
    },
  });
  const removal = feed && {
    title: feed.name,
    text: t('adFeeds.removeHint'),
    run: () => send('DELETE', `/ad-feeds/${feed.id}`),
  };

  return (
    <FormScreen
      form={form}
      title={opened?.name ?? t('adFeeds.new')}
      submitTitle={t(opened && !form.watch('enabled') ? 'common.save' : 'adFeeds.saveAndTest')}
      review={(outcome) => !outcome || test.show(outcome)}
      removal={removal}
    >
      <Card>
        <TextField name="name" required />
        <TextField name="url" kind="url" required label={t('adFeeds.url')} hint={t('adFeeds.urlHint')} />
        <SegmentedField
          name="everyHours"
          options={PULL_HOURS.map((count) => ({ value: count, label: t('adFeeds.hours', { count }) }))}
        />
        {opened ? <SwitchField name="enabled" label={t('adFeeds.enabled')} /> : null}
      </Card>
      <AccessFields form={form} hasApiKey={feed?.hasApiKey} />
      <LayoutFields form={form} />
    </FormScreen>
  );
}
