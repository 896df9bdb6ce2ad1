import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { RecordScreen } from '../components/index.js';
import { useRecord } from '../queries/reads.js';

/** Calls `children(record)` once the record of the route's `id` is known or, with no `id`, `children()` for a new one. */
export function RecordToEdit({ kind, title, children }) {
  const id = useRoute().params?.id;
  const query = useRecord(kind.resource, id);
  // What was typed stays on the screen even if the record goes meanwhile.
  const [opened, setOpened] = useState(query.data);
  if (!opened && query.data) setOpened(query.data);

  if (!id) return children();
  return (
    <RecordScreen query={{ ...query, data: query.data ?? opened }} title={title}>
      {children}
    </RecordScreen>
  );
}
