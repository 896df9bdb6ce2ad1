import { useMe } from '../../queries/session.js';
import { useMembers } from '../../queries/team.js';

const TONES = ['blue', 'green', 'purple', 'orange', 'teal', 'gold', 'red', 'navy'];

/** The members, each with a colour that follows their rank, and so is the same on every phone. */
export function useTeam() {
  const { member: self } = useMe();
  const { data = [self] } = useMembers();
  const members = data.map((member, rank) => ({ ...member, tone: TONES[rank % TONES.length] }));
  const active = members.filter((member) => member.active);
  return {
    active,
    options: active.map(({ id, displayName }) => ({ value: id, label: displayName })),
    memberOf: (id) => members.find((member) => member.id === id) ?? { tone: 'grey' },
  };
}
