import { useList, useWholeList } from './reads.js';
import { useMe } from './session.js';

const TEAM_FRESH_MS = 300_000;

/** Everyone who is or was in the agency, longest-serving first. */
export const useMembers = () => useWholeList('members', {}, { staleTime: TEAM_FRESH_MS });
/** Reads the team at launch: many screens name colleagues, and need them with no signal too. */
export function TeamReader() {
  useMembers();
  return null;
}

export const useInvites = () => useList('invites');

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
