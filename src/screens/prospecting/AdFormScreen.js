import { PROPERTY_TYPES } from '@linteau/core/properties/schemas.js';
import { leadInput } from '@linteau/core/prospecting/ads.js';
import { Card, RecordScreen, Section } from '../../components/index.js';
import { AddressField, ChoiceField, FormScreen, NumberField, TextField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { AD, useAd } from '../../queries/ads.js';
import SizeFields from '../estimate/SizeFields.js';

function AdForm({ ad, title, onDone }) {
  const { t, field, options } = useWords();
  const form = useRecordForm({ kind: AD, record: ad, schema: leadInput });
  return (
    <FormScreen form={form} title={title} onDone={onDone}>
      <Card>
        <TextField name="title" required placeholder={t('prospecting.leadPlaceholder')} />
        <AddressField name="address" />
        <TextField name="phone" kind="phone" />
        <TextField name="sellerName" kind="name" />
      </Card>
      <Section title={field('propertyId')}>
        <Card>
          <ChoiceField name="type" options={options('propertyType', PROPERTY_TYPES)} />
          <NumberField name="price" unit="€" />
          <SizeFields />
          <TextField name="description" multiline />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function AdFormScreen({ navigation, route }) {
  const { t } = useWords();
  const query = useAd(route.params?.id);
  const title = t('prospecting.edit');
  return route.params?.id ? (
    <RecordScreen query={query} title={title}>
      {(ad) => <AdForm ad={ad} title={title} />}
    </RecordScreen>
  ) : (
    <AdForm title={t('prospecting.newLead')} onDone={({ id }) => navigation.replace('PrivateAd', { id })} />
  );
}
