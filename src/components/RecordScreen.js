import { Screen } from './Screen.js';
import { Loaded } from './States.js';

/** A screen about one record: `children(record)` once it is known, and until then a frame with a way back. */
export function RecordScreen({ query, title, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query} pad="lg" />
    </Screen>
  );
}
