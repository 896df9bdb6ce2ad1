import { Button, RecordList, Screen, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { Hindrance } from '../../lib/failures.js';
import { useWorkspace } from '../../queries/session.js';
import { useUnsent } from '../../queries/sync.js';
import EntryCard from './EntryCard.js';

export default function SyncScreen() {
  const { t } = useWords();
  const { syncNow, edits, photos } = useWorkspace();
  const rows = useUnsent().map((entry) => ({ id: entry.requestId, entry }));
  const refusedFirst = [...rows.filter(({ entry }) => entry.refusal), ...rows.filter(({ entry }) => !entry.refusal)];
  const [sync, busy] = useAction(async () => {
    await syncNow();
    if (edits.isStalled() || photos.isStalled()) throw new Hindrance('sync.stalled');
  });

  return (
    <Screen
      title={t('sync.title')}
      subtitle={rows.length > 0 ? t('sync.count', { count: rows.length }) : null}
      footer={rows.length > 0 ? <Button icon="sync" title={t('sync.now')} busy={busy} onPress={sync} /> : null}
    >
      <RecordList
        query={{ data: refusedFirst, refetch: sync }}
        empty={{ icon: 'cloud-done-outline', tone: 'green', title: t('sync.empty'), hint: t('sync.emptyHint') }}
        renderRow={({ entry }) => <EntryCard entry={entry} />}
      />
    </Screen>
  );
}
