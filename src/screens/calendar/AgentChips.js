import { Chip, ChipStrip } from '../../components/index.js';
import { useWords } from '../../i18n/useWords.js';
import { useMe } from '../../queries/session.js';
import { useTeam } from '../../queries/team.js';

/** Whether a record's agent is among those chosen. None chosen means the whole team. */
export const isAmong =
  (chosen) =>
  ({ memberId }) =>
    chosen.length === 0 || chosen.includes(memberId);

/** A chip in each agent's colour, the user's first. `chosen` holds their ids. */
export function AgentChips({ chosen, onChange }) {
  const { t } = useWords();
  const { member } = useMe();
  const { active } = useTeam();
  if (active.length < 2) return null;
  const toggle = (id) => onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <ChipStrip>
      <Chip role="checkbox" label={t('calendar.wholeTeam')} on={chosen.length === 0} onPress={() => onChange([])} />
      {[...active.filter(({ id }) => id === member.id), ...active.filter(({ id }) => id !== member.id)].map(
        ({ id, displayName, tone }) => (
          <Chip
            key={id}
            role="checkbox"
            dot={tone}
            label={displayName}
            on={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ),
      )}
    </ChipStrip>
  );
}
