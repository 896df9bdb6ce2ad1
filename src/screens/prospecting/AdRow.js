import { isLead } from '@linteau/core/prospecting/followUp.js';
import { ListRow, Pill, Row, Stack, SyncPill, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { useTodayDate } from '../../queries/session.js';
import { OBJECTION_LOOK, STATE_LOOKS } from './looks.js';

export function useSourceName() {
  const { t } = useWords();
  return (ad) => (isLead(ad) ? t('prospecting.street') : ad.sourceName);
}

export function AdPills({ ad }) {
  const { t, label, date, money } = useWords();
  const today = useTodayDate();
  const { state, nextFollowUp, previousPrice } = ad;
  return (
    <Row wrap gap="xs">
      <Pill
        tone={nextFollowUp && nextFollowUp < today ? 'red' : STATE_LOOKS[state].tone}
        text={[label('adState', state), nextFollowUp && date(nextFollowUp, 'short')].filter(Boolean).join(' · ')}
      />
      {previousPrice ? (
        <Pill tone="green" icon="trending-down" text={t('prospecting.wasPrice', { price: money(previousPrice) })} />
      ) : null}
      {ad.hasTwin ? <Pill tone="purple" icon="copy-outline" text={t('prospecting.twin')} /> : null}
      {ad.noAgencies ? <Pill tone="orange" icon="warning-outline" text={t('prospecting.noAgencies')} /> : null}
      {ad.objection ? <Pill {...OBJECTION_LOOK} text={t('doNotContact.short')} /> : null}
      <SyncPill record={ad} />
    </Row>
  );
}

export default function AdRow({ ad }) {
  const { money, day } = useWords();
  const sourceName = useSourceName();
  const open = useOpenRecord();
  return (
    <ListRow title={ad.title} detail={ad.address} onPress={() => open('ads', ad.id)}>
      <Stack gap="xs">
        <Row wrap align="baseline">
          {ad.price ? (
            <Text as="section" ink="brand">
              {money(ad.price)}
            </Text>
          ) : null}
          <Text as="caption">{`${sourceName(ad)} · ${day(ad.postedAt, 'short')}`}</Text>
        </Row>
        <AdPills ad={ad} />
      </Stack>
    </ListRow>
  );
}
