import { formatPhone } from '@linteau/core/format.js';
import { Button, ListRow, Notice, RowGroup, Sheet, Text, useAction, useOverlay } from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSend } from '../../../queries/useSend.js';
import PullReport from './PullReport.js';

function TestSheet({ feed, result, onClose }) {
  const { t, money, day } = useWords();
  const send = useSend();
  const { ads, error } = result;
  const [accept, busy] = useAction(async () => {
    if (!feed.enabled) {
      await send('PATCH', `/ad-feeds/${feed.id}`, { enabled: true });
      await send('POST', `/ad-feeds/${feed.id}/pull`);
    }
    onClose(true);
  });
  const factsOf = ({ price, phone, postedAt, externalId }) =>
    [price && money(price), phone && formatPhone(phone), postedAt && day(postedAt), externalId].filter(Boolean);

  return (
    <Sheet
      title={t('adFeeds.firstAds')}
      subtitle={feed.name}
      onClose={onClose}
      footer={
        error ? null : <Button title={t(feed.enabled ? 'common.done' : 'adFeeds.start')} busy={busy} onPress={accept} />
      }
    >
      {error ? <Notice tone="red" text={error.message} /> : null}
      {!error && ads.length === 0 ? <Notice text={t('adFeeds.noAds')} /> : null}
      {result.faults.length > 0 ? <PullReport report={result} /> : null}
      {ads.length > 0 ? (
        <RowGroup>
          {ads.map((ad, rank) => (
            <ListRow key={rank} title={ad.title} detail={ad.address}>
              <Text as="caption">{factsOf(ad).join(' · ')}</Text>
            </ListRow>
          ))}
        </RowGroup>
      ) : null}
    </Sheet>
  );
}

/** `run(feed)` gives a test's outcome, and `show(outcome)` resolves to true once the manager has accepted it. */
export function useFeedTest() {
  const [send, show] = [useSend(), useOverlay()];
  return {
    run: async (feed) => ({ feed, result: await send('POST', `/ad-feeds/${feed.id}/test`) }),
    show: (outcome) => show((close) => <TestSheet {...outcome} onClose={close} />),
  };
}
