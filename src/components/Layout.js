import { StyleSheet, View } from 'react-native';
import { color, space } from '../constants/theme.js';

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: color.recess },
});

/** Children one under another. `gap` and `pad` name spaces of the theme. */
export function Stack({ gap = 'md', pad, align, justify, grow, style, ...rest }) {
  const own = { gap: space[gap], padding: space[pad], alignItems: align, justifyContent: justify };
  return <View style={[own, grow && styles.grow, style]} {...rest} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }) {
  return <Stack gap={gap} align={align} style={[{ flexDirection: 'row' }, wrap && styles.wrap, style]} {...rest} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}
