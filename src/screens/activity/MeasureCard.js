import { totalOf } from '@linteau/core/agenda/activity.js';
import { BarChart, Card, Divider, IconTile, Pill, Row, Stack, Text, TrendChart } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';
import { isAmong } from '../calendar/AgentChips.js';
import { CountedRecordsLink } from './CountedRecordsScreen.js';

const LOOKS = {
  calls: { icon: 'call-outline', tone: 'blue' },
  viewings: { icon: 'key-outline', tone: 'green' },
  mandates: { icon: 'document-text-outline', tone: 'orange' },
  sales: { icon: 'ribbon-outline', tone: 'purple' },
  messages: { icon: 'mail-outline', tone: 'teal' },
};

const DATE_STYLES = { day: 'short', week: 'short', month: 'medium', year: 'medium' };

const upTo = ({ slices }, index) => ({ items: slices.slice(0, index + 1).flatMap(({ items }) => items) });

function Change({ by }) {
  const { t, number } = useWords();
  if (by === 0) return <Pill text={t('activity.steady')} />;
  return by > 0 ? (
    <Pill tone="green" icon="trending-up" text={`+${number(by)}`} />
  ) : (
    <Pill tone="red" icon="trending-down" text={`−${number(-by)}`} />
  );
}

/** One measure: its running total, and each agent's share. A period under way is held against as much of the one before. */
export default function MeasureCard({ measure, activity, agents }) {
  const { t, number, date } = useWords();
  const { memberOf } = useTeam();
  const today = useTodayDate();
  const { from, to, slices, unit, previous } = activity;
  const title = t(`activity.measures.${measure}`);
  const sumOf = ({ items }, chosen = agents) => totalOf(items.filter(isAmong(chosen)), measure);

  // The line stops at today, unless viewings are booked beyond it.
  const last = slices.findLastIndex((slice) => slice.from <= today || sumOf(slice) > 0);
  const points = slices.map((slice, index) => ({
    label: date(slice.to, DATE_STYLES[unit]),
    value: index <= last ? sumOf(upTo(activity, index)) : null,
  }));
  const isUnderWay = last >= 0 && last < slices.length - 1;
  const before = isUnderWay ? upTo(previous, last) : previous;
  const bars = [
    ...new Set([...activity.items, ...previous.items].filter(isAmong(agents)).map(({ memberId }) => memberId)),
  ]
    .map((id) => ({
      key: id,
      label: memberOf(id).displayName ?? '',
      value: sumOf(activity, [id]),
      compared: sumOf(before, [id]),
    }))
    .sort((left, right) => right.value - left.value);

  return (
    <Card>
      <Row gap="md">
        <IconTile {...LOOKS[measure]} size={48} />
        <Stack gap="none" grow>
          <Text as="eyebrow" role="heading" aria-level={3}>
            {title}
          </Text>
          <Text as="headline">{number(sumOf(activity))}</Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <Change by={sumOf(activity) - sumOf(before)} />
          <Text as="caption">
            {t(isUnderWay ? 'activity.atThisStage' : 'activity.before', { total: sumOf(before) })}
          </Text>
        </Stack>
      </Row>
      <TrendChart
        points={points}
        compared={previous.slices.map((_, index) => sumOf(upTo(previous, index)))}
        tone={LOOKS[measure].tone}
        label={t('activity.trend', { title })}
        format={number}
      />
      <Divider />
      <BarChart
        bars={bars}
        tone={LOOKS[measure].tone}
        format={number}
        describe={({ label, value, compared }) => t('activity.bar', { label, value, compared, title })}
      />
      {sumOf(activity) > 0 ? <CountedRecordsLink figure={measure} period={{ from, to }} agents={agents} /> : null}
    </Card>
  );
}
