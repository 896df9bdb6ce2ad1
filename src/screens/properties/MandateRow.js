import { useNavigation } from '@react-navigation/native';
import { numberOf } from '@linteau/core/mandates.js';
import { ListRow } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { mandateFormOf } from '../mandates/mandateForm.js';

export default function MandateRow({ property, editable }) {
  const { mandate } = property;
  const { t, label, date } = useWords();
  const navigation = useNavigation();
  if (!mandate) {
    const add = () => navigation.navigate(...mandateFormOf(property));
    return (
      <ListRow
        icon="document-text-outline"
        tone="orange"
        title={t('mandates.none')}
        detail={editable ? t('mandates.add') : null}
        onPress={editable ? add : undefined}
      />
    );
  }
  return (
    <ListRow
      icon="document-text-outline"
      tone="gold"
      title={t('mandates.numbered', { number: numberOf(mandate) })}
      detail={`${label('mandateKind', mandate.kind)} · ${t('mandates.until', { date: date(mandate.endDate) })}`}
      onPress={() => navigation.push('Mandate', { id: mandate.id })}
    />
  );
}
