import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, space, tone as tones } from '../constants/theme.js';
import { Divider } from './Layout.js';
import { Press } from './Press.js';

const styles = StyleSheet.create({
  card: { backgroundColor: color.card, borderRadius: radius.panel, boxShadow: shadow.card },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
});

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
