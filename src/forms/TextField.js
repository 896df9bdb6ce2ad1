import { Children, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { formatPhone } from '@linteau/core/format.js';
import { formatNumber } from '@linteau/core/language.js';
import { readPhone } from '@linteau/core/typed.js';
import { Icon, IconButton, Row, Stack, Text } from '../components/index.js';
import { color, size, space, type } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';
import { Field, FieldBox, useField } from './Field.js';

const styles = StyleSheet.create({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: 0,
    color: color.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, paddingVertical: space.md, textAlignVertical: 'top' },
});

const verbatim = { autoCapitalize: 'none', autoCorrect: false };

/** The keypad and the phone's help for each kind of text. */
const KEYPADS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  password: verbatim,
  verbatim,
};

export function TextField({
  name,
  label,
  required,
  hint,
  kind,
  icon,
  unit,
  multiline,
  display = String,
  ...inputProps
}) {
  const { t } = useWords();
  const { value, onChange, attach, frame } = useField({ name, label, required, hint });
  const [initial] = useState(value);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field {...frame}>
      <FieldBox focused={focused} problem={frame.problem}>
        {icon ? <Icon name={icon} ink="muted" /> : null}
        <TextInput
          ref={attach}
          aria-label={frame.label}
          value={
            kind === 'phone' && value && value === initial && readPhone(value) === value
              ? formatPhone(value)
              : display(value ?? '')
          }
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          multiline={multiline}
          // iOS brings a long text above the keyboard only if it leaves scrolling to the form.
          scrollEnabled={multiline ? false : undefined}
          secureTextEntry={kind === 'password' ? !revealed : false}
          placeholderTextColor={color.muted}
          style={[styles.input, multiline && styles.multiline]}
          {...KEYPADS[kind]}
          {...inputProps}
        />
        {unit ? <Text as="detail">{unit}</Text> : null}
        {kind === 'password' ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="grey"
            label={t(revealed ? 'form.hide' : 'form.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
      </FieldBox>
    </Field>
  );
}

// Spaces set thousands apart in both languages, since no edit can turn one into a decimal mark. Years stay whole.
const GROUPED_FROM = 10_000;

/** Holds the number as it is typed; the schema reads it. */
export function NumberField({ decimals, ...rest }) {
  const { language } = useWords();
  function display(value) {
    if (typeof value !== 'number') return value;
    if (Number.isInteger(value) && value >= GROUPED_FROM) return formatNumber(value, 'fr');
    return language === 'fr' ? String(value).replace('.', ',') : String(value);
  }
  return <TextField inputMode={decimals ? 'decimal' : 'numeric'} display={display} {...rest} />;
}

/** Short fields side by side. */
export function FieldRow({ children }) {
  return (
    <Row gap="md" align="flex-start">
      {Children.toArray(children).map((child) => (
        <Stack key={child.key} grow>
          {child}
        </Stack>
      ))}
    </Row>
  );
}
