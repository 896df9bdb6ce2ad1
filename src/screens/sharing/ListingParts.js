import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { placeLine } from '@linteau/core/listing/ads.js';
import { legalMentions } from '@linteau/core/listing/legalMentions.js';
import { Card, Facts, frameAround, ListRow, MapView, Photo, Pill, Row, Section, Text } from '../../components/index.js';
import { size } from '../../constants/theme.js';
import { useValueText } from '../../i18n/useValueText.js';
import { useWords } from '../../i18n/useWords.js';
import StatusPill from '../properties/StatusPill.js';
import PropertyHeadline from '../properties/PropertyHeadline.js';

const DETAILS = ['bathrooms', 'floor', 'lift', 'plotM2', 'yearBuilt', 'features', 'energyClass', 'climateClass'];
// From a blurred position to the far corner of its cell.
const BLUR_KM = 0.35;

const styles = StyleSheet.create({ hero: { height: size.hero }, count: { position: 'absolute', bottom: 0 } });

export function Cover({ listing: { photoKeys, photoUrls } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = photoKeys.length + photoUrls.length;
  if (count === 0) return null;
  return (
    <Card
      flush
      label={t('photos.openGallery')}
      onPress={() => navigation.navigate('Gallery', { photoKeys, photoUrls })}
    >
      <Photo photoKey={photoKeys[0]} uri={photoUrls[0]} style={styles.hero} />
      <Row pad="md" style={styles.count}>
        <Pill tone="white" icon="images-outline" text={t('photos.count', { count })} />
      </Row>
    </Card>
  );
}

export function Headline({ listing }) {
  const { label } = useWords();
  return (
    <Card>
      <PropertyHeadline property={listing} />
      <Row wrap gap="xs">
        <Pill tone="navy" text={label('transaction', listing.transaction)} />
        <StatusPill property={listing} />
        {listing.exclusive ? <Pill tone="gold" text={label('adKind', 'exclusive')} /> : null}
      </Row>
    </Card>
  );
}

export function Description({ listing }) {
  const { field, language } = useWords();
  const valueText = useValueText('properties');
  const known = DETAILS.filter((name) => listing[name] !== null && listing[name].length !== 0);
  // A file's text carries its own mentions.
  const mentions = listing.through.kind === 'outside' ? '' : legalMentions(listing, language).sentences.join('\n');
  if (!listing.description && !mentions && known.length === 0) return null;
  return (
    <Section title={field('description')}>
      <Card>
        {listing.description ? <Text selectable>{listing.description}</Text> : null}
        {known.length > 0 ? <Facts facts={known.map((name) => [field(name), valueText(name, listing[name])])} /> : null}
        {mentions ? <Text as="caption">{mentions}</Text> : null}
      </Card>
    </Section>
  );
}

export function Place({ listing }) {
  const { t } = useWords();
  const { id, lat, lng, exactPosition } = listing;
  const spot = { id, lat, lng, label: placeLine(listing) };
  if (lat === null) return null;
  return (
    <Card flush>
      <MapView
        still
        frame={frameAround([spot], 3 * BLUR_KM)}
        {...(exactPosition ? { pins: [spot] } : { circles: [{ lat, lng, radiusKm: BLUR_KM }] })}
      />
      <ListRow
        icon="location-outline"
        tone="teal"
        title={spot.label}
        detail={listing.address ? null : t('sharing.blurred')}
      />
    </Card>
  );
}
