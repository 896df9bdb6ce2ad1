import { Refusal } from './refusal.js';

export const isManager = (member) => member.role === 'manager';

/** Agents edit their own properties and contacts. Managers edit all. */
export const canEdit = (member, record) => isManager(member) || record.ownerMemberId === member.id;

export function requireEditor(member, record) {
  if (!canEdit(member, record)) throw new Refusal('not_owner');
}

export function requireManager(member) {
  if (!isManager(member)) throw new Refusal('managers_only');
}
