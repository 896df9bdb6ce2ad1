import { useNavigation } from '@react-navigation/native';
import { statusLabel } from '@linteau/core/format.js';
import { PROPERTY_STATUSES } from '@linteau/core/properties/schemas.js';
import { Button, useAction, useChoose, useConfirm } from '../../components/index.js';
import { useSave } from '../../forms/index.js';
import { useWords } from '../../i18n/useWords.js';
import { describeFailure } from '../../lib/failures.js';
import { PROPERTY } from '../../queries/properties.js';
import { STATUS_LOOKS } from './StatusPill.js';

export default function StatusButton({ property }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const choose = useChoose();
  const confirm = useConfirm();
  const save = useSave(PROPERTY);

  async function offerMandate(error) {
    if (error.code !== 'mandate_required') throw error;
    const question = {
      title: describeFailure(error).message,
      text: t('properties.mandateFirst'),
      confirm: t('mandates.add'),
      tone: 'navy',
    };
    if (await confirm(question))
      navigation.navigate('MandateForm', { defaults: { propertyId: property.id }, makeAvailable: true });
  }
  const [apply, busy] = useAction((status) => save.edit(property, { status }).catch(offerMandate));

  async function open() {
    const options = PROPERTY_STATUSES.map((status) => ({
      value: status,
      label: statusLabel({ ...property, status }, language),
      detail: t(`properties.statusHints.${status}`),
      ...STATUS_LOOKS[status],
    }));
    const chosen = await choose({ title: t('properties.changeStatus'), options, value: property.status });
    if (chosen) await apply(chosen.value);
  }
  return <Button small kind="outline" title={t('properties.changeStatus')} busy={busy} onPress={open} />;
}
