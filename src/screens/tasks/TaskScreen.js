import { canEditTask } from '@linteau/core/agenda/tasks.js';
import {
  Body,
  Card,
  Divider,
  EditButton,
  Facts,
  ListRow,
  RecordScreen,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffered, useOpenRecord } from '../../navigation/offered.js';
import { useMe, useWorkspace } from '../../queries/session.js';
import { useTask } from '../../queries/tasks.js';
import { useTeam } from '../../queries/team.js';
import LinkRows from './LinkRows.js';
import { MainTaskButton, OpenTaskActions } from './TaskActions.js';
import TaskHistory from './TaskHistory.js';
import { TaskPills } from './TaskRow.js';

/** The row that opens what gave rise to a task, unless it has no screen or a row already. */
function useSourceRow({ sourceRef, contactId, propertyId }) {
  const { t } = useWords();
  const open = useOpenRecord();
  const [resource, id] = sourceRef?.split(':') ?? [];
  const hasScreen = useOffered('records').some((kind) => kind.resource === resource && kind.screen);
  if (!hasScreen || [contactId, propertyId].includes(id)) return null;
  return (
    <ListRow
      icon="flash-outline"
      tone="teal"
      title={t([`tasks.sources.${resource}`, 'tasks.sources.other'])}
      onPress={() => open(resource, id)}
    />
  );
}

function TaskPage({ task, navigation }) {
  const { t, field } = useWords();
  const { refresh } = useWorkspace();
  const { memberOf } = useTeam();
  const editable = canEditTask(useMe().member, task);
  const sourceRow = useSourceRow(task);

  return (
    <Screen
      title={t('tasks.one')}
      actions={editable ? <EditButton onPress={() => navigation.navigate('TaskForm', { id: task.id })} /> : null}
      footer={editable ? <MainTaskButton task={task} /> : null}
    >
      <Body onRefresh={refresh}>
        <Stack>
          <Card>
            <Text as="title" role="heading" aria-level={2}>
              {task.title}
            </Text>
            <TaskPills task={task} />
            {task.note ? <Text selectable>{task.note}</Text> : null}
            <Facts facts={[[field('assigneeId'), memberOf(task.assigneeId).displayName]]} />
            {editable && task.state === 'open' ? (
              <>
                <Divider />
                <OpenTaskActions task={task} />
              </>
            ) : null}
          </Card>
          <LinkRows record={task}>{sourceRow}</LinkRows>
        </Stack>
        <TaskHistory task={task} />
      </Body>
    </Screen>
  );
}

export default function TaskScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useTask(route.params.id)} title={t('tasks.one')}>
      {(task) => <TaskPage task={task} navigation={navigation} />}
    </RecordScreen>
  );
}
