import { DUE_FILTERS, TASK_STATES } from '@linteau/core/agenda/tasks.js';
import { AddButton, Card, Chip, ChipStrip, RecordList, Screen, useChoose } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTasks } from '../../queries/tasks.js';
import { useTeam } from '../../queries/team.js';
import TaskRow from './TaskRow.js';
import { TASK_LOOK } from './TodaysTasks.js';

export default function TasksScreen({ navigation, route }) {
  const { t, field } = useWords();
  const choose = useChoose();
  const { memberOf } = useTeam();
  const { state = 'open', due, ofTeam = false } = route.params ?? {};
  const add = () => navigation.navigate('TaskForm');

  async function chooseDue() {
    const choices = [undefined, ...DUE_FILTERS].map((value) => ({ value, label: t(`tasks.due.${value ?? 'any'}`) }));
    const chosen = await choose({ title: field('dueAt'), options: choices, value: due });
    if (chosen) navigation.setParams({ due: chosen.value });
  }
  return (
    <Screen
      title={t('tasks.title')}
      actions={<AddButton label={t('tasks.new')} onPress={add} />}
      tabs={{
        options: TASK_STATES.map((value) => ({ value, label: t(`tasks.states.${value}`) })),
        value: state,
        onChange: (chosen) => navigation.setParams({ state: chosen, due: undefined }),
      }}
      tools={
        <ChipStrip>
          <Chip
            role="checkbox"
            icon="people-outline"
            label={t('calendar.wholeTeam')}
            on={ofTeam}
            onPress={() => navigation.setParams({ ofTeam: !ofTeam })}
          />
          {state === 'open' ? (
            <Chip role="button" menu label={t(`tasks.due.${due ?? 'any'}`)} on={Boolean(due)} onPress={chooseDue} />
          ) : null}
        </ChipStrip>
      }
    >
      <RecordList
        query={useTasks({ state, due, mine: !ofTeam || undefined })}
        filtered={state !== 'open'}
        empty={{
          ...TASK_LOOK,
          title: t('tasks.none'),
          hint: t('tasks.noneHint'),
          action: { title: t('tasks.new'), onPress: add },
        }}
        renderRow={(task) => (
          <Card flush>
            <TaskRow task={task} assignee={ofTeam ? memberOf(task.assigneeId) : null} />
          </Card>
        )}
      />
    </Screen>
  );
}
