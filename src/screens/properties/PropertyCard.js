import { StyleSheet } from 'react-native';
import { Card, FactChips, Photo, Pill, Row, Stack, SyncPill, Text } from '../../components/index.js';
import { size } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';
import MandateProgress from './MandateProgress.js';
import StatusPill from './StatusPill.js';
import { useKeyFacts } from './useKeyFacts.js';

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  noCover: { height: size.thumb },
  pills: { position: 'absolute', top: 0, left: 0, right: 0 },
});

/** `note` follows the town, as a distance does. Children go at the foot. */
export default function PropertyCard({ property, note, onPress, children }) {
  const { label, titleOf, priceOf } = useWords();
  const [cover] = property.photoKeys;
  return (
    <Card flush onPress={onPress}>
      <Photo
        photoKey={cover}
        uri={property.coverUrl}
        style={cover || property.coverUrl ? styles.cover : styles.noCover}
      />
      <Stack gap="sm" pad="lg">
        <Stack gap="hair">
          <Text as="name" lines={2}>
            {titleOf(property)}
          </Text>
          <Text as="caption" lines={1}>
            {[property.city ?? property.address, note, property.reference].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Text as="title" ink="brand">
          {priceOf(property)}
        </Text>
        <FactChips facts={useKeyFacts(property)} />
        {property.mandate && property.status !== 'sold' ? <MandateProgress mandate={property.mandate} /> : null}
        <SyncPill record={property} />
        {children}
      </Stack>
      <Row pad="md" justify="space-between" style={styles.pills}>
        <Pill tone="white" text={label('transaction', property.transaction)} />
        <StatusPill onCover property={property} />
      </Row>
    </Card>
  );
}
