const OUTSIDE = {
  'iso-8859-1': /[^\n -~\u00a0-\u00ff]/gu,
  'windows-1252': /[^\n -~\u00a0-\u00ff€‘’“”•–—…œŒŸ]/gu,
};

const NEAREST = {
  '€': 'EUR',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '•': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  œ: 'oe',
  Œ: 'OE',
};

const nearestTo = (character) =>
  NEAREST[character] ?? (/\s/.test(character) ? ' ' : character.normalize('NFKD').replace(/[^ -~]/g, ''));

/** The text in the characters that an encoding has: the nearest one stands in, and emoji are dropped. */
export const fitCharset = (text, encoding) => (OUTSIDE[encoding] ? text.replace(OUTSIDE[encoding], nearestTo) : text);
