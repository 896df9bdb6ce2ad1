import { Thumbnail } from '../../components/index.js';
import { RecordField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';

/** Picks one of the agency's properties. `filters` are the list's. */
export default function PropertyField({ name = 'propertyId', filters, ...field }) {
  const { t, titleOf, priceOf } = useWords();
  const rowOf = (property) => ({
    leading: <Thumbnail property={property} />,
    title: titleOf(property),
    detail: [priceOf(property), property.city, property.reference].filter(Boolean).join(' · '),
  });
  const empty = { icon: 'home-outline', title: t('properties.empty'), hint: t('properties.emptyHint') };
  return <RecordField name={name} {...field} picker={{ resource: 'properties', filters, rowOf, empty }} />;
}
