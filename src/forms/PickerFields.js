import { useState } from 'react';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Press,
  RecordList,
  Row,
  SearchBox,
  Sheet,
  Stack,
  useChoose,
  useOverlay,
} from '../components/index.js';
import { useWords } from '../i18n/useWords.js';
import { useDevice } from '../lib/device.js';
import { useList, useRecord } from '../queries/reads.js';
import { Field, PickerBox, useField } from './Field.js';

function Clearable({ control: { value, onChange, frame }, children }) {
  const { t } = useWords();
  return (
    <Field {...frame}>
      <Row gap="xs">
        <Stack grow>{children}</Stack>
        {value && !frame.required ? (
          <IconButton icon="close" tone="grey" label={t('common.clear')} onPress={() => onChange(null)} />
        ) : null}
      </Row>
    </Field>
  );
}

/** A `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time, from the phone's own picker. */
export function DateField({ mode = 'date', ...field }) {
  const { DateInput } = useDevice();
  const words = useWords();
  const control = useField(field);
  const { value, onChange, frame } = control;
  return (
    <Clearable control={control}>
      <DateInput mode={mode} value={value} label={frame.label} onChange={onChange}>
        <PickerBox
          text={value && mode === 'date' ? words.date(value) : value}
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          problem={frame.problem}
        />
      </DateInput>
    </Clearable>
  );
}

function PickedField({ control, text, pick }) {
  async function open() {
    const value = await pick();
    if (value !== undefined) control.onChange(value);
  }
  return (
    <Clearable control={control}>
      <Press label={[control.frame.label, text].filter(Boolean).join(', ')} onPress={open}>
        <PickerBox text={text} problem={control.frame.problem} />
      </Press>
    </Clearable>
  );
}

/** One of many `{value, label}` options, from a sheet. */
export function SelectField({ options, onPick, ...field }) {
  const choose = useChoose();
  const control = useField(field);
  const { value, frame } = control;
  async function pick() {
    const chosen = await choose({ title: frame.label, options, value });
    if (chosen) onPick?.(chosen.value);
    return chosen?.value;
  }
  return <PickedField control={control} text={options.find((option) => option.value === value)?.label} pick={pick} />;
}

function CreateButton({ create: { title, render }, searched, onCreated }) {
  const show = useOverlay();
  async function open() {
    const record = await show((close) => render(close, searched));
    if (record) onCreated(record);
  }
  return <Button kind="outline" icon="add" title={title} onPress={open} />;
}

/**
 * Closes with the record that was picked. `rowOf(record)` gives a ListRow's props, `atFirst` holds filters that a search
 * lifts, and `create` is `{title, render(close, searched)}`.
 */
function RecordPickerSheet({ title, resource, filters, atFirst, rowOf, empty, create, onClose }) {
  const { t } = useWords();
  const [q, setQ] = useState();
  const query = useList(resource, { ...filters, ...(q ? { q } : atFirst) });
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={create ? <CreateButton create={create} searched={q} onCreated={onClose} /> : null}
    >
      <SearchBox placeholder={t('common.search')} onSearch={setQ} />
      <RecordList
        query={query}
        filtered={Boolean(q)}
        empty={empty}
        renderRow={(record) => (
          <Card flush>
            <ListRow {...rowOf(record)} onPress={() => onClose(record)} />
          </Card>
        )}
      />
    </Sheet>
  );
}

/** The id of another record, from a searchable sheet. `picker` holds that sheet's props. */
export function RecordField({ picker, onPick, ...field }) {
  const show = useOverlay();
  const control = useField(field);
  const { data: record } = useRecord(picker.resource, control.value);
  async function pick() {
    const picked = await show((close) => <RecordPickerSheet title={control.frame.label} {...picker} onClose={close} />);
    if (picked) onPick?.(picked);
    return picked?.id;
  }
  return <PickedField control={control} text={record ? picker.rowOf(record).title : null} pick={pick} />;
}
