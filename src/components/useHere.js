import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { Hindrance } from '../lib/failures.js';
import { useAction } from './useAction.js';
import { useOfferSettings } from './useOfferSettings.js';

/** `[locate, busy]`. It hands the phone's position to `onHere`, or explains why there is none. */
export function useHere(onHere) {
  const { t } = useWords();
  const { location } = useDevice();
  const offerSettings = useOfferSettings();
  return useAction(async () => {
    const here = await location
      .here()
      .catch((cause) => Promise.reject(Object.assign(new Hindrance('position.unknown'), { cause })));
    return here ? onHere(here) : offerSettings({ title: t('position.refused'), text: t('position.refusedHint') });
  });
}
