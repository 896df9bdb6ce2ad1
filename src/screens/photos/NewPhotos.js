import { StyleSheet, View } from 'react-native';
import { PHOTO_LIMITS } from '@linteau/core/photos.js';
import { Card, IconButton, Photo, Row, Text } from '../../components/index.js';
import { radius, size } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import PickButtons from './PickButtons.js';

const styles = StyleSheet.create({
  photo: { width: size.thumb, height: size.thumb, borderRadius: radius.field },
  corner: { position: 'absolute', top: 0, right: 0 },
});

/** The photos of a property that is not saved yet. `onChange` takes an updater. */
export default function NewPhotos({ uris, onChange }) {
  const { t } = useWords();
  return (
    <Card>
      <Text as="label">{t('photos.title')}</Text>
      {uris.length > 0 ? (
        <Row wrap>
          {uris.map((uri, index) => (
            <View key={uri}>
              <Photo uri={uri} style={styles.photo} />
              <View style={styles.corner}>
                <IconButton
                  icon="close"
                  label={t('photos.removeNumber', { number: index + 1 })}
                  onPress={() => onChange((all) => all.filter((other) => other !== uri))}
                />
              </View>
            </View>
          ))}
        </Row>
      ) : null}
      <PickButtons
        small
        room={PHOTO_LIMITS.perProperty - uris.length}
        onPhoto={(uri) => onChange((all) => [...all, uri])}
      />
    </Card>
  );
}
