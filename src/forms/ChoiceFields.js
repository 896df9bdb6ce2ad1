import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, Press, Segmented, Stack, Text } from '../components/index.js';
import { color, radius, size, space } from '../constants/theme.js';
import { Field, useField } from './Field.js';

const styles = StyleSheet.create({
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: color.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.selected },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: color.card },
});

/** Chips for `{value, label}` options. With `multiple` the value is a list. Unless `required`, a second tap clears it. */
export function ChoiceField({ options, multiple, ...field }) {
  const { value, onChange, frame } = useField(field);
  const chosen = multiple ? (value ?? []) : [value];
  function toggle(choice) {
    const on = chosen.includes(choice);
    if (multiple) onChange(on ? chosen.filter((other) => other !== choice) : [...chosen, choice]);
    else onChange(on && !field.required ? null : choice);
  }
  return (
    <Field {...frame}>
      <ChipGroup role={multiple ? 'group' : 'radiogroup'} aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            on={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function SegmentedField({ options, ...field }) {
  const { value, onChange, frame } = useField(field);
  return (
    <Field {...frame}>
      <Segmented options={options} value={value} label={frame.label} onChange={onChange} />
    </Field>
  );
}

/** A switch whose whole line is its target. */
export function SwitchRow({ label, hint, value, disabled, onChange }) {
  return (
    <Press
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <Stack gap="none" grow>
        <Text as="strong">{label}</Text>
        {hint ? <Text as="caption">{hint}</Text> : null}
      </Stack>
      <View style={[styles.track, value ? styles.trackOn : null]}>
        <View style={styles.knob} />
      </View>
    </Press>
  );
}

export function SwitchField(field) {
  const { value, onChange, frame } = useField(field);
  return <SwitchRow label={frame.label} hint={frame.problem ?? frame.hint} value={value} onChange={onChange} />;
}
