import { isKind, isQualifier, readStreetName } from './streetNames.js';

/** What each difference between a typed name and a street's own costs. */
const COSTS = {
  linkWords: 0.1,
  typo: 1.4,
  shortened: 1.2,
  kindLeftOut: 2,
  firstNameLeftOut: 2.2,
  doubtful: 4,
  unfinished: 5,
};

/**
 * Up to `close`, a name is believed. Up to `loose`, it is if the street has the house number. Beyond, it is only offered:
 * two differences together mostly make another street's name.
 */
export const LIKENESS = { same: COSTS.linkWords, close: 1.55, loose: 2.45, offered: 7 };

// The land registry cuts the end off a name only when it is long.
const LETTERS_FOR = { oneTypo: 4, twoTypos: 9, cutName: 20 };
const digitsOf = (text) => text.replace(/\D/g, '');

/** An edit adds, drops or changes a letter, or swaps two neighbours. */
export function isWithinEdits(left, right, edits) {
  if (left === right) return true;
  if (edits === 0 || Math.abs(left.length - right.length) > edits) return false;
  let at = 0;
  while (left[at] === right[at]) at += 1;
  const after = (inLeft, inRight) => isWithinEdits(left.slice(at + inLeft), right.slice(at + inRight), edits - 1);
  const swapped = left[at] === right[at + 1] && left[at + 1] === right[at];
  return after(1, 1) || after(1, 0) || after(0, 1) || (swapped && after(2, 2));
}

function isShortFor(short, word) {
  let found = 0;
  for (const letter of word) if (letter === short[found]) found += 1;
  return short[0] === word[0] && found === short.length;
}

function wordCost(typed, own, { mayBeShort }) {
  if (typed === own) return 0;
  if (/\d/.test(typed + own)) return Infinity;
  if (own.length >= LETTERS_FOR.oneTypo && isWithinEdits(typed, own, 1)) return COSTS.typo;
  if (mayBeShort && isShortFor(typed, own)) return COSTS.shortened;
  return own.length >= LETTERS_FOR.twoTypos && isWithinEdits(typed, own, 2) ? COSTS.doubtful : Infinity;
}

function omissionCost(words, { isOfPerson }) {
  if (words.length === 0) return 0;
  if (words.some((word) => isQualifier(word) || isKind(word) || /\d/.test(word))) return Infinity;
  return isOfPerson ? COSTS.firstNameLeftOut : COSTS.doubtful;
}

// Compared from the end: first names and titles may be left out, of one side only, but never the last word.
function wordsCost(typed, own) {
  const [left, right] = [[...typed.words], [...own.words]];
  const [longer, longerName] = left.length > right.length ? [left, typed] : [right, own];
  const omitted = [];
  let cost = wordCost(left.pop(), right.pop(), { mayBeShort: typed.whole.length >= LETTERS_FOR.cutName });
  while (cost < Infinity && left.length > 0 && right.length > 0) {
    const paired = wordCost(left.at(-1), right.at(-1), { mayBeShort: true });
    if (paired === Infinity && left.length !== right.length) omitted.push(longer.pop());
    else {
      cost += paired;
      left.pop();
      right.pop();
    }
  }
  return cost + omissionCost([...omitted, ...longer], longerName);
}

function nameCost(typed, own) {
  if (typed.whole === own.whole) return 0;
  const pairs = [typed.key, typed.whole].flatMap((text) => [own.key, own.whole].map((other) => [text, other]));
  if (pairs.some(([text, other]) => text === other)) return COSTS.linkWords;
  const isTypo = ([text, other]) => isWithinEdits(text, other, 1) && digitsOf(text) === digitsOf(other);
  if (own.key.length >= LETTERS_FOR.oneTypo && pairs.some(isTypo)) return COSTS.typo;
  return Math.min(wordsCost(typed, own), own.key.startsWith(typed.key) ? COSTS.unfinished : Infinity);
}

/** How far a typed street's name is from a real one, from 0 for the same to Infinity. Both come from `readStreetName`. */
export function costOfName(typed, own) {
  if (typed.kind === own.kind) return nameCost(typed, own);
  if (typed.kind && own.kind)
    return nameCost(typed, own) + (isWithinEdits(typed.kind, own.kind, 1) ? COSTS.typo : COSTS.doubtful);
  if (own.kind && isWithinEdits(typed.whole, own.kind + own.whole, 1)) return COSTS.typo;
  const [first, ...rest] = typed.words;
  const isKindMisspelled = own.kind && rest.length > 0 && isWithinEdits(first, own.kind, 1);
  return isKindMisspelled
    ? COSTS.typo + nameCost(readStreetName([own.kind, ...rest]), own)
    : COSTS.kindLeftOut + nameCost(typed, own);
}
