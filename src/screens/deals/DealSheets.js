import { DEAL_DATES, dealCompletion, dealFailure, dealMoney, dealSchedule } from '@linteau/core/deals/deals.js';
import { Chip, ChipGroup, Text } from '../../components/index.js';
import {
  DateField,
  FieldRow,
  FormSheet,
  MemberField,
  NumberField,
  SwitchField,
  TextField,
  useAppForm,
  useSave,
} from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { DEAL } from '../../queries/deals.js';
import { useTodayDate } from '../../queries/session.js';
import { useAllies } from '../../queries/sharing.js';

function useDealForm(deal, schema, defaults) {
  const save = useSave(DEAL);
  return useAppForm({ schema, defaults: { ...deal, ...defaults }, onSubmit: (values) => save.edit(deal, values) });
}

export function ScheduleSheet({ deal, onClose }) {
  const { t } = useWords();
  return (
    <FormSheet
      form={useDealForm(deal, dealSchedule)}
      title={t('deals.schedule')}
      subtitle={t('deals.scheduleHint')}
      onClose={onClose}
    >
      <TextField name="notary" kind="name" />
      {DEAL_DATES.map((name) => (
        <DateField key={name} name={name} />
      ))}
    </FormSheet>
  );
}

export function MoneySheet({ deal, onClose }) {
  const { t, field } = useWords();
  const form = useDealForm(deal, dealMoney);
  const allies = useAllies();
  function pick({ name, feeSharePct }) {
    form.set('partnerName', name);
    form.set('partnerSharePct', feeSharePct);
  }

  return (
    <FormSheet form={form} title={field('feePct')} onClose={onClose}>
      <FieldRow>
        <NumberField name="price" required unit="€" />
        <NumberField name="feePct" required decimals unit="%" />
      </FieldRow>
      <MemberField name="listingMemberId" />
      <MemberField name="sellingMemberId" />
      <NumberField name="sellingSharePct" required decimals unit="%" hint={t('deals.sellingShareHint')} />
      <FieldRow>
        <TextField name="partnerName" kind="name" />
        <NumberField name="partnerSharePct" required decimals unit="%" />
      </FieldRow>
      <ChipGroup>
        {allies.map((ally) => (
          <Chip key={ally.id} role="button" label={ally.name} onPress={() => pick(ally)} />
        ))}
      </ChipGroup>
    </FormSheet>
  );
}

export function CompletionSheet({ deal, onClose }) {
  const { t } = useWords();
  const today = useTodayDate();
  const form = useDealForm(deal, dealCompletion, {
    state: 'completed',
    deedDate: deal.deedDate && deal.deedDate < today ? deal.deedDate : today,
  });
  return (
    <FormSheet
      form={form}
      title={t(`deals.complete.${deal.transaction}`)}
      submitTitle={t('entrance.confirm')}
      tone="green"
      onClose={onClose}
    >
      <Text as="detail">{t('deals.completeText')}</Text>
      <DateField name="deedDate" required />
      <NumberField
        name="price"
        required
        unit="€"
        hint={t(deal.transaction === 'sale' ? 'deals.finalPriceHint' : 'properties.priceHints.rent')}
      />
    </FormSheet>
  );
}

export function FailureSheet({ deal, onClose }) {
  const { t } = useWords();
  return (
    <FormSheet
      form={useDealForm(deal, dealFailure, { state: 'fallenThrough', relist: true })}
      title={t('deals.fail')}
      submitTitle={t('entrance.confirm')}
      tone="red"
      onClose={onClose}
    >
      <TextField name="cancelReason" />
      <SwitchField name="relist" hint={t('deals.relistHint')} />
    </FormSheet>
  );
}
