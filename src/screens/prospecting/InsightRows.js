import { ListRow, RowGroup, useAction, useChoose } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useAdInsight } from '../../queries/ads.js';
import { useSourceName } from './AdRow.js';

/** What we know around an ad: its would-be buyers, its twins and its own page. */
export function InsightRows({ ad }) {
  const { t, money } = useWords();
  const { links } = useDevice();
  const open = useOpenRecord();
  const sourceName = useSourceName();
  const [openPage] = useAction(() => links.open(ad.url));
  const choose = useChoose();
  const { buyerCount = null, buyers = [], twins = [] } = useAdInsight(ad).data ?? {};
  const title = t('prospecting.buyers', { count: buyerCount ?? 0 });

  async function showBuyers() {
    const options = buyers.map(({ id, name, score }) => ({
      value: id,
      label: name,
      detail: t('matches.score', { score }),
    }));
    const chosen = await choose({ title, options });
    if (chosen) open('contacts', chosen.value);
  }
  if (buyerCount === null && twins.length === 0 && !ad.url) return null;
  return (
    <RowGroup>
      {buyerCount === null ? null : (
        <ListRow
          icon="people-outline"
          tone={buyerCount > 0 ? 'purple' : 'grey'}
          title={title}
          onPress={buyerCount > 0 ? showBuyers : undefined}
        />
      )}
      {twins.map((twin) => (
        <ListRow
          key={twin.id}
          icon="copy-outline"
          tone="purple"
          title={t('prospecting.sameHome')}
          detail={[sourceName(twin), twin.title, twin.price && money(twin.price)].filter(Boolean).join(' · ')}
          onPress={() => open('ads', twin.id)}
        />
      ))}
      {ad.url ? <ListRow icon="open-outline" tone="blue" title={t('prospecting.link')} onPress={openPage} /> : null}
    </RowGroup>
  );
}
