import { propertyInput } from '@linteau/core/properties/schemas.js';
import { Thumbnail } from '../../components/index.js';
import { FormSheet, RecordField, useRecordForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY } from '../../queries/properties.js';
import EssentialFields, { USUAL_PROPERTY } from './EssentialFields.js';

function NewPropertySheet({ onClose }) {
  const { t } = useWords();
  const form = useRecordForm({ kind: PROPERTY, schema: propertyInput, defaults: USUAL_PROPERTY });
  return (
    <FormSheet form={form} title={t('properties.new')} onClose={onClose}>
      <EssentialFields form={form} />
    </FormSheet>
  );
}

/** Picks one of the agency's properties, or makes one on the spot. `filters` are the list's. */
export default function PropertyField({ name = 'propertyId', filters, ...field }) {
  const { t, titleOf, priceOf } = useWords();
  const picker = {
    resource: 'properties',
    filters,
    rowOf: (property) => ({
      leading: <Thumbnail property={property} />,
      title: titleOf(property),
      detail: [priceOf(property), property.city, property.reference].filter(Boolean).join(' · '),
    }),
    empty: { icon: 'home-outline', title: t('properties.empty') },
    create: { title: t('properties.new'), render: (close) => <NewPropertySheet onClose={close} /> },
  };
  return <RecordField name={name} {...field} picker={picker} />;
}
