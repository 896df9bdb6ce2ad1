import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../components/index.js';
import { color, radius, size, space, tone } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';

export const FormContext = createContext(null);

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.field,
    backgroundColor: color.card,
  },
  focused: { borderColor: color.selected, boxShadow: `0 0 0 1px ${color.selected}` },
  faulty: { borderColor: tone.red.ink, boxShadow: `0 0 0 1px ${tone.red.ink}` },
});

/** One control of the surrounding form: `{value, onChange, attach, frame}`, where `frame` holds a Field's props. */
export function useField({ name, label, required, hint }) {
  const form = useContext(FormContext);
  const { field: fieldName } = useWords();
  const { field } = useController({ name, control: form.control });
  return {
    value: field.value,
    attach: field.ref,
    onChange(value) {
      field.onChange(value);
      form.clearProblem(name);
    },
    frame: { label: label ?? fieldName(name), required, hint, problem: form.failure?.fields?.[name] },
  };
}

/** A label over a control, with its problem or its hint beneath. */
export function Field({ label, required, hint, problem, children }) {
  return (
    <Stack gap="xs">
      <Text as="label">
        {label}
        {required ? (
          <Text as="label" ink="red">
            {' '}
            *
          </Text>
        ) : null}
      </Text>
      {children}
      {problem ? (
        <Text as="label" ink="red" role="alert">
          {problem}
        </Text>
      ) : null}
      {hint && !problem ? <Text as="caption">{hint}</Text> : null}
    </Stack>
  );
}

export function FieldBox({ focused, problem, children }) {
  return <Row style={[styles.box, focused && styles.focused, problem ? styles.faulty : null]}>{children}</Row>;
}

/** The face of a control that opens a picker. */
export function PickerBox({ text, icon = 'chevron-down', problem }) {
  const { t } = useWords();
  return (
    <FieldBox problem={problem}>
      <Text as="input" ink={text ? 'text' : 'muted'} lines={2} grow>
        {text || t('common.choose')}
      </Text>
      <Icon name={icon} size={18} ink="muted" />
    </FieldBox>
  );
}
