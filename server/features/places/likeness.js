import { isKind, isQualifier, readStreetName } from './streetNames.js';

/** What each difference between a typed name and a street's own costs. */
const COSTS = { linkWords: 0.1, typo: 1, shortened: 2, kindLeftOut: 2, wordLeftOut: 2.5, otherKind: 6, unfinished: 7 };

/** Up to `close`, a name is believed. Up to `loose`, it is if the street has the house number. Beyond, it is only offered. */
export const LIKENESS = { same: COSTS.linkWords, close: 1.5, loose: 5.5, offered: 8 };

const LETTERS_FOR = { oneTypo: 4, twoTypos: 9, shortening: 3 };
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
  const edits = Number(own.length >= LETTERS_FOR.oneTypo) + Number(own.length >= LETTERS_FOR.twoTypos);
  if (isWithinEdits(typed, own, edits)) return COSTS.typo * (isWithinEdits(typed, own, 1) ? 1 : 2);
  return mayBeShort && isShortFor(typed, own) ? COSTS.shortened : Infinity;
}

// Compared from the end: a first name or a title may be left out, of one side only, but never the last word.
function wordsCost(typed, own) {
  const omission = (word) => (isQualifier(word) || isKind(word) || /\d/.test(word) ? Infinity : COSTS.wordLeftOut);
  let [left, right] = [typed.length - 1, own.length - 1];
  const mayBeShort = typed.length > 1 && typed[left].length >= LETTERS_FOR.shortening;
  let cost = wordCost(typed[left], own[right], { mayBeShort });
  for (left -= 1, right -= 1; cost < Infinity && (left >= 0 || right >= 0);) {
    const paired = left >= 0 && right >= 0 ? wordCost(typed[left], own[right], { mayBeShort: true }) : Infinity;
    if (paired < Infinity || left === right) [cost, left, right] = [cost + paired, left - 1, right - 1];
    else if (left > right) [cost, left] = [cost + omission(typed[left]), left - 1];
    else [cost, right] = [cost + omission(own[right]), right - 1];
  }
  return cost;
}

function nameCost(typed, own) {
  if (typed.whole === own.whole) return 0;
  const pairs = [typed.key, typed.whole].flatMap((text) => [own.key, own.whole].map((other) => [text, other]));
  if (pairs.some(([text, other]) => text === other)) return COSTS.linkWords;
  const isTypo = ([text, other]) => isWithinEdits(text, other, 1) && digitsOf(text) === digitsOf(other);
  if (own.key.length >= LETTERS_FOR.oneTypo && pairs.some(isTypo)) return COSTS.typo;
  return Math.min(wordsCost(typed.words, own.words), own.key.startsWith(typed.key) ? COSTS.unfinished : Infinity);
}

/** How far a typed street's name is from a real one, from 0 for the same to Infinity. Both come from `readStreetName`. */
export function costOfName(typed, own) {
  if (typed.kind === own.kind) return nameCost(typed, own);
  if (typed.kind && own.kind)
    return nameCost(typed, own) + (isWithinEdits(typed.kind, own.kind, 1) ? COSTS.typo : COSTS.otherKind);
  const [first, ...rest] = typed.words;
  const isKindMisspelled = own.kind && rest.length > 0 && isWithinEdits(first, own.kind, 1);
  return isKindMisspelled
    ? COSTS.typo + nameCost(readStreetName([own.kind, ...rest]), own)
    : COSTS.kindLeftOut + nameCost(typed, own);
}
