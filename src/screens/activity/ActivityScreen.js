import { useState } from 'react';
import { MEASURES } from '@linteau/core/agenda/activity.js';
import { addUnits, periodAround } from '@linteau/core/agenda/periods.js';
import { Body, IconButton, Loaded, PeriodStepper, Screen, Stack, Text, useOverlay } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOfferedParts } from '../../navigation/offered.js';
import { useActivity } from '../../queries/activity.js';
import { useTodayDate, useWorkspace } from '../../queries/session.js';
import { AgentChips } from '../calendar/AgentChips.js';
import UnitSwitch from '../calendar/UnitSwitch.js';
import { usePeriodTitle } from '../calendar/usePeriodTitle.js';
import DatesSheet from './DatesSheet.js';
import MeasureCard from './MeasureCard.js';

const UNITS = ['week', 'month', 'quarter', 'dates'];

function Comparison({ period, unit }) {
  const { t } = useWords();
  return <Text as="caption">{t('activity.comparedWith', { period: usePeriodTitle(period, unit) })}</Text>;
}

export default function ActivityScreen() {
  const { t } = useWords();
  const show = useOverlay();
  const { refresh } = useWorkspace();
  const today = useTodayDate();
  const [agents, setAgents] = useState([]);
  const [{ unit, period }, setChoice] = useState({ unit: 'month', period: periodAround(today, 'month') });
  const sections = useOfferedParts('activitySections', { period, agents });
  const query = useActivity(period);
  const title = usePeriodTitle(period, unit);

  async function chooseUnit(chosen) {
    const dates =
      chosen === 'dates'
        ? await show((close) => <DatesSheet period={period} onClose={close} />)
        : periodAround(today, chosen);
    if (dates) setChoice({ unit: chosen, period: dates });
  }
  const step = (count) => setChoice({ unit, period: periodAround(addUnits(period.from, count, unit), unit) });

  return (
    <Screen
      title={t('activity.title')}
      tools={
        <>
          <UnitSwitch units={UNITS} value={unit} onChange={chooseUnit} />
          <AgentChips chosen={agents} onChange={setAgents} />
        </>
      }
    >
      <Body onRefresh={refresh}>
        <Stack gap="none">
          <PeriodStepper title={title} tone="white" onStep={unit === 'dates' ? null : step}>
            {unit === 'dates' ? (
              <IconButton
                icon="create-outline"
                tone="white"
                label={t('activity.chooseDates')}
                onPress={() => chooseUnit('dates')}
              />
            ) : null}
          </PeriodStepper>
          {query.data ? <Comparison period={query.data.previous} unit={unit} /> : null}
        </Stack>
        <Loaded query={query}>
          {(activity) => (
            <>
              {MEASURES.map((measure) => (
                <MeasureCard key={measure} measure={measure} activity={activity} agents={agents} />
              ))}
              {sections}
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
