import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { AddressField, ChoiceField, NumberField, SegmentedField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import SizeFields from '../estimate/SizeFields.js';

/** What a property cannot do without. Children go under the price. */
export default function EssentialFields({ form, children }) {
  const { t, options } = useWords();
  return (
    <>
      <SegmentedField name="transaction" options={options('transaction', TRANSACTIONS)} />
      <ChoiceField name="type" required options={options('propertyType', PROPERTY_TYPES)} />
      <NumberField name="price" required unit="€" hint={t(`properties.priceHints.${form.watch('transaction')}`)} />
      {children}
      <SizeFields surfaceRequired roomsRequired />
      <AddressField name="address" required />
    </>
  );
}

export const USUAL_PROPERTY = { type: 'flat', transaction: 'sale' };
