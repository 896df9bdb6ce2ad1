import { useList, useWholeList } from './reads.js';

const TEAM_FRESH_MS = 300_000;

/** Everyone who is or was in the agency, longest-serving first. */
export const useMembers = () => useWholeList('members', {}, { staleTime: TEAM_FRESH_MS });
/** Reads the team at launch: many screens name colleagues, and need them with no signal too. */
export function TeamReader() {
  useMembers();
  return null;
}

export const useInvites = () => useList('invites');
