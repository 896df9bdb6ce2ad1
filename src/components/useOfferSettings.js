import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { useConfirm } from './Dialog.js';

/** Gives a function that explains a refused permission with `{title, text}`, and offers the phone's settings. */
export function useOfferSettings() {
  const { t } = useWords();
  const { links } = useDevice();
  const confirm = useConfirm();
  return async (refusal) => {
    if (await confirm({ ...refusal, confirm: t('common.openSettings'), tone: 'navy' })) await links.openSettings();
  };
}
