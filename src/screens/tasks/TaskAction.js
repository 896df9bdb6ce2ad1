import { useNavigation } from '@react-navigation/native';
import { QuickAction } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { TASK_LOOK } from './TodaysTasks.js';

export default function TaskAction({ property }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <QuickAction
      {...TASK_LOOK}
      tone="teal"
      title={t('tasks.one')}
      label={t('tasks.new')}
      onPress={() => navigation.push('TaskForm', { defaults: { propertyId: property.id } })}
    />
  );
}
