import { toast, useAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSend } from '../../queries/useSend.js';

/** `[test, busy]` for a route that tries a server, with the outcome as a toast. */
export function useConnectionTest(url) {
  const { t } = useWords();
  const send = useSend();
  return useAction(async () => {
    const { ok, error } = await send('POST', url);
    if (ok) toast.done(t('portals.testPassed'));
    else toast.failed(error);
  });
}
