import { itemsOf } from '../offline/cache.js';
import { polling } from './polling.js';
import { useList, useRead } from './reads.js';

const WATCH_MS = { rows: 1000, photos: 4000 };

export const isRunning = ({ state }) => state === 'checking' || state === 'importing';

const watchOf = (job) => (isRunning(job) ? WATCH_MS.rows : job.photos.waiting > 0 && WATCH_MS.photos);

// These quote a file of personal data, so none is kept on the phone.
export const useImports = () =>
  useList('imports', {}, { saved: false, ...polling((data) => itemsOf(data).some(isRunning) && WATCH_MS.rows) });
export const useImport = (id) => useRead(`imports/${id}`, {}, { saved: false, ...polling(watchOf) });
export const useImportRows = (id, outcome) =>
  useList(`imports/${id}/rows`, { outcome }, { saved: false, staleTime: 0 });
