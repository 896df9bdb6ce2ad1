import { statusLabel } from '@linteau/core/format.js';
import { PROPERTY_STATUSES } from '@linteau/core/properties/schemas.js';
import { Button, useAction, useChoose } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { PROPERTY } from '../../queries/properties.js';
import { useOfferMandate } from '../mandates/mandateForm.js';
import { STATUS_LOOKS } from './StatusPill.js';

export default function StatusButton({ property }) {
  const { t, language } = useWords();
  const choose = useChoose();
  const save = useSave(PROPERTY);

  const offerMandate = useOfferMandate(property, t('properties.mandateFirst'), { makeAvailable: true });
  const [apply, busy] = useAction((status) => save.edit(property, { status }).catch(offerMandate));

  async function open() {
    const options = PROPERTY_STATUSES.map((status) => ({
      value: status,
      label: statusLabel({ ...property, status }, language),
      detail: t(`properties.statusHints.${status}`, { context: property.transaction }),
      ...STATUS_LOOKS[status],
    }));
    const chosen = await choose({ title: t('properties.changeStatus'), options, value: property.status });
    if (chosen) await apply(chosen.value);
  }
  return <Button small kind="outline" title={t('properties.changeStatus')} busy={busy} onPress={open} />;
}
