import { addDays, addMonths } from '@linteau/core/dates.js';
import { FEE_PAYERS, MANDATE_KINDS, mandateInput, USUAL_MANDATE_MONTHS } from '@linteau/core/mandates.js';
import { isManager } from '@linteau/core/permissions.js';
import { Card, Notice, RecordScreen, toast, useAction } from '../../components/index.js';
import { DateField, FormScreen, NumberField, SegmentedField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useProperty } from '../../queries/properties.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';
import CoSellerFields from './CoSellerFields.js';
import { PriceRow, StandingMandate } from './EntryChecks.js';

/** It leads to the property, where the next step is, unless it `goesBack`. */
function MandateForm({ navigation, defaults, makeAvailable, goesBack }) {
  const { t, options } = useWords();
  const { member } = useMe();
  const send = useSend();
  const today = useTodayDate();
  // A failure here is only a toast: the form must not stay open, since a second try would take a second number.
  const [putOnMarket] = useAction(({ propertyId }) =>
    send('PATCH', `/properties/${propertyId}`, { status: 'available' }),
  );

  const form = useAppForm({
    schema: mandateInput,
    defaults: {
      kind: 'exclusive',
      feePayer: 'seller',
      startDate: today,
      endDate: addDays(addMonths(today, USUAL_MANDATE_MONTHS), -1),
      coSellerContactIds: [],
      ...defaults,
    },
    prepare: (values) => ({ ...values, coSellerContactIds: values.coSellerContactIds.filter(Boolean) }),
    async onSubmit(values) {
      const mandate = await send('POST', '/mandates', values);
      toast.done(t('mandates.entered', { number: mandate.number }));
      if (makeAvailable && mandate.status === 'active') await putOnMarket(mandate);
      return mandate;
    },
  });
  const { data: property } = useProperty(form.watch('propertyId'));
  const { transaction = 'sale' } = property ?? {};

  function follow(picked) {
    if (picked.contactId) form.set('sellerContactId', picked.contactId);
    // The tenant's fee is in the ad, so a letting mandate's is always the landlord's.
    if (picked.transaction === 'rent') form.set('feePayer', 'seller');
  }

  return (
    <FormScreen
      form={form}
      title={t('mandates.new')}
      submitTitle={t('mandates.enter')}
      onDone={goesBack ? undefined : ({ propertyId }) => navigation.popTo('Property', { id: propertyId })}
    >
      <Card>
        <PropertyField required filters={{ mine: !isManager(member) || undefined }} onPick={follow} />
        {property && !form.busy ? <StandingMandate propertyId={property.id} /> : null}
        <ContactField
          name="sellerContactId"
          kind="seller"
          label={t('parties.seller', { context: transaction })}
          required
        />
        <CoSellerFields form={form} transaction={transaction} />
      </Card>
      <Card>
        <SegmentedField name="kind" options={options('mandateKind', MANDATE_KINDS)} />
        <DateField name="startDate" required />
        <DateField name="endDate" required />
        <NumberField
          name="feePct"
          required
          decimals
          unit="%"
          hint={transaction === 'rent' ? t('mandates.rentFeeHint') : undefined}
        />
        {transaction === 'sale' ? <SegmentedField name="feePayer" options={options('feePayer', FEE_PAYERS)} /> : null}
      </Card>
      {property ? <PriceRow property={property} form={form} /> : null}
      <Notice text={t('mandates.finalHint')} />
    </FormScreen>
  );
}

export default function MandateFormScreen({ navigation, route }) {
  const { t } = useWords();
  const { defaults = {}, ...options } = route.params ?? {};
  const query = useProperty(defaults.propertyId);
  const formFor = (property) => (
    <MandateForm
      {...options}
      navigation={navigation}
      defaults={{ ...defaults, sellerContactId: defaults.sellerContactId ?? property?.contactId }}
    />
  );
  return defaults.propertyId ? (
    <RecordScreen query={query} title={t('mandates.new')}>
      {formFor}
    </RecordScreen>
  ) : (
    formFor()
  );
}
