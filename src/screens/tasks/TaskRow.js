import { useNavigation } from '@react-navigation/native';
import { canEditTask } from '@linteau/core/agenda/tasks.js';
import { daysBetween, localDate } from '@linteau/core/dates.js';
import { IconButton, ListRow, Pill, Row, SyncPill } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { useFinish } from './FinishSheet.js';

const NEAR_DAYS = { '-1': 'tasks.yesterday', 0: 'today.title', 1: 'tasks.tomorrow' };

export function TaskPills({ task, assignee }) {
  const { t, label, day, time } = useWords();
  const days = daysBetween(useTodayDate(), localDate(task.dueAt, useMe().agency.timeZone));
  const isOpen = task.state === 'open';
  const urgency = days < 0 ? 'red' : 'orange';
  return (
    <Row wrap gap="xs">
      {isOpen ? null : <Pill tone={task.state === 'done' ? 'green' : 'grey'} text={label('taskState', task.state)} />}
      <Pill
        icon="time-outline"
        tone={isOpen && days <= 0 ? urgency : 'grey'}
        text={`${days in NEAR_DAYS ? t(NEAR_DAYS[days]) : day(task.dueAt)}, ${time(task.dueAt)}`}
      />
      {assignee?.displayName ? <Pill tone={assignee.tone} text={assignee.displayName} /> : null}
      {task.auto ? <Pill tone="teal" icon="flash-outline" text={t('tasks.automatic')} /> : null}
      <SyncPill record={task} />
    </Row>
  );
}

/** `assignee` is a member of `useTeam`, for a list of the whole team's tasks. */
export default function TaskRow({ task, assignee }) {
  const { t, titleOf } = useWords();
  const navigation = useNavigation();
  const { member } = useMe();
  const finish = useFinish(task);
  const canFinish = task.state === 'open' && !task.isPreview && canEditTask(member, task);
  const subject = task.contact?.name ?? (task.property && titleOf(task.property));

  return (
    <ListRow
      title={task.title}
      detail={subject}
      action={
        canFinish ? (
          <IconButton
            icon="checkmark"
            tone="green"
            label={t('tasks.finishNamed', { title: task.title })}
            onPress={finish}
          />
        ) : null
      }
      onPress={task.isPreview ? undefined : () => navigation.push('Task', { id: task.id })}
    >
      <TaskPills task={task} assignee={assignee} />
    </ListRow>
  );
}
