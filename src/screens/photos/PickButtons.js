import { Button, Row } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { usePickPhotos } from './usePhotos.js';

export default function PickButtons({ room, small, onPhoto }) {
  const { t } = useWords();
  const [pick, busy] = usePickPhotos({ room, onPhoto });
  return (
    <Row>
      <Button
        grow
        small={small}
        kind="outline"
        icon="camera-outline"
        title={t('photos.camera')}
        disabled={busy}
        onPress={() => pick('camera')}
      />
      <Button
        grow
        small={small}
        kind={small ? 'outline' : 'solid'}
        icon="images-outline"
        title={t('photos.library')}
        busy={busy}
        onPress={() => pick('library')}
      />
    </Row>
  );
}
