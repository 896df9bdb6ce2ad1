import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, Photo, Pill, Press, Row, Stack, Text } from '../../components/index.js';
import { size, space } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import { useQueuedPhotos, useQueuedUri } from '../../queries/sync.js';

const styles = StyleSheet.create({
  hero: { height: size.hero },
  counts: { position: 'absolute', left: space.md, bottom: space.md, pointerEvents: 'none' },
  manage: { position: 'absolute', right: space.sm, bottom: space.sm },
});

/** The top of a property's screen: its cover, which opens the gallery. */
export default function PhotoStrip({ property: { id, photoKeys }, editable }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const queued = useQueuedPhotos(id);
  const uri = useQueuedUri(photoKeys.length === 0 ? queued[0] : undefined);
  const manage = () => navigation.navigate('Photos', { id });

  if (photoKeys.length + queued.length === 0) {
    return (
      <Card tone="navy">
        <Stack gap="xs" align="center">
          <Text as="detail">{t('photos.empty')}</Text>
          {editable ? (
            <Button small kind="outline" icon="camera-outline" title={t('photos.add')} onPress={manage} />
          ) : null}
        </Stack>
      </Card>
    );
  }
  return (
    <Card flush>
      <Press
        label={t('photos.openGallery')}
        onPress={photoKeys.length > 0 ? () => navigation.navigate('Gallery', { photoKeys }) : manage}
      >
        <Photo photoKey={photoKeys[0]} uri={uri} style={styles.hero} />
      </Press>
      <Row gap="xs" style={styles.counts}>
        {photoKeys.length > 0 ? (
          <Pill tone="white" icon="images-outline" text={t('photos.count', { count: photoKeys.length })} />
        ) : null}
        {queued.length > 0 ? (
          <Pill tone="orange" icon="cloud-upload-outline" text={t('photos.waiting', { count: queued.length })} />
        ) : null}
      </Row>
      {editable ? (
        <View style={styles.manage}>
          <IconButton tone="white" icon="camera-outline" label={t('photos.manage')} onPress={manage} />
        </View>
      ) : null}
    </Card>
  );
}
