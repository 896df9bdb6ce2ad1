import {
  Body,
  Button,
  Card,
  EditButton,
  Facts,
  ListRow,
  Notice,
  Pill,
  RecordScreen,
  RowGroup,
  Screen,
  Section,
  Text,
  useAction,
  useOverlay,
} from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSharingPart } from '../../../queries/sharing.js';
import { useSend } from '../../../queries/useSend.js';
import { FeeSplit } from '../FeeSplit.js';
import { FeedSheet } from './TermsSheets.js';
import { useEnding } from './useEnding.js';

export function FeedState({ feed: { waiting, error, listingCount } }) {
  const { t } = useWords();
  if (waiting) return <Text as="detail">{t('outsideGroupings.reading')}</Text>;
  return (
    <Text as="detail" ink={error ? 'red' : 'muted'}>
      {error ? t('outsideGroupings.failed') : t('outsideGroupings.received', { count: listingCount })}
    </Text>
  );
}

function Problems({ feed: { problems, problemCount } }) {
  const { t } = useWords();
  if (problemCount === 0) return null;
  return (
    <Section title={t('outsideGroupings.problems', { count: problemCount })}>
      <RowGroup>
        {problems.map(({ line, reference, skipped, text }, index) => (
          <ListRow
            key={index}
            title={[reference, t('outsideGroupings.line', { line })].filter(Boolean).join(' · ')}
            detail={text}
            trailing={skipped ? <Pill tone="red" text={t('outsideGroupings.leftOut')} /> : null}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function FeedScreen({ navigation, route }) {
  const { t, label, moment, number } = useWords();
  const show = useOverlay();
  const send = useSend();
  const query = useSharingPart('feeds', route.params.id);
  const remove = useEnding('feed', navigation.goBack);
  const [pull, busy] = useAction(() => send('POST', `/shared-feeds/${route.params.id}/pull`));
  const edit = () => show((close) => <FeedSheet feed={query.data} onClose={close} />);
  const kind = label('allyKind', 'outside');
  return (
    <RecordScreen query={query} title={kind}>
      {(feed) => (
        <Screen
          title={feed.name}
          subtitle={kind}
          actions={<EditButton onPress={edit} />}
          footer={
            <Button icon="refresh" title={t('outsideGroupings.pull')} busy={busy || feed.waiting} onPress={pull} />
          }
        >
          <Body onRefresh={query.refetch}>
            {feed.error ? (
              <Notice tone="red" text={feed.error}>
                {feed.pulledAt ? (
                  <Text as="detail" ink="text">
                    {t('outsideGroupings.stockKept')}
                  </Text>
                ) : null}
              </Notice>
            ) : null}
            <Card>
              <Facts
                facts={[
                  [t('outsideGroupings.listings'), number(feed.listingCount)],
                  [t('outsideGroupings.lastRead'), feed.pulledAt && moment(feed.pulledAt)],
                  [t('outsideGroupings.server'), feed.host],
                ]}
              />
              <Text as="caption">{t('outsideGroupings.hourly')}</Text>
            </Card>
            <Problems feed={feed} />
            <Card flush>
              <FeeSplit feeSharePct={feed.feeSharePct} />
            </Card>
            <Button kind="plain" tone="red" title={t('partners.endings.feed.action')} onPress={() => remove(feed)} />
          </Body>
        </Screen>
      )}
    </RecordScreen>
  );
}
