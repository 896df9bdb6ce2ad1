import { useState } from 'react';
import { label } from '@linteau/core/language.js';
import { PRINT_LAYOUTS, printAds } from '@linteau/core/listing/printAds.js';
import { useAction, useConfirm } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { useTodayDate } from '../../queries/session.js';
import { usePrinting } from '../../queries/usePrinting.js';
import { useSend } from '../../queries/useSend.js';

const ADS_AT_ONCE = 4;
const REASONS_SHOWN = 3;

/** `make('preview')` opens the print preview, and `make('share')` the share sheet. `progress` is `{step, done, total}` meanwhile. */
export function usePrintBatch({ propertyIds, layout }) {
  const { t, language } = useWords();
  const { documents } = useDevice();
  const { inlinePhoto, letterhead } = usePrinting();
  const today = useTodayDate();
  const send = useSend();
  const confirm = useConfirm();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  async function agreeToLeaveOut({ ads, blocked }) {
    if (blocked.length === 0) return true;
    const reasons = blocked.slice(0, REASONS_SHOWN).map(({ title, reason }) => `${title} — ${reason}`);
    if (ads.length === 0) {
      setFailure(reasons.join('\n'));
      return false;
    }
    const title = t('printing.blocked', { count: blocked.length });
    return confirm({ title, text: reasons.join('\n\n'), confirm: t('printing.goOn'), tone: 'navy' });
  }

  async function picturesOf(ads) {
    const { photos, largeCover } = PRINT_LAYOUTS[layout];
    const pictures = {};
    const waiting = [...ads];
    async function fetchInTurn() {
      while (waiting.length > 0) {
        const { id, photoKeys } = waiting.shift();
        pictures[id] = await Promise.all(
          photoKeys
            .slice(0, photos)
            .map((key, index) => inlinePhoto(key, largeCover && index === 0 ? 'print' : 'thumb')),
        );
        setProgress((shown) => shown && { step: 'photos', done: Object.keys(pictures).length, total: ads.length });
      }
    }
    await Promise.all(Array.from({ length: ADS_AT_ONCE }, fetchInTurn)).finally(() => waiting.splice(0));
    return pictures;
  }

  async function produce(purpose) {
    setFailure(null);
    setProgress({ step: 'checking', done: 0, total: propertyIds.length });
    const batch = await send('POST', '/print-previews', { propertyIds });
    if (!(await agreeToLeaveOut(batch))) return;

    const { ads } = batch;
    const pictures = await picturesOf(ads);
    setProgress({ step: 'pdf', done: ads.length, total: ads.length });
    const html = printAds({ ads, layout, pictures, ...(await letterhead()) });
    if (purpose === 'preview') {
      await documents.print({ html });
      return;
    }
    await documents.sharePdf({ html, name: `${label('printLayout', layout, language)} ${today}` });
    await send('POST', '/print-batches', { propertyIds: ads.map(({ id }) => id) });
  }

  const [make] = useAction((purpose) => produce(purpose).finally(() => setProgress(null)), setFailure);

  return { make, progress, failure };
}
