import { useWords } from './useWords.js';

/** Gives a function that words a number of minutes roughly: "12 min", "3 h", "2 days". */
export function useDuration() {
  const { t } = useWords();
  return (minutes) => {
    if (minutes < 60) return t('duration.minutes', { count: Math.max(1, Math.floor(minutes)) });
    return minutes < 48 * 60
      ? t('duration.hours', { count: Math.floor(minutes / 60) })
      : t('duration.days', { count: Math.floor(minutes / 60 / 24) });
  };
}
