import { StyleSheet } from 'react-native';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  factLabel: { maxWidth: '55%', flexShrink: 0 },
  wideFactLabel: { maxWidth: '70%' },
});

// A value of this many characters leaves its label more of the line.
const SHORT_VALUE = 8;

/** `[label, value]` pairs, one a line. Those with no value are left out. */
export function Facts({ facts }) {
  return (
    <Stack gap="sm">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} align="flex-start" gap="lg">
            <Text ink="muted" style={[styles.factLabel, String(value).length <= SHORT_VALUE && styles.wideFactLabel]}>
              {label}
            </Text>
            <Text as="strong" align="right" grow selectable>
              {value}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}
