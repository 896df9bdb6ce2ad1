import { changedFields } from '@linteau/core/edits.js';

// Phones merge cards that look alike, and users add to them. Our lines bear this label, and no other is touched.
const LABEL = 'Linteau';
const LISTS = { phones: 'number', emails: 'address', urlAddresses: 'url' };

const isOurs = ({ label }) => label === LABEL;
const forEachList = (linesOf) => Object.fromEntries(Object.keys(LISTS).map((list) => [list, linesOf(list)]));
const ourValue = (card, list) => card[list]?.find(isOurs)?.[LISTS[list]] ?? null;
const theirLines = (card) => forEachList((list) => (card?.[list] ?? []).filter((line) => !isOurs(line)));

const isShared = (card) =>
  Boolean(card.company) ||
  [...Object.values(theirLines(card)), card.addresses, card.dates].some((lines) => lines?.length > 0);

// The same in `06 39 98 00 01` and in `+33639980001`.
const subscriberDigits = (number) => number?.replace(/\D/g, '').slice(-9);

function namesOf(name) {
  const words = name.split(' ');
  return { givenName: words.slice(0, -1).join(' '), familyName: words.at(-1) };
}

/** Those who can be reached, less any whom the user has saved themselves, or whose copy was merged into another. */
function worthCopying(contacts, cards) {
  const extraMarks = cards.flatMap(({ urlAddresses }) => (urlAddresses ?? []).filter(isOurs).slice(1));
  const known = new Set(cards.flatMap((card) => theirLines(card).phones.map(({ number }) => subscriberDigits(number))));
  return contacts
    .filter(({ id }) => !extraMarks.some(({ url }) => url.endsWith(id)))
    .filter(({ phone, email }) => (phone ? !known.has(subscriberDigits(phone)) : email));
}

/** How contacts become cards. A card's mark is one of its web addresses, since iOS keeps notes from apps. */
export const contactCopies = ({ addressBook }) => ({
  phone: addressBook,
  resource: 'contacts',
  markOf: (card) => ourValue(card, 'urlAddresses'),
  wanted: worthCopying,

  async write({ name, phone, email }, mark, copy) {
    const values = { phones: phone, emails: email, urlAddresses: mark };
    const lines = forEachList((list) => [
      ...theirLines(copy)[list],
      ...(values[list] ? [{ label: LABEL, [LISTS[list]]: values[list] }] : []),
    ]);
    if (!copy) return addressBook.create({ ...namesOf(name), ...lines });

    const shown = {
      ...forEachList((list) => ourValue(copy, list)),
      phones: ourValue(copy, 'phones')?.replace(/[^+\d]/g, ''),
    };
    const isRenamed = !isShared(copy) && [copy.givenName, copy.familyName].filter(Boolean).join(' ') !== name;
    const isStale = isRenamed || Object.keys(changedFields(shown, values)).length > 0;
    return isStale && addressBook.update(copy.id, { ...(isRenamed && namesOf(name)), ...lines });
  },

  remove: (copy) => (isShared(copy) ? addressBook.update(copy.id, theirLines(copy)) : addressBook.remove(copy.id)),
});
