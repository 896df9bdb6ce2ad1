import { PAGE_SIZE } from '@linteau/core/fields.js';
import { frameAround, Loaded, MapView, Screen, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useContact, useSearches } from '../../queries/contacts.js';
import { useMatches } from '../../queries/matches.js';
import { shapesOf } from '../searches/shapes.js';
import { propertyScreenOf } from './MatchSheet.js';
import { scoreTone } from './Score.js';

const MAX_PINS = 150;

export default function MatchingMapScreen({ navigation, route }) {
  const { t, titleOf, priceOf } = useWords();
  const { contactId } = route.params;
  const { data: contact } = useContact(contactId);
  const { points, ...shapes } = shapesOf(useSearches(contactId).data ?? []);
  const query = useMatches({ contactId, limit: PAGE_SIZE.max });

  const pins = (query.data ?? [])
    .filter(({ property, state, score }) => property.lat !== null && state !== 'rejected' && score > 0)
    .slice(0, MAX_PINS)
    .map(({ property, score, holderName }) => ({
      id: property.id,
      lat: property.lat,
      lng: property.lng,
      tone: scoreTone(score),
      label: [titleOf(property), priceOf(property), holderName].filter(Boolean).join(' · '),
    }));

  return (
    <Screen
      title={t('matches.map')}
      subtitle={contact?.name}
      footer={
        <Text as="detail" align="center">
          {t(pins.length === MAX_PINS ? 'matches.mapBest' : 'matches.mapHint', { count: pins.length })}
        </Text>
      }
    >
      <Loaded query={query} pad="lg">
        {() => (
          <MapView
            frame={frameAround([...points, ...pins])}
            pins={pins}
            {...shapes}
            onPinPress={({ id }) =>
              navigation.push(...propertyScreenOf(query.data.find(({ propertyId }) => propertyId === id)))
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
