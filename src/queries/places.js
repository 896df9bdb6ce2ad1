import { useSettled } from '../lib/useSettled.js';
import { useRead } from './reads.js';

const MIN_LETTERS = 2;

/** Places that what is being typed may mean. */
export function usePlaces(typed) {
  const q = useSettled(typed?.trim() ?? '');
  const enabled = q.length >= MIN_LETTERS;
  const { data, error } = useRead('geocode', { q }, { enabled, saved: false, keepPrevious: true, staleTime: 'static' });
  return { places: (enabled && data?.items) || [], error };
}
