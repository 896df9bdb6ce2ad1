import { appointmentTitle, clashesOf, MAX_APPOINTMENT_DAYS } from '@linteau/core/agenda/appointments.js';
import { addDays, localDate } from '@linteau/core/dates.js';
import { Notice, Text } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useWeeks } from '../../queries/appointments.js';
import { useMe } from '../../queries/session.js';

const SHOWN = 3;

/** `draft` is the `{id, memberId, start, end}` being typed, whose end may still be out of bounds. */
export default function ClashWarning({ draft }) {
  const { t, day, time, language } = useWords();
  const { timeZone } = useMe().agency;
  const first = localDate(draft.start, timeZone);
  const last = [first, localDate(draft.end, timeZone), addDays(first, MAX_APPOINTMENT_DAYS)].sort()[1];
  const clashes = clashesOf(draft, useWeeks(first, last).data ?? []);
  if (clashes.length === 0) return null;

  return (
    <Notice tone="orange" text={t('calendar.clash', { count: clashes.length })}>
      {clashes.slice(0, SHOWN).map((clash) => (
        <Text key={clash.id} as="control">
          {`${day(clash.start, 'short')}, ${time(clash.start)}–${time(clash.end)} · ${appointmentTitle(clash, language)}`}
        </Text>
      ))}
    </Notice>
  );
}
