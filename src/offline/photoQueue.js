import { ApiError } from '../api/createApi.js';
import { createSender } from './sender.js';
import { StorageFullError } from './shelf.js';

/** Photos on their way to a property. They have their own sender, so that a slow upload holds up no text. */
export function createPhotoQueue({ store, api, files, newId, onApplied, ...hooks }) {
  const watchers = new Set();
  let progress = null;

  function setProgress(next) {
    progress = next;
    watchers.forEach((watcher) => watcher());
  }

  async function upload({ rank, fileName }) {
    const file = await files.uploadable(fileName);
    if (!file) throw new ApiError(410, { code: 'photo_missing' });
    const body = new FormData();
    body.append('file', file);
    try {
      const onUploadProgress = (event) => setProgress({ rank, share: event.progress ?? 0 });
      const { key } = await api.request({ method: 'POST', url: '/media', body, onUploadProgress });
      await store.update(rank, { key });
      return key;
    } finally {
      setProgress(null);
    }
  }

  const sender = createSender({
    ...hooks,
    store,
    deliver: async (entry) =>
      api.request({
        method: 'POST',
        url: entry.url,
        body: { key: entry.key ?? (await upload(entry)) },
        requestId: entry.requestId,
      }),
    async onApplied(entry, property) {
      await onApplied(entry, property);
      await files.remove(entry.fileName);
    },
  });

  return {
    ...sender,
    entries: store.entries,
    subscribe: store.subscribe,
    progress: () => progress,
    watchProgress(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },

    /** Copies a picked photo out of the cache, which the system may empty, and queues it by its relative name. */
    async add({ propertyId, uri, label }) {
      const fileName = `${newId()}.jpg`;
      try {
        await files.keep(uri, fileName);
        await store.add({
          action: 'photo',
          resource: 'properties',
          recordId: propertyId,
          url: `/properties/${propertyId}/photos`,
          shown: {},
          fileName,
          label,
        });
      } catch (cause) {
        await files.remove(fileName);
        throw new StorageFullError('A photo could not be stored', { cause });
      }
      sender.send();
    },

    correct: ({ rank }) => store.correct(rank, { key: undefined }).then(sender.send),

    async discard({ rank, fileName }) {
      await store.remove(rank);
      await files.remove(fileName);
    },
  };
}
