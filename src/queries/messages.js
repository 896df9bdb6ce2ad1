import { PAGE_SIZE } from '@linteau/core/fields.js';
import { editTemplate, newTemplate } from '@linteau/core/messaging/templates.js';
import { cachedRecord, itemsOf } from '../offline/cache.js';
import { polling } from './polling.js';
import { useList, useRead, useRecord, useWholeList } from './reads.js';
import { useWorkspace } from './session.js';

const WATCH_MS = 2000;
const WATCHED_AHEAD_MS = 90_000;

const isLeaving = (message) =>
  message.status === 'queued' && !message.holdReason && Date.parse(message.dueAt) < Date.now() + WATCHED_AHEAD_MS;

/** A list that reads itself again while one of its messages is on its way. */
export const useMessages = (filters) =>
  useList(
    'messages',
    filters,
    polling((data) => itemsOf(data).some(isLeaving) && WATCH_MS),
  );

export function useMessage(id) {
  const { queryClient } = useWorkspace();
  const query = useRead(
    `messages/${id}`,
    {},
    polling((message) => isLeaving(message) && WATCH_MS),
  );
  return { ...query, data: query.data ?? cachedRecord(queryClient, 'messages', id) };
}

export const useLettersToPost = () => useList('messages', { holdReason: 'toPost', limit: PAGE_SIZE.max });

export const useTemplates = (language) => useWholeList('templates', { language });
export const TEMPLATE = {
  resource: 'templates',
  labelOf: ({ name }) => name,
  create: newTemplate,
  check: editTemplate,
};

// It holds the secret address for SMS replies, so it stays off the disk.
export const useChannels = () => useRead('channels', {}, { saved: false });

export const useReportPreview = (propertyId) => useRead(`properties/${propertyId}/seller-report`);
export const useSellerReports = (propertyId) => useList('seller-reports', { propertyId });

/** Those of these contacts that the phone has read. Only the first is fetched for it. */
export function useKnownContacts(ids) {
  const { queryClient } = useWorkspace();
  const first = useRecord('contacts', ids[0]).data;
  return [first, ...ids.slice(1).map((id) => cachedRecord(queryClient, 'contacts', id))].filter(Boolean);
}
