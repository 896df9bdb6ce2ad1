import { useNavigation } from '@react-navigation/native';
import { AddButton, Button, Card, EmptyState, RowGroup, Section, Stack, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodaysTasks } from '../../queries/tasks.js';
import TaskRow from './TaskRow.js';

export const TASK_LOOK = { icon: 'checkbox-outline', tone: 'orange' };
const SHOWN = 5;

export const useDueCount = (today) =>
  useTodaysTasks(today).reduce((sum, { due, count }) => sum + (due === 'week' ? 0 : count), 0);

export function TodaysTasks({ today }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const groups = useTodaysTasks(today).filter(({ count }) => count > 0);

  return (
    <Section
      title={t('tasks.title')}
      action={
        <AddButton
          kind="plain"

          label={t('tasks.new')}
          onPress={() => navigation.navigate('TaskForm')}
        />
      }
    >
      {groups.length === 0 ? (
        <Card flush>
          <EmptyState compact {...TASK_LOOK} title={t('tasks.none')} hint={t('tasks.noneHint')} />
        </Card>
      ) : null}
      {groups.map(({ due, tasks, count }) => (
        <Stack key={due} gap="sm">
          <Text as="eyebrow" ink={due === 'overdue' ? 'red' : 'muted'}>
            {t(`tasks.due.${due}`)}
          </Text>
          <RowGroup>
            {tasks.slice(0, SHOWN).map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
            {count > Math.min(SHOWN, tasks.length) ? (
              <Button
                small
                kind="plain"
                title={`${t('common.seeAll')} (${count > 99 ? '99+' : count})`}
                onPress={() => navigation.navigate('Tasks', { due })}
              />
            ) : null}
          </RowGroup>
        </Stack>
      ))}
    </Section>
  );
}
