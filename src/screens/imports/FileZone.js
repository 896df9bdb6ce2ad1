import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Press, Text } from '../../components/index.js';
import { color, radius, space, tone } from '../../constants/theme.js';

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xxl,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tone.blue.ink,
    backgroundColor: color.page,
  },
  chosen: { padding: space.md, borderColor: tone.green.ink, backgroundColor: tone.green.tint },
});

/** Asks for a file or, without `onPress`, shows the one that was chosen. */
export default function FileZone({ title, detail, busy, onPress }) {
  const ink = onPress ? 'blue' : 'green';
  const content = (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={tone.blue.ink} />
      ) : (
        <Icon name={onPress ? 'cloud-upload-outline' : 'document-text-outline'} size={28} ink={ink} />
      )}
      <Text as="name" ink={ink} align="center" lines={2}>
        {title}
      </Text>
      {detail ? (
        <Text as="caption" ink={onPress ? 'muted' : ink} align="center">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Press label={title} disabled={busy} onPress={() => onPress()} style={styles.zone}>
      {content}
    </Press>
  ) : (
    <View style={[styles.zone, styles.chosen]}>{content}</View>
  );
}
