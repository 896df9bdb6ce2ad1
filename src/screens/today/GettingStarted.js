import { useNavigation } from '@react-navigation/native';
import { isManager } from '@linteau/core/permissions.js';
import { ListRow, RowGroup, Section } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useMembers } from '../../queries/team.js';

/** An `optional` step does not keep the list on Today. */
function useSteps(started) {
  const { member, agency } = useMe();
  const hasTeam = useMembers().data?.length > 1;
  const ofManagers = [
    { name: 'agency', icon: 'business-outline', done: agency.feeScheduleUrl, opens: ['AgencyForm'] },
    { name: 'team', icon: 'people-outline', done: hasTeam, optional: true, opens: ['Team'] },
    ...(started.property && started.search
      ? []
      : [{ name: 'files', icon: 'cloud-upload-outline', opens: ['NewImport'] }]),
  ];
  return [
    ...(isManager(member) ? ofManagers : []),
    { name: 'property', icon: 'home-outline', done: started.property, opens: ['PropertyForm'] },
    { name: 'mandate', icon: 'document-text-outline', done: started.mandate, opens: ['MandateForm'] },
    { name: 'search', icon: 'person-add-outline', done: started.search, opens: ['ContactForm'] },
  ];
}

export default function GettingStarted({ today: { started } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const steps = useSteps(started);
  if (steps.every(({ done, optional }) => done || optional)) return null;

  return (
    <Section title={t('today.start.title')}>
      <RowGroup>
        {steps.map(({ name, icon, done, opens }) =>
          done ? (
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
