import { activityQuery } from '@linteau/core/agenda/activity.js';
import { DateField, FieldRow, FormSheet, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';

/** Closes with the chosen `{from, to}`. */
export default function DatesSheet({ period, onClose }) {
  const { t } = useWords();
  const form = useAppForm({ schema: activityQuery, defaults: period, onSubmit: (dates) => dates });
  return (
    <FormSheet form={form} title={t('activity.chooseDates')} submitTitle={t('activity.show')} onClose={onClose}>
      <FieldRow>
        <DateField name="from" required />
        <DateField name="to" required />
      </FieldRow>
    </FormSheet>
  );
}
