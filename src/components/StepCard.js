import { StyleSheet, View } from 'react-native';
import { color, radius, tone } from '../constants/theme.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: color.brand,
  },
  done: { backgroundColor: tone.green.ink },
});

/** One step of a flow. Its number turns into a tick once it is `done`. */
export function StepCard({ number, title, done, children }) {
  return (
    <Card>
      <Row gap="md">
        <View aria-hidden style={[styles.disc, done ? styles.done : null]}>
          {done ? (
            <Icon name="checkmark" size={16} ink="onDark" />
          ) : (
            <Text as="control" ink="onDark" allowFontScaling={false}>
              {number}
            </Text>
          )}
        </View>
        <Text as="name" role="heading" aria-level={2} grow>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
