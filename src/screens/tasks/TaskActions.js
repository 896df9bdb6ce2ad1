import { Button, QuickAction, QuickActions, useAction, useChoose, useOverlay } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { TASK } from '../../queries/tasks.js';
import { useTeam } from '../../queries/team.js';
import { useFinish } from './FinishSheet.js';
import PostponeSheet from './PostponeSheet.js';

function useChange(task) {
  const save = useSave(TASK);
  return useAction((changes) => save.edit(task, changes));
}

export function OpenTaskActions({ task }) {
  const { t, field } = useWords();
  const show = useOverlay();
  const choose = useChoose();
  const { options } = useTeam();
  const [change, busy] = useChange(task);

  async function assign() {
    const chosen = await choose({ title: field('assigneeId'), options, value: task.assigneeId });
    if (chosen) await change({ assigneeId: chosen.value });
  }
  return (
    <QuickActions>
      <QuickAction
        icon="time-outline"
        tone="orange"
        title={t('tasks.postpone')}
        onPress={() => show((close) => <PostponeSheet task={task} onClose={close} />)}
      />
      <QuickAction icon="person-outline" tone="purple" title={t('tasks.assign')} disabled={busy} onPress={assign} />
      <QuickAction
        icon="close"
        tone="red"
        title={t('tasks.cancel')}
        disabled={busy}
        onPress={() => change({ state: 'cancelled' })}
      />
    </QuickActions>
  );
}

export function MainTaskButton({ task }) {
  const { t } = useWords();
  const finish = useFinish(task);
  const [change, busy] = useChange(task);
  return task.state === 'open' ? (
    <Button icon="checkmark" tone="green" title={t('tasks.finishTitle')} onPress={finish} />
  ) : (
    <Button
      kind="outline"
      icon="refresh"
      title={t('tasks.reopen')}
      busy={busy}
      onPress={() => change({ state: 'open' })}
    />
  );
}
