import { Text as NativeText } from 'react-native';
import { keepTogether } from '@linteau/core/format.js';
import { color, tone, type } from '../constants/theme.js';

const MUTED_BY_DEFAULT = ['detail', 'label', 'caption', 'eyebrow'];

/** A theme colour, by the name of a role or of a tone. */
export const inkOf = (name) => color[name] ?? tone[name].ink;

/** `as` names a type style of the theme, and `ink` a colour. */
export function Text({
  as = 'body',
  ink = MUTED_BY_DEFAULT.includes(as) ? 'muted' : 'text',
  lines,
  align,
  grow,
  style,
  children,
  ...rest
}) {
  const own = { color: inkOf(ink), textAlign: align, flexShrink: 1, ...(grow && { flex: 1 }) };
  return (
    <NativeText numberOfLines={lines} maxFontSizeMultiplier={1.6} style={[type[as], own, style]} {...rest}>
      {typeof children === 'string' && !rest.selectable ? keepTogether(children) : children}
    </NativeText>
  );
}
