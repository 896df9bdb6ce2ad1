import { STAGES } from '@linteau/core/deals/funnel.js';
import { BarChart, Card, Loaded, Row, Stack, Text } from '../../components/index.js';
import { useDuration } from '../../i18n/useDuration.js';
import { useWords } from '../../i18n/useWords.js';
import { useSales } from '../../queries/deals.js';
import { useTeam } from '../../queries/team.js';
import { CountedRecordsLink } from '../activity/CountedRecordsScreen.js';
import { isAmong } from '../calendar/AgentChips.js';

const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
const describe = ({ label, value }) => `${label}, ${value}`;
const largestFirst = (bars) => bars.sort((left, right) => right.value - left.value);

function Figures({ figures }) {
  return (
    <Row align="flex-start" gap="md">
      {figures.map(([label, value]) => (
        <Stack key={label} gap="hair" grow>
          <Text as="figure" ink="brand">
            {value}
          </Text>
          <Text as="label">{label}</Text>
        </Stack>
      ))}
    </Row>
  );
}

function FeesCard({ fees, ...choice }) {
  const { t, field, money } = useWords();
  const { memberOf } = useTeam();
  const euros = (amount) => money(Math.round(amount));
  const bars = fees.map(({ memberId, earned, expected }) => ({
    key: memberId,
    label: memberOf(memberId).displayName,
    value: earned,
    compared: expected,
  }));
  return (
    <Card>
      <Text as="eyebrow">{field('feePct')}</Text>
      <Figures
        figures={[
          [t('sales.earned'), euros(total(fees, 'earned'))],
          [t('sales.expected'), euros(total(fees, 'expected'))],
        ]}
      />
      <BarChart tone="gold" bars={largestFirst(bars)} format={euros} describe={describe} />
      <CountedRecordsLink figure="deals" {...choice} />
    </Card>
  );
}

function FunnelCards({ enquiries, ...choice }) {
  const { t, label, number, percent } = useWords();
  const duration = useDuration();
  const [count, answered] = [total(enquiries, 'count'), total(enquiries, 'answered')];
  const bar = (name, counts) => ({ key: name, label: name, value: total(enquiries.filter(counts), 'count') });
  const sourceOf = ({ source, sourceName }) => sourceName ?? label('enquirySource', source);
  const sources = [...new Set(enquiries.map(sourceOf))].map((name) => bar(name, (row) => sourceOf(row) === name));

  return (
    <>
      <Card>
        <Text as="eyebrow">{t('sales.funnel')}</Text>
        <BarChart
          tone="purple"
          format={number}
          describe={describe}
          bars={STAGES.map((name, rank) => bar(t(`sales.stages.${name}`), ({ stage }) => stage >= rank))}
        />
        {answered > 0 ? (
          <Figures
            figures={[
              [t('sales.firstAnswer'), duration(total(enquiries, 'minutes') / answered)],
              [t('sales.withinHour'), percent(Math.round((100 * total(enquiries, 'withinHour')) / count))],
            ]}
          />
        ) : null}
      </Card>
      {count > 0 ? (
        <Card>
          <Text as="eyebrow">{t('sales.bySource')}</Text>
          <BarChart tone="teal" format={number} describe={describe} bars={largestFirst(sources)} />
          <CountedRecordsLink figure="enquiries" {...choice} />
        </Card>
      ) : null}
    </>
  );
}

export default function SalesSections({ period, agents }) {
  const isChosen = isAmong(agents);
  return (
    <Loaded query={useSales(period)} rows={2}>
      {({ fees, enquiries }) => (
        <>
          <FeesCard fees={fees.filter(isChosen)} period={period} agents={agents} />
          <FunnelCards enquiries={enquiries.filter(isChosen)} period={period} agents={agents} />
        </>
      )}
    </Loaded>
  );
}
