import { useAction, useConfirm } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useOffered } from '../../navigation/offered.js';
import { useSession } from '../../queries/session.js';
import { useUnsent } from '../../queries/sync.js';

/** `[signOut, busy]`. It warns of unsent work, and lets each area tidy up first. */
export function useSignOut() {
  const { t } = useWords();
  const device = useDevice();
  const { session, me, workspace } = useSession();
  const confirm = useConfirm();
  const steps = useOffered('beforeSignOut');
  const count = useUnsent().length;

  return useAction(async () => {
    const warning = {
      title: t('settings.unsentTitle'),
      text: t('settings.unsentText', { count }),
      confirm: t('settings.signOutAnyway'),
    };
    if (count > 0 && !(await confirm(warning))) return;
    for (const { run } of steps) await run({ device, workspace, me, confirm, t });
    await session.signOut();
  });
}
