import { daysBetween } from '@linteau/core/dates.js';
import { EXPIRY_NOTICE_DAYS, numberOf } from '@linteau/core/mandates.js';
import { ProgressBar, Row, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';

/** How much of a mandate's time is left. */
export default function MandateProgress({ mandate }) {
  const { t, label } = useWords();
  const count = Math.max(0, daysBetween(useTodayDate(), mandate.endDate) + 1);
  const ending = count <= EXPIRY_NOTICE_DAYS;
  const left = t('mandates.daysLeft', { count });
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text as="caption">{`${t('mandates.numbered', { number: numberOf(mandate) })} · ${label('mandateKind', mandate.kind)}`}</Text>
        <Text as="label" ink={ending ? 'orange' : 'muted'}>
          {left}
        </Text>
      </Row>
      <ProgressBar
        label={left}
        tone={ending ? 'orange' : 'blue'}
        share={count / (daysBetween(mandate.startDate, mandate.endDate) + 1)}
      />
    </Stack>
  );
}
