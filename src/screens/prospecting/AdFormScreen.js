import { PROPERTY_TYPES } from '@linteau/core/properties/schemas.js';
import { leadInput } from '@linteau/core/prospecting/ads.js';
import { Card, Section } from '../../components/index.js';
import {
  AddressField,
  ChoiceField,
  FormScreen,
  NumberField,
  RecordToEdit,
  TextField,
  useRecordForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { AD } from '../../queries/ads.js';
import SizeFields from '../estimate/SizeFields.js';

function AdForm({ ad, onDone }) {
  const { t, field, options } = useWords();
  const form = useRecordForm({ kind: AD, record: ad, schema: leadInput });
  return (
    <FormScreen form={form} title={t(ad ? 'prospecting.edit' : 'prospecting.newLead')} onDone={onDone}>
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

export default function AdFormScreen({ navigation }) {
  const { t } = useWords();
  const openNew = ({ id }) => navigation.replace('PrivateAd', { id });
  return (
    <RecordToEdit kind={AD} title={t('prospecting.edit')}>
      {(ad) => <AdForm ad={ad} onDone={ad ? undefined : openNew} />}
    </RecordToEdit>
  );
}
