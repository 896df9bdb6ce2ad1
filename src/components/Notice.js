import { StyleSheet } from 'react-native';
import { radius, space, tone as tones } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.field },
});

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
