import { PHOTO_LIMITS } from '@linteau/core/photos.js';
import { Body, EmptyState, RecordScreen, Screen, Stack } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperty } from '../../queries/properties.js';
import { useQueuedPhotos } from '../../queries/sync.js';
import { QueuedPhotoRow, StoredPhotoRow } from './PhotoRows.js';
import PickButtons from './PickButtons.js';
import { useQueuePhoto } from './usePhotos.js';

export default function PhotosScreen({ route }) {
  const { t, titleOf } = useWords();
  const queued = useQueuedPhotos(route.params.id);
  const queuePhoto = useQueuePhoto();

  return (
    <RecordScreen query={useProperty(route.params.id)} title={t('photos.title')}>
      {(property) => {
        const count = property.photoKeys.length + queued.length;
        return (
          <Screen
            title={t('photos.title')}
            subtitle={titleOf(property)}
            footer={
              <PickButtons room={PHOTO_LIMITS.perProperty - count} onPhoto={(uri) => queuePhoto(property, uri)} />
            }
          >
            <Body>
              {count === 0 ? (
                <EmptyState icon="images-outline" title={t('photos.empty')} hint={t('photos.emptyHint')} />
              ) : null}
              <Stack>
                {property.photoKeys.map((key, index) => (
                  <StoredPhotoRow key={key} property={property} index={index} />
                ))}
                {queued.map((entry) => (
                  <QueuedPhotoRow key={entry.fileName} entry={entry} />
                ))}
              </Stack>
            </Body>
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
