import { StyleSheet, View } from 'react-native';
import { size, space } from '../constants/theme.js';
import { Card } from './Card.js';
import { Icon, IconTile } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Press } from './Press.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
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
});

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
