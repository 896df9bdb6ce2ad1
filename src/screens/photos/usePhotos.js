import { PHOTO_LIMITS, PHOTO_SIZES } from '@linteau/core/photos.js';
import { Refusal } from '@linteau/core/refusal.js';
import { useAction, useOfferSettings } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useDevice } from '../../lib/device.js';
import { Hindrance } from '../../lib/failures.js';
import { useWorkspace } from '../../queries/session.js';

export const unreadable = (cause) => Promise.reject(Object.assign(new Refusal('not_an_image'), { cause }));

/** `[pick, busy]`, where `pick('camera' | 'library')` resizes up to `room` photos and hands each to `onPhoto(uri)`. */
export function usePickPhotos({ room, onPhoto }) {
  const { t } = useWords();
  const { photos } = useDevice();
  const offerSettings = useOfferSettings();

  async function explainRefusal() {
    await offerSettings({ title: t('photos.cameraRefused'), text: t('photos.cameraRefusedHint') });
    return [];
  }

  return useAction(async (source) => {
    const picked = room > 0 ? ((await photos.pick(source, room).catch(unreadable)) ?? (await explainRefusal())) : [];
    let failure =
      room <= 0 || picked.length > room ? new Hindrance('photos.tooMany', { max: PHOTO_LIMITS.perProperty }) : null;
    // One unreadable file does not cost the others.
    for (const photo of picked.slice(0, room)) {
      await photos
        .resize(photo, PHOTO_SIZES.full)
        .then(onPhoto, unreadable)
        .catch((error) => (failure = error));
    }
    if (failure) throw failure;
  });
}

export function useQueuePhoto() {
  const { photos } = useWorkspace();
  const { titleOf } = useWords();
  return (property, uri) => photos.add({ propertyId: property.id, uri, label: titleOf(property) });
}
