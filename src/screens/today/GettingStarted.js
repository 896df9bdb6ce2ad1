import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

const STEPS = [
  { name: 'property', icon: 'home-outline', opens: ['PropertyForm'] },
  { name: 'mandate', icon: 'document-text-outline', opens: ['MandateForm'] },
  { name: 'search', icon: 'person-add-outline', opens: ['ContactForm', { defaults: { kind: 'buyer' } }] },
];

export default function GettingStarted({ today: { started } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (STEPS.every(({ name }) => started[name])) return null;

  return (
    <Section title={t('today.start.title')}>
      <RowGroup>
        {STEPS.map(({ name, icon, opens }) =>
          started[name] ? (
            <ListRow
              key={name}
              icon="checkmark"
              tone="green"
              title={t(`today.start.${name}`)}
              detail={t('common.done')}
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              tone="blue"
              title={t(`today.start.${name}`)}
              detail={t(`today.start.${name}Hint`)}
              onPress={() => navigation.navigate(...opens)}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
