import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { validate } from '@linteau/core/validate.js';
import { useDevice } from '../lib/device.js';
import { describeFailure, noteFailure } from '../lib/failures.js';

/**
 * A form that checks its values with a schema of core's and hands the clean ones to `onSubmit`.
 * A refusal, from the schema, the rules or the server, is shown beside its fields, and what was typed stays.
 * `prepare` turns the controls' values into the schema's, where they differ.
 */
export function useAppForm({ schema, defaults = {}, prepare = (values) => values, onSubmit, refusal }) {
  const { crashes } = useDevice();
  const controls = useForm({ defaultValues: defaults });
  const [failure, setFailure] = useState(refusal ? describeFailure(refusal) : null);
  const [busy, setBusy] = useState(false);
  // State comes too late for a double tap.
  const submitting = useRef(false);

  /** Resolves to `{result}`, or to null when it failed. */
  async function submit() {
    if (submitting.current) return null;
    submitting.current = true;
    setBusy(true);
    setFailure(null);
    try {
      return { result: await onSubmit(validate(schema, prepare(controls.getValues()))) };
    } catch (error) {
      const described = noteFailure(error, crashes);
      setFailure(described);
      AccessibilityInfo.announceForAccessibility(described.message);
      if (described.fields) controls.setFocus(Object.keys(described.fields)[0]);
      return null;
    } finally {
      submitting.current = false;
      setBusy(false);
    }
  }

  function clearProblem(name) {
    if (!failure?.fields?.[name]) return;
    const others = Object.entries(failure.fields).filter(([field]) => field !== name);
    setFailure(others.length > 0 ? { ...failure, fields: Object.fromEntries(others) } : null);
  }

  function set(name, value) {
    controls.setValue(name, value, { shouldDirty: true });
    clearProblem(name);
  }

  const { control, watch, formState } = controls;
  return {
    control,
    watch,
    set,
    clearProblem,
    submit,
    failure,
    busy,
    isDirty: Object.keys(formState.dirtyFields).length > 0,
  };
}
