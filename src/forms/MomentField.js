import { StyleSheet, View } from 'react-native';
import { instantAt, localDate, localTime } from '@linteau/core/dates.js';
import { date as dateSchema } from '@linteau/core/fields.js';
import { Row } from '../components/index.js';
import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { useMe } from '../queries/session.js';
import { Field, PickerBox, useField } from './Field.js';
const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } });

/** An instant, picked as a date and a time in the agency's zone. `onMove(from, to)` hears of each change. */
export function MomentField({ onMove, ...field }) {
  const { DateInput } = useDevice();
  const { t, day } = useWords();
  const { timeZone } = useMe().agency;
  const { value, onChange, frame } = useField({ ...field, required: true });
  const parts = { date: localDate(value, timeZone), time: localTime(value, timeZone) };

  function pick(mode, picked) {
    const { date, time } = { ...parts, [mode]: picked };
    if (!dateSchema.safeParse(date).success) return;
    const instant = instantAt(date, time, timeZone);
    onChange(instant);
    onMove?.(value, instant);
  }
  const input = (mode, icon, text) => (
    <DateInput
      mode={mode}
      value={parts[mode]}
      label={t(`moment.${mode}`, { field: frame.label })}
      onChange={(picked) => pick(mode, picked)}
    >
      <PickerBox text={text} icon={icon} problem={frame.problem} />
    </DateInput>
  );
  return (
    <Field {...frame}>
      <Row gap="md">
        <View style={styles.date}>{input('date', 'calendar-outline', day(value))}</View>
        <View style={styles.time}>{input('time', 'time-outline', parts.time)}</View>
      </Row>
    </Field>
  );
}
