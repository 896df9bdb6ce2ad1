import { addMonths } from '@linteau/core/dates.js';
import { amendmentInput, FEE_PAYERS, MANDATE_KINDS, USUAL_MANDATE_MONTHS } from '@linteau/core/mandates.js';
import { changedFields } from '@linteau/core/edits.js';
import {
  DateField,
  FieldRow,
  FormSheet,
  NumberField,
  SegmentedField,
  TextField,
  useAppForm,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSend } from '../../queries/useSend.js';

/** A `renewal` is an amendment of the end date alone. */
export default function AmendSheet({ mandate, renewal, onClose }) {
  const { t, options } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: amendmentInput,
    defaults: { ...mandate, endDate: renewal ? addMonths(mandate.endDate, USUAL_MANDATE_MONTHS) : mandate.endDate },
    onSubmit: (values) => send('POST', `/mandates/${mandate.id}/amendments`, changedFields(mandate, values)),
  });

  return (
    <FormSheet
      form={form}
      title={t(renewal ? 'mandates.renewTitle' : 'mandates.amendTitle')}
      subtitle={t('mandates.amendHint', { context: mandate.transaction })}
      submitTitle={t('mandates.enter')}
      onClose={onClose}
    >
      {renewal ? null : (
        <>
          <SegmentedField name="kind" options={options('mandateKind', MANDATE_KINDS)} />
          <FieldRow>
            <NumberField name="price" unit="€" required />
            <NumberField name="feePct" decimals unit="%" required />
          </FieldRow>
          {mandate.transaction === 'sale' ? (
            <SegmentedField name="feePayer" options={options('feePayer', FEE_PAYERS)} />
          ) : null}
        </>
      )}
      <DateField name="endDate" required />
      <TextField name="note" />
    </FormSheet>
  );
}
