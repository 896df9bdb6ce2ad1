// Normalising sorts the accents of each letter in quadratic time. Unicode's stream-safe format allows it thirty.
const EXCESS_ACCENTS = /\p{M}(?<=\p{M}{31})/gu;

/** `text.normalize(form)`, for text of any length. */
export const normalized = (text, form) => text.replace(EXCESS_ACCENTS, '').normalize(form);

/** Lower case, without accents or punctuation: the form in which names are compared and searched. */
export function fold(text) {
  return normalized(text, 'NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
