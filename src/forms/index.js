export { AddressField, PlaceSuggestions } from './AddressField.js';
export { ChoiceField, SegmentedField, SwitchField, SwitchRow } from './ChoiceFields.js';
export { Field, PickerBox, useField } from './Field.js';
export { Form, FormScreen, FormSheet, SubmitArea } from './Frames.js';
export { DateField, RecordField, SelectField } from './PickerFields.js';
export { FieldRow, NumberField, TextField } from './TextField.js';
export { useAppForm } from './useAppForm.js';
export { useRecordForm } from './useRecordForm.js';
export { useSave } from './useSave.js';
