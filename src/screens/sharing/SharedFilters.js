import { PROPERTY_TYPES, TRANSACTIONS } from '@linteau/core/properties/schemas.js';
import { sharedListingFilters } from '@linteau/core/sharing/listings.js';
import { Chip, ChipStrip, useOverlay } from '../../components/index.js';
import { ChoiceField, FieldRow, FormSheet, NumberField, SelectField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useAllies } from '../../queries/sharing.js';
import SortChip from '../properties/SortChip.js';
import { ALLY_LOOKS } from './looks.js';

function FilterSheet({ direction, filters, onClose }) {
  const { t, options } = useWords();
  const allies = useAllies().map(({ id, name, kind }) => ({ value: id, label: name, ...ALLY_LOOKS[kind] }));
  const form = useAppForm({
    schema: sharedListingFilters,
    defaults: filters,
    onSubmit: (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value)),
  });
  return (
    <FormSheet form={form} title={t('sharing.filters')} submitTitle={t('sharing.applyFilters')} onClose={onClose}>
      <ChoiceField name="transaction" options={options('transaction', TRANSACTIONS)} />
      <ChoiceField name="type" options={options('propertyType', PROPERTY_TYPES)} />
      <FieldRow>
        <NumberField name="minPrice" unit="€" />
        <NumberField name="maxPrice" unit="€" />
      </FieldRow>
      <FieldRow>
        <NumberField name="minSurface" unit="m²" decimals />
        <NumberField name="minRooms" />
      </FieldRow>
      {direction === 'in' && allies.length > 1 ? <SelectField name="through" options={allies} /> : null}
    </FormSheet>
  );
}

export default function SharedFilters({ direction, filters = {}, sort, onChange }) {
  const { t } = useWords();
  const show = useOverlay();
  const count = Object.keys(filters).length;
  async function edit() {
    const chosen = await show((close) => <FilterSheet direction={direction} filters={filters} onClose={close} />);
    if (chosen) onChange({ filters: chosen });
  }
  return (
    <ChipStrip>
      <Chip
        role="button"
        icon="options-outline"
        label={[t('sharing.filters'), count].filter(Boolean).join(' · ')}
        on={count > 0}
        onPress={edit}
      />
      <SortChip sort={sort} usual={t('properties.sorts.newest')} onChange={onChange} />
      {count > 0 ? (
        <Chip role="button" icon="close" label={t('common.clear')} onPress={() => onChange({ filters: {} })} />
      ) : null}
    </ChipStrip>
  );
}
