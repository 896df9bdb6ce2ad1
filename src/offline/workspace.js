import { QueryClient } from '@tanstack/react-query';
import { createApi } from '../api/createApi.js';
import { isLongList, showsChange, storeAnswer } from './cache.js';
import { createEditQueue } from './editQueue.js';
import { createPhotoQueue } from './photoQueue.js';
import { openQueueStore } from './queueStore.js';
import { openSavedReads } from './savedReads.js';
import { serverShelf } from './shelf.js';

// Matches, alerts and tasks are made by jobs just after a write, so screens look a second time.
const SECOND_LOOK_MS = 1200;

/** All that a queued edit or a job can change. */
const isOfRecords = ({ queryKey }) => queryKey[0] !== 'members';
const SECOND_LOOK = { predicate: (query) => isOfRecords(query) && !isLongList(query) };

const FRESH_MS = { usual: 10_000, longList: 120_000 };

const QUERY_DEFAULTS = {
  networkMode: 'always',
  gcTime: Infinity,
  staleTime: (query) => (isLongList(query) ? FRESH_MS.longList : FRESH_MS.usual),
  retry: (failures, error) => failures < 1 && error.status >= 500,
};

/** All that one member has on this phone: their way to the API, what they have read, and what they have yet to send. */
export async function openWorkspace({ device, token, member, language, onUnauthorized }) {
  const { newId, network, files, crashes } = device;
  const { report } = crashes;
  const shelf = serverShelf(device).within(`${member.agencyId}|${member.userId}`);
  const api = createApi({ ...device, token, language, onUnauthorized });
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  const savedReads = await openSavedReads({ shelf: shelf.within('reads'), queryClient, report });
  const [editStore, photoStore] = await Promise.all(
    ['edits', 'photos'].map((name) => openQueueStore({ shelf: shelf.within(name), newId, makeRoom: savedReads.clear })),
  );

  let secondLook;
  const applied = [];

  function refresh(filters = {}) {
    clearTimeout(secondLook);
    secondLook = setTimeout(() => queryClient.invalidateQueries(SECOND_LOOK, { cancelRefetch: false }), SECOND_LOOK_MS);
    return queryClient.invalidateQueries(filters);
  }

  async function onApplied(entry, answer) {
    applied.push(entry);
    await storeAnswer(queryClient, entry, answer);
    await savedReads.flush();
  }

  function refreshIfChanged() {
    const changes = applied.splice(0);
    const isSpared = (query) => isLongList(query) && changes.every((change) => showsChange(query, change));
    if (changes.length > 0) refresh({ predicate: (query) => isOfRecords(query) && !isSpared(query) });
  }

  const photos = createPhotoQueue({
    store: photoStore,
    api,
    files,
    newId,
    report,
    onApplied,
    isHeld: (photo) =>
      editStore.entries().some(({ action, recordId }) => action === 'create' && recordId === photo.recordId),
    onRest: refreshIfChanged,
  });

  const edits = createEditQueue({
    store: editStore,
    api,
    network,
    report,
    onApplied,
    onRest() {
      refreshIfChanged();
      photos.send();
    },
    onDiscarded: ({ action, recordId }) =>
      Promise.all(
        photos
          .entries()
          .filter((photo) => action === 'create' && photo.recordId === recordId)
          .map(photos.discard),
      ),
  });

  const syncNow = () => edits.send().then(photos.send);
  const stopWatching = network.watch(() => {
    syncNow();
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  });

  async function shutDown() {
    stopWatching();
    const stopping = [edits.stop(), photos.stop(), savedReads.close()];
    clearTimeout(secondLook);
    api.abortAll();
    await Promise.all(stopping);
    queryClient.clear();
  }
  let closing;
  const close = () => (closing ??= shutDown());

  return {
    api,
    shelf,
    queryClient,
    edits,
    photos,
    refresh,
    syncNow,
    close,

    /** After a 401: what was read goes, and unsent work waits for the same member's next sign-in. */
    lock: () => close().then(savedReads.clear),

    /** After a sign-out: nothing stays. */
    async wipe() {
      await close();
      await Promise.all(photos.entries().map(photos.discard));
      await shelf.clear();
    },
  };
}
