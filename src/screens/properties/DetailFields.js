import { CHARGES_MODES, ENERGY_CLASSES, ENERGY_EXEMPTIONS, FEATURES } from '@linteau/core/properties/schemas.js';
import { ChoiceField, FieldRow, NumberField, SelectField, SwitchField, TextField } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';
import RentalCapsNotice from './RentalCapsNotice.js';

// Certificates from before this year have expired.
const FIRST_PRICE_YEAR = 2021;
const asTheyAre = (values) => values.map((value) => ({ value, label: String(value) }));

/** Neither chip means "not known yet". */
function YesNoField({ name }) {
  const { t } = useWords();
  return (
    <ChoiceField
      name={name}
      options={[
        { value: true, label: t('common.yes') },
        { value: false, label: t('common.no') },
      ]}
    />
  );
}

function AdFields() {
  const { t } = useWords();
  return (
    <>
      <TextField name="title" hint={t('details.titleHint')} />
      <TextField name="description" multiline rows={8} />
      <SwitchField name="showExactAddress" hint={t('details.exactAddressHint')} />
      <TextField name="titleEn" hint={t('publishing.englishHint')} />
      <TextField name="descriptionEn" multiline rows={5} />
    </>
  );
}

function LayoutFields() {
  const { options } = useWords();
  return (
    <>
      <FieldRow>
        <NumberField name="bedrooms" />
        <NumberField name="bathrooms" />
      </FieldRow>
      <FieldRow>
        <NumberField name="floor" inputMode="text" />
        <NumberField name="plotM2" decimals unit="m²" />
      </FieldRow>
      <NumberField name="yearBuilt" />
      <YesNoField name="lift" />
      <ChoiceField name="features" multiple options={options('feature', FEATURES)} />
    </>
  );
}

function EnergyFields({ form }) {
  const { t, options } = useWords();
  const years = Array.from(
    { length: Number(useTodayDate().slice(0, 4)) - FIRST_PRICE_YEAR + 1 },
    (_, index) => FIRST_PRICE_YEAR + index,
  );
  return (
    <>
      {form.watch('energyExemption') ? null : (
        <>
          <ChoiceField name="energyClass" options={asTheyAre(ENERGY_CLASSES)} />
          <ChoiceField name="climateClass" options={asTheyAre(ENERGY_CLASSES)} />
          <NumberField name="energyCostMin" unit="€" />
          <NumberField name="energyCostMax" unit="€" />
          <ChoiceField name="energyCostYears" multiple options={asTheyAre(years)} />
        </>
      )}
      <SelectField
        name="energyExemption"
        options={options('energyExemption', ENERGY_EXEMPTIONS)}
        hint={t('details.exemptionHint')}
      />
    </>
  );
}

function CoOwnershipFields({ form }) {
  return (
    <>
      <YesNoField name="coOwnership" />
      {form.watch('coOwnership') ? (
        <>
          <FieldRow>
            <NumberField name="coOwnershipLots" />
            <NumberField name="coOwnershipCharges" unit="€" />
          </FieldRow>
          <YesNoField name="coOwnershipProceedings" />
        </>
      ) : null}
    </>
  );
}

function RentalFields({ form }) {
  const { options } = useWords();
  const euros = (name) => <NumberField name={name} decimals unit="€" />;
  return (
    <>
      <YesNoField name="furnished" />
      <FieldRow>
        {euros('rentCharges')}
        {euros('deposit')}
      </FieldRow>
      <SelectField name="rentChargesMode" options={options('rentChargesMode', CHARGES_MODES)} />
      <FieldRow>
        {euros('tenantFee')}
        {euros('inventoryFee')}
      </FieldRow>
      <YesNoField name="rentControlled" />
      {form.watch('rentControlled') ? (
        <>
          {euros('rentCeiling')}
          {euros('rentSupplement')}
        </>
      ) : null}
      <RentalCapsNotice form={form} />
    </>
  );
}

export const SECTION_FIELDS = {
  ad: AdFields,
  layout: LayoutFields,
  energy: EnergyFields,
  coOwnership: CoOwnershipFields,
  rental: RentalFields,
};
