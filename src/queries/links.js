import { cachedRecord } from '../offline/cache.js';
import { overlayRecord } from '../offline/overlay.js';
import { useWorkspace } from './session.js';
import { useUnsent } from './sync.js';

/** Gives a function that adds `contact` and `property` to a record that the server has yet to see. */
export function useWithLinks() {
  const { queryClient } = useWorkspace();
  const unsent = useUnsent();

  function find(resource, id, known) {
    if (!id) return null;
    if (known?.id === id) return known;
    return (
      overlayRecord(
        cachedRecord(queryClient, resource, id),
        unsent.filter(({ recordId }) => recordId === id),
      ) ?? null
    );
  }
  return (record) =>
    record?.sync
      ? {
          ...record,
          contact: find('contacts', record.contactId, record.contact),
          property: find('properties', record.propertyId, record.property),
        }
      : record;
}

/** The same for the query of a record or of a list. */
export function useLinked({ data, ...query }) {
  const withLinks = useWithLinks();
  return { ...query, data: Array.isArray(data) ? data.map(withLinks) : withLinks(data) };
}

/** Like `useWithLinks`, for a list that is to be in the order of an instant. */
export function useInOrderOf(field) {
  const withLinks = useWithLinks();
  return (records) => records?.map(withLinks).sort((left, right) => Date.parse(left[field]) - Date.parse(right[field]));
}
