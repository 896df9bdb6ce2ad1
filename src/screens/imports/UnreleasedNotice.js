import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';

export default function UnreleasedNotice({ today: { unreleasedImportId: id } }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (!id) return null;
  return (
    <Notice tone="orange" text={t('imports.unreleased')}>
      <Button
        kind="plain"
        tone="orange"
        small
        title={t('imports.seeResult')}
        onPress={() => navigation.navigate('Import', { id })}
      />
    </Notice>
  );
}
