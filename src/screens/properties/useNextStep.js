import { useNavigation } from '@react-navigation/native';
import { missingMentions } from '@linteau/core/listing/legalMentions.js';
import { publicListing } from '@linteau/core/listing/publicListing.js';
import { canEdit } from '@linteau/core/permissions.js';
import { useAction } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY } from '../../queries/properties.js';
import { useMe } from '../../queries/session.js';
import { mandateFormOf } from '../mandates/mandateForm.js';
import { useFixOf } from '../publishing/useFixOf.js';

/** What takes a property towards its sale: a button's props and a `hint`, or null when it only waits for buyers. */
export function useNextStep(property) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { member, agency } = useMe();
  const save = useSave(PROPERTY);
  const fixOf = useFixOf(property);
  const [putOnMarket, busy] = useAction(() => save.edit(property, { status: 'available' }));
  const { id, status, mandate } = property;

  if (status === 'underOffer')
    return { title: t('offers.openDeal'), onPress: () => navigation.push('Deal', { propertyId: id }) };
  if (status === 'sold' || !canEdit(member, property)) return null;
  if (!mandate)
    return status === 'draft'
      ? { title: t('mandates.add'), onPress: () => navigation.navigate(...mandateFormOf(property)) }
      : null;

  const missing = missingMentions(publicListing({ property, mandate, agency })).filter(fixOf);
  if (missing.length > 0 && status !== 'withdrawn')
    return {
      title: t('publishing.completeAd'),
      hint: t('publishing.missingCount', { count: missing.length }),
      onPress: fixOf(missing[0]),
    };
  return status === 'available'
    ? null
    : {
        title: t('properties.putOnMarket'),
        hint: t('properties.putOnMarketHint', { context: property.transaction }),
        busy,
        onPress: putOnMarket,
      };
}
