import { useNavigation } from '@react-navigation/native';
import { FINANCINGS, offerInput } from '@linteau/core/deals/offers.js';
import { Card } from '../../components/index.js';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  RecordToEdit,
  TextField,
  useRecordForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { OFFER } from '../../queries/deals.js';
import { useProperty } from '../../queries/properties.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';

function OfferForm({ offer, defaults }) {
  const { t, options, priceOf } = useWords();
  const navigation = useNavigation();
  const form = useRecordForm({ kind: OFFER, record: offer, schema: offerInput, defaults });
  const { data: property } = useProperty(form.watch('propertyId'));
  return (
    <FormScreen
      form={form}
      title={t(offer ? 'offers.revise' : 'offers.record')}
      subtitle={offer?.contact?.name}
      onDone={offer ? undefined : ({ propertyId }) => navigation.popTo('Offers', { propertyId })}
    >
      {offer?.contact ? null : (
        <Card>
          <PropertyField required />
          <ContactField kind="buyer" required />
        </Card>
      )}
      <Card>
        <NumberField
          name="amount"
          required
          unit="€"
          hint={property ? t('offers.asking', { price: priceOf(property) }) : undefined}
        />
        {property?.transaction === 'rent' ? null : (
          <ChoiceField name="financing" options={options('financing', FINANCINGS)} />
        )}
        <DateField name="expiresOn" />
        <TextField name="note" multiline />
      </Card>
    </FormScreen>
  );
}

export default function OfferFormScreen({ route }) {
  const { t } = useWords();
  return (
    <RecordToEdit kind={OFFER} title={t('offers.revise')}>
      {(offer) => <OfferForm offer={offer} defaults={route.params?.defaults} />}
    </RecordToEdit>
  );
}
