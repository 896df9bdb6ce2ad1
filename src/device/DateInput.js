import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { localeOf } from '@linteau/core/language.js';
import { Button, Press, Sheet, Stack, useOverlay } from '../components/index.js';
import { color } from '../constants/theme.js';
import { useWords } from '../i18n/useWords.js';

// The picker works in the phone's own zone, in which the text is read and written again. The day of a time is one with no clock change.
const toDate = (mode, value) =>
  (value ? dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`) : dayjs()).toDate();
const toText = (mode, date) => dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');

function PickerSheet({ mode, label, initial, onClose }) {
  const { t, language } = useWords();
  const [date, setDate] = useState(initial);
  return (
    <Sheet title={label} onClose={onClose} footer={<Button title={t('common.done')} onPress={() => onClose(date)} />}>
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={localeOf(language)}
          themeVariant="light"
          accentColor={color.selected}
          value={date}
          onValueChange={(event, picked) => setDate(picked)}
        />
      </Stack>
    </Sheet>
  );
}

/** Opens the system's picker when its children are pressed. `value` is `YYYY-MM-DD`, or `HH:mm` for the mode `time`. */
export function DateInput({ mode, value, label, onChange, children }) {
  const show = useOverlay();
  const accept = (date) => date && onChange(toText(mode, date));

  async function open() {
    Keyboard.dismiss();
    const initial = toDate(mode, value);
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        mode,
        value: initial,
        is24Hour: true,
        onValueChange: (event, date) => accept(date),
      });
    else accept(await show((close) => <PickerSheet mode={mode} label={label} initial={initial} onClose={close} />));
  }
  return (
    <Press label={label} aria-valuetext={value ?? undefined} onPress={open}>
      {children}
    </Press>
  );
}
