import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, size, space, tone as tones } from '../constants/theme.js';
import { Icon, IconTile } from './Icon.js';
import { Divider, Row, Stack } from './Layout.js';
import { Press } from './Press.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  card: { backgroundColor: color.card, borderRadius: radius.panel, boxShadow: shadow.card },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeAction: { paddingRight: space.xs },
  withAction: { paddingRight: space.sm },
  heading: { minHeight: space.section },
  headingAction: { marginVertical: -space.sm },
  factLabel: { maxWidth: '55%', flexShrink: 0 },
  wideFactLabel: { maxWidth: '70%' },
});

// A value of this many characters leaves its label more of the line.
const SHORT_VALUE = 8;

/** `flush` leaves the padding to the content, for a photo, a map or rows. */
export function Card({ flush, tone, onPress, label, style, children }) {
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    tone && { backgroundColor: tones[tone].tint },
    style,
  ];
  return onPress ? (
    <Press label={label} onPress={onPress} style={look}>
      {children}
    </Press>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** Rows in one card, with a hairline between them. */
export function RowGroup({ children }) {
  return (
    <Card flush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** A tile or `leading`, two lines and any children, then `trailing`. `action` is a button beside the pressable part. */
export function ListRow({ icon, tone, leading, title, detail, trailing, action, onPress, children, ...rest }) {
  const Body = onPress ? Press : View;
  return (
    <Row gap="none" style={action ? styles.withAction : null}>
      <Body onPress={onPress} style={[styles.row, action ? styles.beforeAction : null]} {...rest}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Stack gap="hair" grow>
          <Text as="name" lines={2}>
            {title}
          </Text>
          {detail ? <Text as="detail">{detail}</Text> : null}
          {children}
        </Stack>
        {trailing === undefined && onPress && !action ? (
          <Icon name="chevron-forward" size={18} ink="muted" />
        ) : (
          trailing
        )}
      </Body>
      {action}
    </Row>
  );
}

/** A row of a list in which several can be ticked. */
export function TickRow({ on, ...row }) {
  const tick = <Icon name={on ? 'checkmark-circle' : 'ellipse-outline'} size={26} ink={on ? 'blue' : 'outline'} />;
  return (
    <Card flush>
      <ListRow role="checkbox" aria-checked={on} trailing={tick} {...row} />
    </Card>
  );
}

export function Section({ title, action, children }) {
  return (
    <Stack>
      <Row style={styles.heading}>
        <Text as="section" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action ? <View style={styles.headingAction}>{action}</View> : null}
      </Row>
      {children}
    </Stack>
  );
}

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
