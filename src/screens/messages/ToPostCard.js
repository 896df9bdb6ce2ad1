import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

export default function ToPostCard({ today: { letterCount } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (!letterCount) return null;
  return (
    <Card flush tone="gold">
      <ListRow
        icon="file-tray-full-outline"
        tone="white"
        title={t('letters.title')}
        detail={t(letterCount > 99 ? 'letters.manyWaiting' : 'letters.waiting', { count: letterCount })}
        onPress={() => navigation.navigate('ToPost')}
      />
    </Card>
  );
}
