import { fitsList } from './overlay.js';

export const readKey = (path, params) => [path.split('/')[0], 'read', path, params];
export const listKey = (resource, params) => [resource, 'list', params];
export const recordKey = (resource, id) => [resource, 'record', id];

/** Today holds whole records, each kind under its resource's name. */
const TODAY_KEY = readKey('today', {});

export const itemsOf = (data) => data?.pages.flatMap(({ items }) => items) ?? [];
const SHORT_LIST_PAGES = 2;

/** A list is read again from its top, a request for each page, so one that was scrolled far is read sparingly. */
export const isLongList = ({ state }) => state.data?.pages?.length > SHORT_LIST_PAGES;

/** Whether `storeAnswer` has updated this list in place. It cannot know where a new row belongs. */
export const showsChange = ({ state }, { action, recordId }) =>
  action !== 'create' && itemsOf(state.data).some(({ id }) => id === recordId);

const listsOf = (queryClient, resource) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource, 'list'] })
    .filter(({ state }) => state.data);

/** The freshest copy of a record, from its own query, from Today or from any list's row. */
export function cachedRecord(queryClient, resource, id) {
  const rowOf = (state, items) => ({ ...state, data: items?.find((item) => item.id === id) });
  const own = queryClient.getQueryState(recordKey(resource, id));
  const today = queryClient.getQueryState(TODAY_KEY);
  const copies = listsOf(queryClient, resource).map(({ state }) => rowOf(state, itemsOf(state.data)));
  return [own, rowOf(today, today?.data?.[resource]), ...copies]
    .filter((copy) => copy?.data)
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)[0]?.data;
}

async function storeInToday(queryClient, { resource, recordId, action }, answer) {
  if (!queryClient.getQueryData(TODAY_KEY)?.[resource]) return;
  await queryClient.cancelQueries({ queryKey: TODAY_KEY });
  const { data, dataUpdatedAt: updatedAt } = queryClient.getQueryState(TODAY_KEY);
  const byId = new Map(data[resource].map((item) => [item.id, item]));
  if (action === 'remove') byId.delete(recordId);
  else if (action === 'create' || byId.has(recordId)) byId.set(recordId, answer);
  queryClient.setQueryData(TODAY_KEY, { ...data, [resource]: [...byId.values()] }, { updatedAt });
}

/** Puts the server's answer to a change in every copy of its record, so that nothing flickers back when the entry leaves. */
export async function storeAnswer(queryClient, { resource, recordId, action }, answer) {
  // A read that started before the change would bring the old value back.
  await queryClient.cancelQueries({ queryKey: [resource] });
  const removed = action === 'remove';
  if (!removed && answer.id !== recordId) return;
  if (!removed) queryClient.setQueryData(recordKey(resource, recordId), answer);
  await storeInToday(queryClient, { resource, recordId, action }, answer);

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
