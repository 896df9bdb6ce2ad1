import { useRef, useState } from 'react';
import { useUnsent } from '../queries/sync.js';
import { useAppForm } from './useAppForm.js';
import { useSave } from './useSave.js';

const isFixable = ({ action, refusal }) =>
  refusal && !refusal.conflicts && (action === 'create' || (action === 'edit' && refusal.fields));

/**
 * The form that creates a record, or edits `record`. If the server refused the record's last save, the form opens on
 * what was typed then, with the reason, and saving corrects that entry.
 * `beforeSave()` and `afterSave(record)` may fail, and be run again.
 */
export function useRecordForm({ kind, record, defaults, beforeSave, afterSave, ...options }) {
  const save = useSave(kind);
  const unsent = useUnsent();
  const [refused] = useState(() => unsent.find((entry) => entry.recordId === record?.id && isFixable(entry)));
  // Changes are measured from what the user saw on opening, not from what has come in since.
  const start = useRef({ seen: refused?.action === 'create' ? undefined : record, fixing: refused });

  return useAppForm({
    ...options,
    defaults: { ...defaults, ...record, ...(refused?.action === 'edit' ? refused.shown : {}) },
    refusal: refused?.refusal,
    async onSubmit(values) {
      await beforeSave?.();
      const { seen, fixing } = start.current;
      const saved = await (seen ? save.edit(seen, values, { fixing }) : save.create(values, { fixing }));
      start.current = { seen: saved };
      await afterSave?.(saved);
      return saved;
    },
  });
}
