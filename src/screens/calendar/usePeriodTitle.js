import { useWords } from '../../i18n/useWords.js';
import { useTodayDate } from '../../queries/session.js';

/** What a period is called. Dates in this year go without it. */
export function usePeriodTitle({ from, to }, unit) {
  const { t, date } = useWords();
  const isThisYear = to.startsWith(useTodayDate().slice(0, 4));
  if (unit === 'month') return date(from, 'month');
  if (unit === 'quarter') return t('periods.quarterOf', { rank: Number(to.slice(5, 7)) / 3, year: to.slice(0, 4) });
  if (from === to) return date(from, isThisYear ? 'weekday' : 'long');
  const needsYears = unit !== 'week' && from.slice(0, 4) !== to.slice(0, 4);
  return `${date(from, needsYears ? 'medium' : 'short')} – ${date(to, isThisYear && !needsYears ? 'short' : 'medium')}`;
}
