import { CONSENTS } from '@linteau/core/consent.js';
import { contactInput } from '@linteau/core/contacts.js';
import { fold } from '@linteau/core/text.js';

/** Past this many people with one phone, e-mail or name, only an exact twin is looked for. */
export const MOST_COMPARED = 20;
const DETAILS = ['email', 'phone', 'fax', 'postalAddress'];

const nameKeyOf = ({ name }) => fold(name).split(' ').sort().join(' ');
const addressKeyOf = ({ postalAddress }) => fold(postalAddress ?? '');
const isInitialOf = (letter, word) => /^\p{L}$/u.test(letter) && word.startsWith(letter);

// "M. Dupont" and "Dupont" may be Marie Dupont. Jean Dupont, at the same number, is not.
function isShortFor(short, long) {
  const words = long.split(' ');
  return short.split(' ').every((part) => words.some((word) => word === part || isInitialOf(part, word)));
}

/** Finds, among the people added to it, the one that a row is about. */
export function createDirectory() {
  const [lists, exact, ids] = [new Map(), new Map(), new Set()];
  const reachKeys = ({ email, phone }) => [email, phone].filter(Boolean);

  function byReach(key, name) {
    const list = lists.get(key) ?? [];
    const isAlike = (entry) => isShortFor(name, entry.name) || isShortFor(entry.name, name);
    return list.find((entry) => entry.name === name) ?? exact.get(`${key}|${name}`) ?? list.find(isAlike);
  }

  function byName(name, address) {
    const list = lists.get(name) ?? [];
    return list.find(({ person }) => !address || addressKeyOf(person) === address) ?? exact.get(`${name}|${address}`);
  }

  return {
    add(person) {
      if (person.stored && ids.has(person.id)) return;
      if (person.stored) ids.add(person.id);
      const entry = { person, name: nameKeyOf(person) };
      for (const key of [...reachKeys(person), entry.name]) {
        const list = lists.get(key);
        if (!list) lists.set(key, [entry]);
        else if (list.length >= MOST_COMPARED)
          exact.set(`${key}|${key === entry.name ? addressKeyOf(person) : entry.name}`, entry);
        else if (!list.some((known) => known.person === person)) list.push(entry);
      }
    },

    find(person) {
      const [name, keys] = [nameKeyOf(person), reachKeys(person)];
      const entry =
        keys.length > 0 ? keys.map((key) => byReach(key, name)).find(Boolean) : byName(name, addressKeyOf(person));
      return entry?.person;
    },
  };
}

/** Fills a known person's blanks from a row, and gives remarks on the values that it leaves. It never gives a consent. */
export function absorb(known, row) {
  const remarks = {};
  for (const field of DETAILS.filter((name) => row[name])) {
    known[field] ??= row[field];
    if (known[field] !== row[field] && fold(known[field]) !== fold(row[field])) remarks[field] = 'kept_existing';
  }
  if (row.notes && !known.notes?.includes(row.notes)) {
    const notes = [known.notes, row.notes].filter(Boolean).join('\n');
    if (contactInput.shape.notes.safeParse(notes).success) known.notes = notes;
    else remarks.notes = 'kept_existing';
  }
  for (const consent of CONSENTS.filter((name) => name in row && row[name] !== Boolean(known[name]))) {
    // What the person told the agency itself counts for more than a file does.
    const isFromFile = (known.consentProofs?.[consent]?.source ?? 'import') === 'import';
    if (!row[consent] && isFromFile) known[consent] = false;
    else remarks[consent] = 'kept_existing';
  }
  if (!row.isKindAssumed && row.kind !== known.kind) known.kind = 'both';
  known.doNotContact ||= row.doNotContact;
  return remarks;
}
