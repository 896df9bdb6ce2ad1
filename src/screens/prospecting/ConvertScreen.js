import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { conversionInput } from '@linteau/core/prospecting/ads.js';
import { Card, RecordScreen, Section } from '../../components/index.js';
import {
  AddressField,
  ChoiceField,
  FormScreen,
  NumberField,
  SegmentedField,
  TextField,
  useAppForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAd } from '../../queries/ads.js';
import { useSend } from '../../queries/useSend.js';
import DuplicateWarning from '../contacts/DuplicateWarning.js';
import SizeFields from '../estimate/SizeFields.js';

/** It opens on what the ad says. What the ad does not say stays empty. */
function ConvertForm({ ad, onDone }) {
  const { t, field, options } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: conversionInput,
    defaults: { ...ad, name: ad.sellerName, transaction: 'sale' },
    onSubmit: (values) => send('POST', `/ads/${ad.id}/convert`, values),
  });
  const [name, phone, email] = form.watch(['name', 'phone', 'email']);

  return (
    <FormScreen
      form={form}
      title={t('prospecting.convert')}
      subtitle={t('prospecting.convertHint')}
      submitTitle={t('prospecting.convert')}
      onDone={onDone}
    >
      <Section title={t('prospecting.seller')}>
        <Card>
          <TextField name="name" kind="name" required />
          <TextField name="phone" kind="phone" />
          <TextField name="email" kind="email" />
          <DuplicateWarning typed={{ name, phone, email }} />
        </Card>
      </Section>
      <Section title={field('propertyId')}>
        <Card>
          <AddressField name="address" required />
          <SegmentedField name="transaction" options={options('transaction', TRANSACTIONS)} />
          <ChoiceField name="type" required options={options('propertyType', PROPERTY_TYPES)} />
          <NumberField name="price" required unit="€" />
          <SizeFields surfaceRequired roomsRequired />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function ConvertScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordScreen query={useAd(route.params.id)} title={t('prospecting.convert')}>
      {(ad) => <ConvertForm ad={ad} onDone={({ propertyId }) => navigation.replace('Property', { id: propertyId })} />}
    </RecordScreen>
  );
}
