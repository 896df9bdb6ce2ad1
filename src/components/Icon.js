import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { color, radius, tone as tones } from '../constants/theme.js';
import { inkOf, Text } from './Text.js';

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
const square = (side, borderRadius, backgroundColor) => [
  styles.centred,
  { width: side, height: side, borderRadius, backgroundColor },
];

export function Icon({ name, size = 20, ink = 'brand' }) {
  return <Ionicons name={name} size={size} color={inkOf(ink)} aria-hidden />;
}

/** An icon on a pale tint of its own colour. */
export function IconTile({ icon, tone = 'navy', size = 40, round }) {
  return (
    <View style={square(size, round ? radius.round : size * 0.3, tones[tone].tint)}>
      <Icon name={icon} size={size / 2} ink={tone} />
    </View>
  );
}

export function Avatar({ name, size = 40, tone }) {
  const words = name.split(' ');
  const initials = [words[0], words.length > 1 && words.at(-1)]
    .filter(Boolean)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={square(size, radius.round, tone ? tones[tone].ink : color.brand)}>
      <Text as={size > 48 ? 'title' : 'control'} ink={tone ? 'onDark' : 'initials'} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
