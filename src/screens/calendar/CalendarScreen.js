import { addUnits, daysOf, periodAround } from '@linteau/core/agenda/periods.js';
import { instantAt } from '@linteau/core/dates.js';
import { AddButton, Body, Card, IconButton, Loaded, PeriodStepper, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe, useTodayDate, useWorkspace } from '../../queries/session.js';
import SyncSwitch from '../phoneSync/SyncSwitch.js';
import SyncButton from '../sync/SyncButton.js';
import { AgentChips } from './AgentChips.js';
import { bookingOf } from './Booking.js';
import DayGrid from './DayGrid.js';
import DayLists from './DayLists.js';
import DayTimeline from './DayTimeline.js';
import UnitSwitch from './UnitSwitch.js';
import { useAgenda } from './useAgenda.js';
import { usePeriodTitle } from './usePeriodTitle.js';

const VIEWS = ['day', 'week', 'month'];
const USUAL_TIME = '10:00';

export default function CalendarScreen({ navigation, route }) {
  const { t } = useWords();
  const { member, agency } = useMe();
  const { refresh } = useWorkspace();
  const today = useTodayDate();
  const { view = 'month', date = today, mine, agents = mine ? [member.id] : [] } = route.params ?? {};
  const { query, memberOf, appointmentsOn, keptOn, grid } = useAgenda({ date, view, agents });
  const title = usePeriodTitle(periodAround(date, view), view);

  const openDay = (chosen) => navigation.setParams({ date: chosen, view: 'day' });

  function book(time = date === today ? null : USUAL_TIME) {
    const defaults = {
      ...(time && { start: instantAt(date, time, agency.timeZone) }),
      ...(agents.length === 1 && { memberId: agents[0] }),
    };
    navigation.navigate(...bookingOf(defaults));
  }
  return (
    <Screen
      title={t('calendar.title')}
      actions={
        <>
          <SyncButton />
          <AddButton label={t('calendar.new')} onPress={book} />
        </>
      }
      tools={
        <>
          <UnitSwitch units={VIEWS} value={view} onChange={(chosen) => navigation.setParams({ view: chosen })} />
          <AgentChips chosen={agents} onChange={(chosen) => navigation.setParams({ agents: chosen })} />
        </>
      }
    >
      <Body onRefresh={refresh}>
        <Card>
          <PeriodStepper title={title} onStep={(step) => navigation.setParams({ date: addUnits(date, step, view) })}>
            {date === today ? null : (
              <IconButton
                icon="today-outline"
                tone="blue"
                label={t('calendar.backToToday')}
                onPress={() => navigation.setParams({ date: undefined })}
              />
            )}
          </PeriodStepper>
          <DayGrid
            {...grid}
            chosen={view === 'week' ? null : date}
            onChoose={view === 'week' ? openDay : (chosen) => navigation.setParams({ date: chosen })}
          />
        </Card>
        <Loaded part query={query} rows={2}>
          {() =>
            view === 'day' ? (
              <DayTimeline date={date} appointments={keptOn(date)} memberOf={memberOf} onBook={book} />
            ) : (
              <DayLists
                dates={view === 'week' ? daysOf(query.period) : [date]}
                appointmentsOn={appointmentsOn}
                onOpenDay={openDay}
                memberOf={memberOf}
                onBook={book}
              />
            )
          }
        </Loaded>
        <SyncSwitch name="calendar" />
      </Body>
    </Screen>
  );
}
