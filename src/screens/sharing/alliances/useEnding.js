import { useAction, useConfirm } from '../../../components/index.js';
import { useWords } from '../../../i18n/useWords.js';
import { useSend } from '../../../queries/useSend.js';

const PATHS = { partner: 'partners', member: 'grouping-members', membership: 'grouping-members', feed: 'shared-feeds' };

/** `end({id, name})` asks first, then ends a tie of this kind and calls `onEnded`. */
export function useEnding(kind, onEnded) {
  const { t } = useWords();
  const confirm = useConfirm();
  const send = useSend();
  return useAction(async ({ id, name }) => {
    const text = (part) => t(`partners.endings.${kind}.${part}`, { name });
    if (!(await confirm({ title: text('title'), text: text('text'), confirm: text('action') }))) return;
    await send('DELETE', `/${PATHS[kind]}/${id}`);
    onEnded?.();
  })[0];
}
