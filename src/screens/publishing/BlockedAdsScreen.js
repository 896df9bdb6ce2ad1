import { describeMissing } from '@linteau/core/listing/delivery.js';
import { Card, ListRow, RecordList, Screen, Text, Thumbnail } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useBlockedAds } from '../../queries/publishing.js';

export default function BlockedAdsScreen({ navigation, route }) {
  const { t, titleOf, language } = useWords();
  return (
    <Screen title={t('publishing.blocked')}>
      <RecordList
        query={useBlockedAds(route.params?.portalAccountId)}
        empty={{ icon: 'checkmark-done-outline', tone: 'green', title: t('publishing.noneBlocked') }}
        renderRow={(property) => (
          <Card flush>
            <ListRow
              leading={<Thumbnail property={property} />}
              title={titleOf(property)}
              detail={[property.reference, property.city].filter(Boolean).join(' · ')}
              onPress={() => navigation.push('Property', { id: property.id, tab: 'publishing' })}
            >
              <Text as="caption" ink="red" lines={3}>
                {describeMissing(property.missing, language)}
              </Text>
            </ListRow>
          </Card>
        )}
      />
    </Screen>
  );
}
