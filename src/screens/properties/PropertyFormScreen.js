import { useState } from 'react';
import { propertyInput } from '@linteau/core/properties/schemas.js';
import { Card, Notice } from '../../components/index.js';
import { FormScreen, RecordToEdit, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY } from '../../queries/properties.js';
import { useStored } from '../../queries/reads.js';
import ContactField from '../contacts/ContactField.js';
import NewPhotos from '../photos/NewPhotos.js';
import { useQueuePhoto } from '../photos/usePhotos.js';
import EssentialFields, { USUAL_PROPERTY } from './EssentialFields.js';
import { needsPin, usePlacePin } from './usePlacePin.js';

function PropertyForm({ property, defaults, navigation }) {
  const { t } = useWords();
  const queuePhoto = useQueuePhoto();
  const placePin = usePlacePin();
  const storedProperty = useStored('properties');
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
    defaults: { ...USUAL_PROPERTY, ...defaults },
    afterSave,
  });
  const mandate = property?.mandate;
  const [transaction, price] = form.watch(['transaction', 'price']);

  return (
    <FormScreen
      form={form}
      title={t(property ? 'properties.edit' : 'properties.new')}
      subtitle={property?.reference}
      dirty={uris.length > 0}
      onDone={({ id }) => (property ? navigation.goBack() : navigation.replace('Property', { id }))}
    >
      <Card>
        <EssentialFields form={form}>
          {mandate && price !== property.price && property.status !== 'sold' ? (
            <Notice tone="orange" text={t('mandates.priceNeedsAmendment')} />
          ) : null}
        </EssentialFields>
        {mandate ? null : <ContactField kind="seller" label={t('parties.seller', { context: transaction })} />}
      </Card>
      {property ? null : <NewPhotos uris={uris} onChange={setUris} />}
    </FormScreen>
  );
}

export default function PropertyFormScreen({ navigation, route }) {
  const { t } = useWords();
  return (
    <RecordToEdit kind={PROPERTY} title={t('properties.edit')}>
      {(property) => <PropertyForm property={property} defaults={route.params?.defaults} navigation={navigation} />}
    </RecordToEdit>
  );
}
