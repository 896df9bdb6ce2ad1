import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { PAGE_SIZE } from '@linteau/core/fields.js';
import { cachedRecord, itemsOf, listKey, readKey, recordKey } from '../offline/cache.js';
import { overlayList, overlayRecord } from '../offline/overlay.js';
import { useWorkspace } from './session.js';
import { useUnsent } from './sync.js';

// Each hook gives `{data, error, refetch}`. Data comes ahead of errors: what was read before stays readable.

const UNSAVED_LIFE_MS = 60_000;

/** `saved: false` keeps a read off the disk. `keepPrevious` shows the last answer while the next one loads. */
function useReadOptions({ saved = true, keepPrevious = false, ...options }) {
  return {
    // Screens behind the visible one catch up when they come back.
    subscribed: useIsFocused(),
    meta: { saved },
    ...(saved ? {} : { gcTime: UNSAVED_LIFE_MS }),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  };
}

/** Gives a function that returns the server's latest copy of a record, if the phone has one. */
export function useStored(resource) {
  const { queryClient } = useWorkspace();
  return (id) => cachedRecord(queryClient, resource, id);
}

/** Any GET, as in `useRead('today')`. */
export function useRead(path, params = {}, options = {}) {
  const { api } = useWorkspace();
  const { data, error, refetch, isFetchedAfterMount } = useQuery({
    queryKey: readKey(path, params),
    queryFn: ({ signal }) => api.request({ url: `/${path}`, params, signal }),
    ...useReadOptions(options),
  });
  return { data, error, refetch, isFetchedAfterMount };
}

/** Of records that share an id, the last, in the place of the first. */
export const onceEach = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

/** A paged list with queued changes laid over it. `data` is its rows so far. */
export function useList(resource, params = {}, options = {}) {
  const { api } = useWorkspace();
  const unsent = useUnsent();
  // The server has nothing yet under a record that only this phone holds.
  const isLocal = unsent.some(
    ({ action, recordId }) => action === 'create' && Object.values(params).includes(recordId),
  );
  const {
    data: pages,
    error,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = useInfiniteQuery({
    queryKey: listKey(resource, params),
    queryFn: ({ pageParam, signal }) =>
      api.request({ url: `/${resource}`, params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...useReadOptions({ saved: !params.q, keepPrevious: Boolean(params.q), ...options }),
  });

  const filters = JSON.stringify(params);
  const data = useMemo(() => {
    // A row that moved while the list was being scrolled comes in two pages.
    const items = overlayList({ resource, params: JSON.parse(filters), items: onceEach(itemsOf(pages)) }, unsent);
    return pages || isLocal || items.length > 0 ? items : undefined;
  }, [resource, filters, pages, unsent, isLocal]);
  return {
    data,
    error,
    refetch,
    filters,
    hasMore: hasNextPage,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}

/** A list that is read to its end, for a screen that filters or counts it. */
export function useWholeList(resource, params, options) {
  const query = useList(resource, { ...params, limit: PAGE_SIZE.max }, options);
  useEffect(() => {
    if (!query.error) query.loadMore();
  });
  return query;
}

/** One record with queued changes laid over it. A list's row stands in until it is read, and when it cannot be. */
export function useRecord(resource, id) {
  const { api, queryClient } = useWorkspace();
  const own = useUnsent().filter(({ recordId }) => recordId === id);
  const query = useQuery({
    queryKey: recordKey(resource, id),
    queryFn: ({ signal }) => api.request({ url: `/${resource}/${id}`, signal }),
    notifyOnChangeProps: ['data', 'dataUpdatedAt', 'error'],
    ...useReadOptions({ enabled: Boolean(id) && !own.some(({ action }) => action === 'create') }),
  });
  const isGone = !id || query.error?.code === 'not_found';
  return {
    data: isGone ? undefined : overlayRecord(cachedRecord(queryClient, resource, id), own),
    error: query.error,
    refetch: query.refetch,
  };
}
