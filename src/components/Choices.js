import { ScrollView, StyleSheet, View } from 'react-native';
import { color, radius, shadow, size, space, tone } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Press } from './Press.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
  chipOn: { borderColor: color.selected, backgroundColor: tone.blue.tint },
  group: { columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  track: { flexDirection: 'row', padding: space.hair, borderRadius: radius.field, backgroundColor: color.divider },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
  // In equal quarters, a long French word would not fit.
  crowded: { flexBasis: 'auto' },
  thumb: { backgroundColor: color.card, boxShadow: shadow.light },
});

/** `dot` names a tone, for a chip that is also a legend. A `menu` chip opens a list of choices. */
export function Chip({ label, icon, dot, menu, on = false, role = 'radio', onPress }) {
  const ink = on ? 'blue' : 'text';
  return (
    <Press
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : on}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, on && styles.chipOn]}>
        {icon ? <Icon name={icon} size={15} ink={ink} /> : null}
        {dot ? <Icon name="ellipse" size={10} ink={dot} /> : null}
        <Text as="control" ink={ink}>
          {label}
        </Text>
        {menu ? <Icon name="chevron-down" size={15} ink={ink} /> : null}
      </Row>
    </Press>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup(props) {
  return <Row wrap gap={null} style={styles.group} {...props} />;
}

/** A line of chips that scrolls sideways, under a header. */
export function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** One chip for each `{value, label}`, of which one is on. */
export function ChipChoices({ options, value, onChange }) {
  return options.map((option) => (
    <Chip key={option.label} label={option.label} on={option.value === value} onPress={() => onChange(option.value)} />
  ));
}

/** Two to four short choices side by side. */
export function Segmented({ options, value, label, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Press
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, options.length > 3 && styles.crowded, option.value === value && styles.thumb]}
        >
          <Text as={option.value === value ? 'control' : 'detail'} ink="brand" align="center">
            {option.label}
          </Text>
        </Press>
      ))}
    </View>
  );
}
