import { useNavigation } from '@react-navigation/native';
import { Badged, IconButton } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useUnsent } from '../../queries/sync.js';

/** Counts what has not reached the server, and shows only when there is some. */
export default function SyncButton() {
  const { t } = useWords();
  const navigation = useNavigation();
  const unsent = useUnsent();
  if (unsent.length === 0) return null;
  const tone = unsent.some(({ refusal }) => refusal) ? 'red' : 'orange';
  return (
    <Badged count={unsent.length} tone={tone}>
      <IconButton
        icon="cloud-upload-outline"
        tone={tone}
        label={t('sync.count', { count: unsent.length })}
        onPress={() => navigation.navigate('Sync')}
      />
    </Badged>
  );
}
