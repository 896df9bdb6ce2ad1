import { StyleSheet, View } from 'react-native';
import { color, radius, space, tone as tones } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.round },
  fact: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.fact, backgroundColor: color.recess },
  notice: { padding: space.md, borderRadius: radius.field },
  track: { height: 5, borderRadius: radius.round, backgroundColor: color.recess, overflow: 'hidden' },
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

const NOTICE_ICONS = { red: 'alert-circle-outline', orange: 'warning-outline', green: 'checkmark-circle-outline' };

/** A tinted box that explains something. Children go under the text, such as a button. */
export function Notice({ text, tone = 'blue', icon = NOTICE_ICONS[tone] ?? 'information-circle-outline', children }) {
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} ink={tone} />
      <Stack gap="xs" align="flex-start" grow>
        <Text as="detail" ink={tone}>
          {text}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label, tone = 'blue' }) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}
