import { itemsOf } from '../offline/cache.js';
import { useList, useRead } from './reads.js';

const WATCH_MS = { rows: 1000, photos: 4000 };

export const isRunning = ({ state }) => state === 'checking' || state === 'importing';

function watchOf({ state: { data } }) {
  if (data && isRunning(data)) return WATCH_MS.rows;
  return data?.photos.waiting > 0 && WATCH_MS.photos;
}

// These quote a file of personal data, so none is kept on the phone.
export const useImports = () =>
  useList(
    'imports',
    {},
    { saved: false, refetchInterval: ({ state }) => itemsOf(state.data).some(isRunning) && WATCH_MS.rows },
  );
export const useImport = (id) => useRead(`imports/${id}`, {}, { saved: false, refetchInterval: watchOf });
export const useImportRows = (id, outcome) =>
  useList(`imports/${id}/rows`, { outcome }, { saved: false, staleTime: 0 });
