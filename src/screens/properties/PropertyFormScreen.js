import { useState } from 'react';
import { PROPERTY_TYPES, propertyInput, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { Card, RecordScreen } from '../../components/index.js';
import {
  AddressField,
  ChoiceField,
  FieldRow,
  FormScreen,
  NumberField,
  SegmentedField,
  useRecordForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY, useProperty, useStoredProperty } from '../../queries/properties.js';
import NewPhotos from '../photos/NewPhotos.js';
import { useQueuePhoto } from '../photos/usePhotos.js';
import { needsPin, usePlacePin } from './usePlacePin.js';

function PropertyForm({ property, navigation }) {
  const { t, options } = useWords();
  const queuePhoto = useQueuePhoto();
  const placePin = usePlacePin();
  const storedProperty = useStoredProperty();
  const [uris, setUris] = useState([]);

  async function afterSave(saved) {
    for (const uri of uris) {
      await queuePhoto(saved, uri);
      setUris((left) => left.filter((other) => other !== uri));
    }
    // Only the server's answer tells how well the address was placed. Offline, the property's screen asks later.
    const stored = storedProperty(saved.id);
    if (stored?.address === saved.address && saved.address !== property?.address && needsPin(stored))
      await placePin(stored);
  }
  const form = useRecordForm({
    kind: PROPERTY,
    record: property,
    schema: propertyInput,
    defaults: { type: 'flat', transaction: 'sale' },
    afterSave,
  });

  return (
    <FormScreen
      form={form}
      title={t(property ? 'properties.edit' : 'properties.new')}
      subtitle={property?.reference}
      dirty={uris.length > 0}
      onDone={({ id }) => (property ? navigation.goBack() : navigation.replace('Property', { id }))}
    >
      <Card>
        <SegmentedField name="transaction" options={options('transaction', TRANSACTIONS)} />
        <ChoiceField name="type" required options={options('propertyType', PROPERTY_TYPES)} />
        <NumberField name="price" required unit="€" hint={t(`properties.priceHints.${form.watch('transaction')}`)} />
        <FieldRow>
          <NumberField name="surfaceM2" required decimals unit="m²" />
          <NumberField name="rooms" required />
        </FieldRow>
        <AddressField name="address" required />
      </Card>
      {property ? null : <NewPhotos uris={uris} onChange={setUris} />}
    </FormScreen>
  );
}

export default function PropertyFormScreen({ navigation, route }) {
  const { t } = useWords();
  const id = route.params?.id;
  const query = useProperty(id);
  if (!id) return <PropertyForm navigation={navigation} />;
  return (
    <RecordScreen query={query} title={t('properties.edit')}>
      {(property) => <PropertyForm property={property} navigation={navigation} />}
    </RecordScreen>
  );
}
