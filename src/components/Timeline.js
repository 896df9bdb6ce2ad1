import { StyleSheet, View } from 'react-native';
import { color, space } from '../constants/theme.js';
import { IconTile } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  // The thread runs on through the gap to the next entry.
  thread: { flex: 1, width: 2, marginBottom: -space.sm, backgroundColor: color.divider },
  words: { paddingTop: space.xs },
});

/** One entry of a history. `footnote` says who and when. Entries stand in a Stack or an InlineList. */
export function TimelineEntry({ icon, tone, title, footnote, last, children }) {
  return (
    <Row gap="md" align="stretch">
      <Stack gap="xs" align="center">
        <IconTile round icon={icon} tone={tone} size={32} />
        {last ? null : <View style={styles.thread} />}
      </Stack>
      <Stack gap="hair" grow style={styles.words}>
        <Text as="strong">{title}</Text>
        {children}
        <Text as="caption">{footnote}</Text>
      </Stack>
    </Row>
  );
}
