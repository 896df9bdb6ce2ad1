import { useNavigation } from '@react-navigation/native';
import { InlineList } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperties } from '../../queries/properties.js';
import PropertyCard from './PropertyCard.js';

export default function SellerProperties({ contact }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const defaults = { contactId: contact.id };
  const action = { title: t('properties.new'), onPress: () => navigation.navigate('PropertyForm', { defaults }) };
  return (
    <InlineList
      keepsAction
      query={useProperties(defaults)}
      empty={{ icon: 'home-outline', title: t('properties.empty'), action }}
      renderRow={(property) => (
        <PropertyCard property={property} onPress={() => navigation.push('Property', { id: property.id })} />
      )}
    />
  );
}
