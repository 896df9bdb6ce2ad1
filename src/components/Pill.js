import { StyleSheet, View } from 'react-native';
import { color, radius, space, tone as tones } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.round },
  fact: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.fact, backgroundColor: color.recess },
});

export function Pill({ text, tone = 'grey', icon }) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon ? <Icon name={icon} size={13} ink={tone} /> : null}
      <Text as="tag" ink={tone}>
        {text}
      </Text>
    </Row>
  );
}

/** "Pending sync" for a record with queued changes, and nothing for any other. */
export function SyncPill({ record }) {
  const { t } = useWords();
  if (!record.sync) return null;
  const look =
    record.sync === 'refused'
      ? { tone: 'red', icon: 'alert-circle-outline' }
      : { tone: 'orange', icon: 'cloud-upload-outline' };
  return (
    <Row>
      <Pill text={t(`sync.${record.sync}`)} {...look} />
    </Row>
  );
}

export function FactChips({ facts }) {
  return (
    <Row wrap gap="xs">
      {facts.filter(Boolean).map((fact) => (
        <View key={fact} style={styles.fact}>
          <Text as="label" ink="brand">
            {fact}
          </Text>
        </View>
      ))}
    </Row>
  );
}
