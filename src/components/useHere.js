import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { Hindrance } from '../lib/failures.js';
import { useConfirm } from './Dialog.js';
import { useAction } from './useAction.js';

/** `[locate, busy]`. It hands the phone's position to `onHere`, or explains why there is none. */
export function useHere(onHere) {
  const { t } = useWords();
  const { location, links } = useDevice();
  const confirm = useConfirm();
  return useAction(async () => {
    const here = await location
      .here()
      .catch((cause) => Promise.reject(Object.assign(new Hindrance('position.unknown'), { cause })));
    if (here) return onHere(here);
    const question = {
      title: t('position.refused'),
      text: t('position.refusedHint'),
      confirm: t('common.openSettings'),
      tone: 'navy',
    };
    return (await confirm(question)) && links.openSettings();
  });
}
