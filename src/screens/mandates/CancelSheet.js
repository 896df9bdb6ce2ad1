import { mandateCancellation, numberOf } from '@linteau/core/mandates.js';
import { Chip, ChipGroup, Notice } from '../../components/index.js';
import { FormSheet, TextField, useAppForm } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useSend } from '../../queries/useSend.js';

const USUAL_REASONS = ['notSigned', 'byClient', 'soldElsewhere'];

export default function CancelSheet({ mandate, onClose }) {
  const { t } = useWords();
  const send = useSend();
  const form = useAppForm({
    schema: mandateCancellation,
    defaults: { status: 'cancelled' },
    onSubmit: (values) => send('PATCH', `/mandates/${mandate.id}`, values),
  });
  return (
    <FormSheet
      form={form}
      title={t('mandates.cancel')}
      subtitle={t('mandates.numbered', { number: numberOf(mandate) })}
      submitTitle={t('mandates.confirmCancel')}
      tone="red"
      onClose={onClose}
    >
      <Notice tone="orange" text={t('mandates.cancelWarning')} />
      <TextField name="cancelReason" required />
      <ChipGroup>
        {USUAL_REASONS.map((name) => t(`mandates.reasons.${name}`, { context: mandate.transaction })).map((reason) => (
          <Chip key={reason} role="button" label={reason} onPress={() => form.set('cancelReason', reason)} />
        ))}
      </ChipGroup>
    </FormSheet>
  );
}
