import { useNavigation } from '@react-navigation/native';
import { AddButton, InlineList, QuickAction, RecordList, Screen } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffers } from '../../queries/deals.js';
import { useProperty } from '../../queries/properties.js';
import { OFFER_LOOK } from './looks.js';
import OfferCard from './OfferCard.js';

function useEmptyState(defaults) {
  const { t } = useWords();
  const navigation = useNavigation();
  return {
    ...OFFER_LOOK,
    title: t('offers.empty'),
    action: { title: t('offers.record'), onPress: () => navigation.navigate('OfferForm', { defaults }) },
  };
}

export function OffersAction({ property }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <QuickAction
      {...OFFER_LOOK}
      title={t('offers.title')}
      onPress={() => navigation.push('Offers', { propertyId: property.id })}
    />
  );
}

export function BuyerOffers({ contact }) {
  const of = { contactId: contact.id };
  return (
    <InlineList
      keepsAction
      query={useOffers(of)}
      empty={useEmptyState(of)}
      renderRow={(offer) => <OfferCard offer={offer} shows="property" />}
    />
  );
}

export default function OffersScreen({ route }) {
  const { t, titleOf, priceOf } = useWords();
  const of = { propertyId: route.params.propertyId };
  const { data: property } = useProperty(of.propertyId);
  const empty = useEmptyState(of);
  return (
    <Screen
      title={t('offers.title')}
      subtitle={property ? `${priceOf(property)} · ${titleOf(property)}` : null}
      actions={<AddButton label={empty.action.title} onPress={empty.action.onPress} />}
    >
      <RecordList
        query={useOffers(of)}
        empty={empty}
        renderRow={(offer) => <OfferCard offer={offer} shows="buyer" />}
      />
    </Screen>
  );
}
