import { addDays } from '@linteau/core/dates.js';
import { AD_OUTCOMES, adEdit } from '@linteau/core/prospecting/ads.js';
import { Card, ChipChoices, Row, useOverlay } from '../../components/index.js';
import { DateField, FormSheet, SegmentedField, TextField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { AD } from '../../queries/ads.js';
import { useTodayDate } from '../../queries/session.js';

const USUAL_DELAYS = [1, 7, 30];

function OutcomeSheet({ ad, onClose }) {
  const { t, field, options } = useWords();
  const today = useTodayDate();
  const save = useSave(AD);
  const isDated = (state) => state === 'callback' || (state === ad.state && Boolean(ad.nextFollowUp));
  const form = useAppForm({
    schema: adEdit,
    defaults: { state: ad.state === 'new' ? 'contacted' : ad.state, nextFollowUp: ad.nextFollowUp },
    prepare: (values) => ({ ...values, nextFollowUp: isDated(values.state) ? values.nextFollowUp : null }),
    onSubmit: (values) => save.edit(ad, values),
  });
  const delays = USUAL_DELAYS.map((count) => ({
    value: addDays(today, count),
    label: count === 1 ? t('tasks.tomorrow') : t('tasks.delay', { count }),
  }));

  return (
    <FormSheet form={form} title={t('prospecting.outcome')} subtitle={ad.title} onClose={onClose}>
      <SegmentedField name="state" label={field('outcome')} options={options('adState', AD_OUTCOMES)} />
      {isDated(form.watch('state')) ? (
        <Card tone="green">
          <DateField name="nextFollowUp" required />
          <Row wrap role="radiogroup" aria-label={field('nextFollowUp')}>
            <ChipChoices
              options={delays}
              value={form.watch('nextFollowUp')}
              onChange={(date) => form.set('nextFollowUp', date)}
            />
          </Row>
        </Card>
      ) : null}
      <TextField name="note" multiline placeholder={t('prospecting.notePlaceholder')} />
    </FormSheet>
  );
}

export function useOutcome(ad) {
  const show = useOverlay();
  return () => show((close) => <OutcomeSheet ad={ad} onClose={close} />);
}
