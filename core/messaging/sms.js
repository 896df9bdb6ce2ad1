// GSM 03.38: the default alphabet, and the characters that take two places in it.
const BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const EXTENDED = new Set('^{}\\[~]|€');

const ROOM = { gsm: { alone: 160, chained: 153 }, unicode: { alone: 70, chained: 67 } };
export const MAX_SMS_PARTS = 10;

// One curly apostrophe would more than double a text's price. Letters are left alone.
const PLAIN_FORMS = [
  [/[’‘]/g, "'"],
  [/«\s?|\s?»|[“”]/g, '"'],
  [/[\u00a0\u202f\t]/g, ' '],
  [/[–—·]/g, '-'],
  [/…/g, '...'],
  [/²/g, '2'],
];

export const withPlainPunctuation = (text) =>
  PLAIN_FORMS.reduce((plain, [fancy, form]) => plain.replace(fancy, form), text);

export const needsUnicode = (text) => [...text].some((character) => !BASIC.has(character) && !EXTENDED.has(character));

/** How many texts the operator bills. No character is split between two. */
export function smsParts(text) {
  const unicode = needsUnicode(text);
  const { alone, chained } = unicode ? ROOM.unicode : ROOM.gsm;
  const widths = [...text].map((character) => (!unicode && EXTENDED.has(character) ? 2 : character.length));
  if (widths.reduce((sum, width) => sum + width, 0) <= alone) return 1;
  let [parts, used] = [1, 0];
  for (const width of widths) {
    if (used + width > chained) [parts, used] = [parts + 1, 0];
    used += width;
  }
  return parts;
}
