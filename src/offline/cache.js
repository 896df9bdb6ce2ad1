import { fitsList } from './overlay.js';

export const listKey = (resource, params) => [resource, 'list', params];
export const recordKey = (resource, id) => [resource, 'record', id];

export const itemsOf = (data) => data?.pages.flatMap(({ items }) => items) ?? [];
const listsOf = (queryClient, resource) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource, 'list'] })
    .filter(({ state }) => state.data);

/** The freshest copy of a record, from its own query or from any list's row. */
export function cachedRecord(queryClient, resource, id) {
  const own = queryClient.getQueryState(recordKey(resource, id));
  const copies = listsOf(queryClient, resource).map(({ state }) => ({
    ...state,
    data: itemsOf(state.data).find((item) => item.id === id),
  }));
  return [own, ...copies]
    .filter((copy) => copy?.data)
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)[0]?.data;
}

/** Puts the server's answer to a change in every copy of its record, so that nothing flickers back when the entry leaves. */
export async function storeAnswer(queryClient, { resource, recordId, action }, answer) {
  // A read that started before the change would bring the old value back.
  await queryClient.cancelQueries({ queryKey: [resource] });
  const removed = action === 'remove';
  if (!removed && answer.id !== recordId) return;
  if (!removed) queryClient.setQueryData(recordKey(resource, recordId), answer);

  for (const { queryKey, state } of listsOf(queryClient, resource)) {
    const wasListed = itemsOf(state.data).some(({ id }) => id === recordId);
    const rows = !removed && fitsList(resource, answer, queryKey[2]) ? [answer] : [];
    if (!wasListed && (action !== 'create' || rows.length === 0)) continue;
    const pages = state.data.pages.map((page, index) => ({
      ...page,
      items:
        !wasListed && index === 0
          ? [...rows, ...page.items]
          : page.items.flatMap((item) => (item.id === recordId ? rows : item)),
    }));
    // The other rows are no fresher than they were.
    queryClient.setQueryData(queryKey, { ...state.data, pages }, { updatedAt: state.dataUpdatedAt });
  }
}
