import { addDays, addMonths } from '@linteau/core/dates.js';
import { FEE_PAYERS, MANDATE_KINDS, mandateInput, USUAL_MANDATE_MONTHS } from '@linteau/core/mandates.js';
import { isManager } from '@linteau/core/permissions.js';
import { Card, Notice, toast, useAction } from '../../components/index.js';
import { DateField, FieldRow, FormScreen, NumberField, SegmentedField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe, useTodayDate } from '../../queries/session.js';
import { useSend } from '../../queries/useSend.js';
import ContactField from '../contacts/ContactField.js';
import PropertyField from '../properties/PropertyField.js';
import CoSellerFields from './CoSellerFields.js';

export default function MandateFormScreen({ route }) {
  const { t, options } = useWords();
  const { member } = useMe();
  const send = useSend();
  const today = useTodayDate();
  const { defaults, makeAvailable } = route.params ?? {};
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
    },
  });

  return (
    <FormScreen form={form} title={t('mandates.new')} submitTitle={t('mandates.enter')}>
      <Card>
        <PropertyField required filters={{ mine: !isManager(member) || undefined }} />
        <ContactField name="sellerContactId" kind="seller" required />
        <CoSellerFields form={form} />
      </Card>
      <Card>
        <SegmentedField name="kind" options={options('mandateKind', MANDATE_KINDS)} />
        <FieldRow>
          <DateField name="startDate" required />
          <DateField name="endDate" required />
        </FieldRow>
        <NumberField name="feePct" required decimals unit="%" />
        <SegmentedField name="feePayer" options={options('feePayer', FEE_PAYERS)} />
      </Card>
      <Notice text={t('mandates.finalHint')} />
    </FormScreen>
  );
}
