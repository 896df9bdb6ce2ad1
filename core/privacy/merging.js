import { z } from 'zod';
import { CONSENTS } from '../consent.js';
import { contactInput } from '../contacts.js';
import { changedFields } from '../edits.js';
import { id } from '../fields.js';
import { formatPhone } from '../format.js';
import { say } from '../language.js';
import { requireEditor } from '../permissions.js';
import { invalid, Refusal } from '../refusal.js';

export const mergeInput = z.object({ duplicateContactId: id });

export const IDENTITY_FIELDS = ['name', 'email', 'phone', 'fax', 'postalAddress'];
const LEFT_OVER = ['From the merged contact: {{details}}', 'Fiche fusionnée : {{details}}'];

/** A consent stands only if both gave it, and then dates from the earlier, which lapses first. */
function stricterConsents(kept, duplicate, now) {
  const merged = { consentProofs: { ...duplicate.consentProofs, ...kept.consentProofs } };
  for (const name of CONSENTS) {
    const [ours, theirs] = [kept.consentProofs[name], duplicate.consentProofs[name]];
    merged[name] = kept[name] && duplicate[name];
    if (merged[name] && theirs?.at < ours?.at) merged.consentProofs[name] = theirs;
    if (kept[name] !== duplicate[name])
      merged.consentProofs[name] = (kept[name] ? theirs : ours) ?? { at: now, source: 'merge' };
  }
  return merged;
}

function joinedNotes(kept, duplicate, language) {
  const details = IDENTITY_FIELDS.filter((field) => kept[field] && duplicate[field] && kept[field] !== duplicate[field])
    .map((field) => (['phone', 'fax'].includes(field) ? formatPhone(duplicate[field]) : duplicate[field]))
    .join(' · ');
  const parts = new Set([kept.notes, duplicate.notes, details && say(LEFT_OVER, language, { details })]);
  return [...parts].filter(Boolean).join('\n\n') || null;
}

/** The contact that two become. The kept one's details win, and the other's go to its notes. */
export function mergedContact(kept, duplicate, { now, language }) {
  const { lastActivityAt, inactive } = duplicate.lastActivityAt > kept.lastActivityAt ? duplicate : kept;
  return {
    ...kept,
    ...Object.fromEntries(IDENTITY_FIELDS.map((field) => [field, kept[field] ?? duplicate[field]])),
    ...stricterConsents(kept, duplicate, now),
    kind: kept.kind === duplicate.kind ? kept.kind : 'both',
    notes: joinedNotes(kept, duplicate, language),
    prefersFax: kept.fax ? kept.prefersFax : duplicate.prefersFax,
    lastActivityAt,
    inactive,
  };
}

export function mergeChanges(kept, duplicate, { member, agency, now }) {
  if (!duplicate) throw invalid({ duplicateContactId: 'unknown_record' });
  if (duplicate.id === kept.id) throw invalid({ duplicateContactId: 'same_contact' });
  for (const contact of [kept, duplicate]) requireEditor(member, contact);
  const merged = mergedContact(kept, duplicate, { now, language: agency.language });
  if (!contactInput.shape.notes.safeParse(merged.notes).success) throw new Refusal('merged_notes_too_long');
  return changedFields(kept, merged);
}
