import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space, tone } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { useSavedCopyTime } from '../queries/sync.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  bar: { backgroundColor: tone.orange.tint, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

/** Says so when the screen shows what was read earlier, because it could not be read again. */
export function SavedCopyBar() {
  const { t, day, time } = useWords();
  const readAt = useSavedCopyTime();
  if (!useIsFocused() || !readAt) return null;
  return (
    <Row justify="center" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={14} ink="orange" />
      <Text as="caption" ink="orange">
        {t('sync.savedCopy', { day: day(readAt, 'short'), time: time(readAt) })}
      </Text>
    </Row>
  );
}
