import { isFailing } from '@linteau/core/prospecting/feeds.js';
import {
  AddButton,
  Button,
  Card,
  IconButton,
  Notice,
  Pill,
  RecordList,
  Row,
  Screen,
  Text,
  useAction,
} from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useAdFeeds } from '../../../queries/ads.js';
import { useSend } from '../../../queries/useSend.js';
import { FEED_LOOK } from '../looks.js';
import PullReport from './PullReport.js';
import { useFeedTest } from './TestSheet.js';

const STATE_TONES = { running: 'green', paused: 'grey', failing: 'red' };

function stateOf(feed) {
  if (!feed.enabled) return 'paused';
  return isFailing(feed) ? 'failing' : 'running';
}

function FeedCard({ feed, onEdit }) {
  const { t, moment } = useWords();
  const send = useSend();
  const { run, show } = useFeedTest();
  const [test, testing] = useAction(async () => void show(await run(feed)));
  const [pull, pulling] = useAction(() => send('POST', `/ad-feeds/${feed.id}/pull`));
  const { lastSuccess, lastError } = feed;
  const state = stateOf(feed);

  return (
    <Card>
      <Row>
        <Text as="section" grow>
          {feed.name}
        </Text>
        <Pill tone={STATE_TONES[state]} text={t(`adFeeds.states.${state}`)} />
        <IconButton icon="create-outline" label={`${t('common.edit')} ${feed.name}`} onPress={onEdit} />
      </Row>
      <Text as="detail">
        {lastSuccess ? t('adFeeds.lastSuccess', { moment: moment(lastSuccess.at) }) : t('adFeeds.never')}
      </Text>
      {lastSuccess ? <PullReport report={lastSuccess} /> : null}
      {lastError ? (
        <Notice
          tone={isFailing(feed) ? 'red' : 'grey'}
          text={t('adFeeds.lastError', { ...lastError, moment: moment(lastError.at) })}
        />
      ) : null}
      {isFailing(feed) && lastError.read > 0 ? <PullReport report={lastError} /> : null}
      <Row>
        <Button
          small
          grow
          kind="outline"
          icon="flask-outline"
          title={t('adFeeds.test')}
          busy={testing}
          onPress={test}
        />
        <Button small grow icon="refresh" title={t('adFeeds.pull')} busy={pulling} onPress={pull} />
      </Row>
    </Card>
  );
}

export default function FeedsScreen({ navigation }) {
  const { t } = useWords();
  const openForm = (feed) => navigation.navigate('AdFeedForm', { feed });
  return (
    <Screen title={t('adFeeds.title')} actions={<AddButton label={t('adFeeds.new')} onPress={openForm} />}>
      <RecordList
        query={useAdFeeds()}
        empty={{
          ...FEED_LOOK,
          title: t('adFeeds.empty'),
          hint: t('adFeeds.emptyHint'),
          action: { title: t('adFeeds.new'), onPress: openForm },
        }}
        renderRow={(feed) => <FeedCard key={feed.id} feed={feed} onEdit={() => openForm(feed)} />}
      />
    </Screen>
  );
}
