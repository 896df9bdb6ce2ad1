import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useOffered } from '../../navigation/offered.js';

/** What an appointment leads to, such as an offer after a viewing. */
export default function NextRows({ appointment }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const actions = useOffered('appointmentActions', appointment);
  if (actions.length === 0) return null;
  return (
    <Section title={t('calendar.next')}>
      <RowGroup>
        {actions.map(({ title, icon, tone, opens }) => (
          <ListRow
            key={title}
            icon={icon}
            tone={tone}
            title={t(title)}
            onPress={() => navigation.push(...opens(appointment))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
