import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tone as tones } from '../constants/theme.js';
import { Card } from './Card.js';
import { IconTile } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Press } from './Press.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  cell: { flexBasis: '46%', flexGrow: 1 },
  tile: { flexGrow: 1, borderRadius: radius.tile },
  action: { flex: 1, maxWidth: 76, alignItems: 'center', gap: space.xs },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});

/** Cards two by two. */
export function Grid({ children }) {
  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </Row>
  );
}

/** A figure that opens its list. */
export function FigureTile({ icon, tone, figure, label, onPress }) {
  return (
    <Card label={`${figure} ${label}`} onPress={onPress} style={styles.tile}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text as="figure" lines={1}>
          {figure}
        </Text>
      </Row>
      <Text as="label">{label}</Text>
    </Card>
  );
}

export function HubTile({ icon, tone, title, hint, onPress }) {
  return (
    <Card label={title} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Stack gap="hair">
        <Text as="name">{title}</Text>
        <Text as="caption">{hint}</Text>
      </Stack>
    </Card>
  );
}

/** Up to five `QuickAction`s side by side. */
export function QuickActions({ children }) {
  return (
    <Row gap="xs" align="flex-start" justify="space-around">
      {children}
    </Row>
  );
}

export function QuickAction({ icon, tone, title, label = title, disabled, onPress }) {
  return (
    <Press label={label} disabled={disabled} onPress={() => onPress()} style={styles.action}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Text as="tag" align="center" lines={2}>
        {title}
      </Text>
    </Press>
  );
}

/** A count on the corner of its child. */
export function Badged({ count, tone = 'red', children }) {
  return (
    <View>
      {children}
      {count > 0 ? (
        <View aria-hidden style={[styles.badge, { backgroundColor: tones[tone].ink }]}>
          <Text as="tag" ink="onDark" align="center" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
