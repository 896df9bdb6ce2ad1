import { useNavigation } from '@react-navigation/native';
import { canReviseOffer, counterInput, isUndecided, standingAmount } from '@linteau/core/deals/offers.js';
import { canEdit } from '@linteau/core/permissions.js';
import { useAction, useChoose, useConfirm, useOverlay } from '../../components/index.js';
import { DateField, FormSheet, NumberField, useAppForm, useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOpenRecord } from '../../navigation/offered.js';
import { OFFER } from '../../queries/deals.js';
import { useStored } from '../../queries/reads.js';
import { useMe } from '../../queries/session.js';
import { useOfferMandate } from '../mandates/mandateForm.js';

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

/** `open` leads to an offer's deal, or else to its next steps and its records. `prompt` says so, if there is any step. */
export function useOfferMenu(offer) {
  const { t, money, titleOf } = useWords();
  const openRecord = useOpenRecord();
  const storedOffer = useStored('offers');
  const offerMandate = useOfferMandate({ id: offer.propertyId }, t('offers.mandateFirst'), { goesBack: true });
  const navigation = useNavigation();
  const { member } = useMe();
  const [choose, confirm, show, save] = [useChoose(), useConfirm(), useOverlay(), useSave(OFFER)];
  const steps = STEPS.filter(({ allowed }) => isUndecided(offer) && allowed(member, offer)).map((step) => ({
    ...step,
    label: t(`offers.steps.${step.value}`, { context: offer.property?.transaction }),
  }));
  const { contact, property } = offer;
  const links = [
    contact && { value: contact.id, resource: 'contacts', label: contact.name, icon: 'person-outline' },
    property && { value: property.id, resource: 'properties', label: titleOf(property), icon: 'home-outline' },
  ];
  const options = [...steps, ...links.filter(Boolean)];
  const amount = money(standingAmount(offer));

  async function decide(state) {
    await save.edit(offer, { state, seenAmount: standingAmount(offer) });
    const dealId = storedOffer(offer.id)?.dealId;
    if (dealId) openRecord('deals', dealId);
  }

  const [openMenu] = useAction(async () => {
    const { value: step, label, tone, resource } = (await choose({ title: amount, options })) ?? {};
    if (resource) return openRecord(resource, step);
    if (step === 'revised') return navigation.navigate('OfferForm', { id: offer.id });
    if (step === 'countered') return show((close) => <CounterSheet offer={offer} onClose={close} />);
    const text = t(step === 'accepted' ? 'offers.acceptText' : 'offers.finalText');
    const agreed =
      step && (await confirm({ title: `${label} · ${amount}`, text, confirm: t('entrance.confirm'), tone }));
    return agreed && decide(step).catch(offerMandate);
  });

  if (offer.dealId) return { open: () => openRecord('deals', offer.dealId), prompt: t('offers.openDeal') };
  return { open: openMenu, prompt: steps.length > 0 && t('offers.nextStep') };
}
