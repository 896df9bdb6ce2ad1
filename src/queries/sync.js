import { useNavigation } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useDevice } from '../lib/device.js';
import { useWorkspace } from './session.js';

// Screens behind the visible one catch up when they come back, or each save would draw them all twice.
function useEntriesOf(queue) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => {
      const stops = [
        queue.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [queue, navigation],
  );
  return useSyncExternalStore(subscribe, queue.entries);
}

/** Every entry that waits or was refused: edits in order, then photos. */
export function useUnsent() {
  const { edits, photos } = useWorkspace();
  const editEntries = useEntriesOf(edits);
  const photoEntries = useEntriesOf(photos);
  return useMemo(() => [...editEntries, ...photoEntries], [editEntries, photoEntries]);
}

const showsSavedCopy = (query) =>
  query.state.error?.isRefusal === false && query.state.data !== undefined && query.isActive();

/** When the oldest thing on screen that could not be read again was last read, or undefined. */
export function useSavedCopyTime() {
  const cache = useWorkspace().queryClient.getQueryCache();
  const subscribe = useCallback((listener) => cache.subscribe(notifyManager.batchCalls(listener)), [cache]);
  return useSyncExternalStore(subscribe, () => {
    const copies = cache.getAll().filter(showsSavedCopy);
    return copies.length > 0 ? Math.min(...copies.map(({ state }) => state.dataUpdatedAt)) : undefined;
  });
}

export const useQueuedPhotos = (propertyId) =>
  useUnsent().filter(({ action, recordId }) => action === 'photo' && recordId === propertyId);

/** Where a queued photo's file can be shown from. */
export function useQueuedUri({ fileName } = {}) {
  const { files, crashes } = useDevice();
  const [found, setFound] = useState({});
  useEffect(() => {
    if (fileName) files.uriOf(fileName).then((uri) => setFound({ fileName, uri }), crashes.report);
  }, [files, crashes, fileName]);
  return found.fileName === fileName ? found.uri : undefined;
}

/** The share of a queued photo that has been sent, or null while it is not being sent. */
export function useUploadProgress({ rank }) {
  const { photos } = useWorkspace();
  const progress = useSyncExternalStore(photos.watchProgress, photos.progress);
  return progress?.rank === rank ? progress.share : null;
}
