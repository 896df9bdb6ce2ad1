import { valuation } from '@linteau/core/documents/valuation.js';
import { COMPARABLES } from '@linteau/core/estimates/estimate.js';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  FactChips,
  Loaded,
  Notice,
  Section,
  Stack,
  Text,
  useAction,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useEstimate } from '../../queries/estimate.js';
import { useMe } from '../../queries/session.js';
import { usePrinting } from '../../queries/usePrinting.js';
import Comparables, { usePerM2 } from './Comparables.js';
import SpreadChart from './SpreadChart.js';

export const ESTIMATE_LOOK = { icon: 'calculator-outline', tone: 'teal' };

function Figure({ title, figure: { price, low, high }, transaction, as }) {
  const { t, money, priceOf } = useWords();
  return (
    <Stack gap="hair">
      <Text as="eyebrow">{title}</Text>
      <Text as={as} ink="brand">
        {priceOf({ price, transaction })}
      </Text>
      <Text as="strong">{t('estimate.range', { low: money(low), high: money(high) })}</Text>
    </Stack>
  );
}

function Figures({ query, answer }) {
  const { t, date, number } = useWords();
  const perM2 = usePerM2();
  const { documents } = useDevice();
  const { letterhead } = usePrinting();
  const { member: agent } = useMe();
  const [share, sharing] = useAction(async () =>
    documents.sharePdf(valuation({ query, answer, agent, ...(await letterhead()) })),
  );
  const { count, radiusKm, estimate, refined } = answer;
  const title = query.asOf ? t('estimate.valuedOn', { date: date(answer.date) }) : t('estimate.title');

  return (
    <Card>
      <Figure as="display" title={title} figure={estimate} transaction={query.transaction} />
      <FactChips facts={[perM2({ ...query, ...estimate }), t('estimate.basis', { number: number(count), radiusKm })]} />
      <Divider />
      <Figure as="figure" title={t('estimate.refined')} figure={refined} transaction={query.transaction} />
      <Text as="caption">{t('estimate.refinedHint')}</Text>
      <Button icon="document-text-outline" title={t('estimate.share')} busy={sharing} onPress={share} />
    </Card>
  );
}

function Answer({ query, answer }) {
  const { t } = useWords();
  const { estimate, radiusKm, count: found } = answer;
  return (
    <Stack gap="xl">
      {answer.approximate ? <Notice tone="orange" text={t('estimate.approximate')} /> : null}
      {estimate ? (
        <>
          <Figures query={query} answer={answer} />
          <Section title={t('estimate.spread')}>
            <SpreadChart steps={answer.spread} estimate={estimate} surfaceM2={query.surfaceM2} />
          </Section>
          <Comparables answer={answer} />
        </>
      ) : (
        <EmptyState
          {...ESTIMATE_LOOK}
          title={t('estimate.tooFew')}
          hint={t('estimate.tooFewHint', { ...COMPARABLES, radiusKm, found })}
        />
      )}
    </Stack>
  );
}

export default function Valuation({ query }) {
  const { t } = useWords();
  const read = useEstimate(query);
  if (read.error?.fields?.address)
    return (
      <EmptyState
        icon="location-outline"
        tone="orange"
        title={t('estimate.unplaced')}
        hint={t('estimate.unplacedHint')}
      />
    );
  return <Loaded query={read}>{(answer) => <Answer query={query} answer={answer} />}</Loaded>;
}
