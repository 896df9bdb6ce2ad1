import { useNavigation } from '@react-navigation/native';
import { canReviseOffer, counterInput, isUndecided, standingAmount } from '@linteau/core/deals/offers.js';
import { canEdit } from '@linteau/core/permissions.js';
import { useAction, useChoose, useConfirm, useOverlay } from '../../components/index.js';
import { DateField, FormSheet, NumberField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { OFFER } from '../../queries/deals.js';
import { useMe } from '../../queries/session.js';

const STEPS = [
  { value: 'accepted', icon: 'checkmark-circle-outline', tone: 'green', allowed: canEdit },
  { value: 'countered', icon: 'swap-horizontal', tone: 'blue', allowed: canEdit },
  { value: 'refused', icon: 'close-circle-outline', tone: 'red', allowed: canEdit },
  { value: 'revised', icon: 'create-outline', tone: 'teal', allowed: canReviseOffer },
  { value: 'withdrawn', icon: 'arrow-undo-outline', tone: 'grey', allowed: canReviseOffer },
];

function CounterSheet({ offer, onClose }) {
  const { t, money } = useWords();
  const save = useSave(OFFER);
  const form = useAppForm({ schema: counterInput, defaults: offer, onSubmit: (values) => save.edit(offer, values) });
  return (
    <FormSheet
      form={form}
      title={t('offers.steps.countered')}
      subtitle={t('offers.offered', { amount: money(offer.amount) })}
      onClose={onClose}
    >
      <NumberField name="counterAmount" required unit="€" />
      <DateField name="expiresOn" />
    </FormSheet>
  );
}

/** What a tap on an offer does: its next steps, or its deal. Undefined if there is nothing to do. */
export function useOfferMenu(offer) {
  const { t, money } = useWords();
  const navigation = useNavigation();
  const { member } = useMe();
  const [choose, confirm, show, save] = [useChoose(), useConfirm(), useOverlay(), useSave(OFFER)];
  const options = STEPS.filter(({ allowed }) => isUndecided(offer) && allowed(member, offer)).map((step) => ({
    ...step,
    label: t(`offers.steps.${step.value}`),
  }));
  const amount = money(standingAmount(offer));

  const [openMenu] = useAction(async () => {
    const { value: step, label, tone } = (await choose({ title: amount, options })) ?? {};
    if (step === 'revised') return navigation.navigate('OfferForm', { id: offer.id });
    if (step === 'countered') return show((close) => <CounterSheet offer={offer} onClose={close} />);
    const text = t(step === 'accepted' ? 'offers.acceptText' : 'offers.finalText');
    const agreed =
      step && (await confirm({ title: `${label} · ${amount}`, text, confirm: t('entrance.confirm'), tone }));
    return agreed && save.edit(offer, { state: step, seenAmount: standingAmount(offer) });
  });

  if (offer.dealId) return () => navigation.push('Deal', { id: offer.dealId });
  return options.length > 0 ? openMenu : undefined;
}
