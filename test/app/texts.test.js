import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { keepTogether } from '@linteau/core/format.js';
import { WORD_LISTS, WORDS } from '@linteau/core/words/index.js';
import { TEXT_FILES, TEXTS } from '../../src/i18n/texts/index.js';

const pairsOf = (node, path = []) =>
  Array.isArray(node)
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => pairsOf(child, [...path, key]));
const placeholdersOf = (text) => [...new Set(text.match(/\{\{\w+/g))].sort();
const repeated = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);

const source = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.includes('texts'))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');
const keys = new Set(pairsOf(TEXTS).map(([key]) => key.replace(/_(zero|one|other|rent)$/, '')));

test('every text is there in English and in French, with the same placeholders', () => {
  for (const [key, entry] of [...pairsOf(TEXTS), ...pairsOf(WORDS)]) {
    const [en, fr, ...more] = entry.filter((part) => typeof part === 'string');
    assert.ok(en && fr && more.length === 0, key);
    assert.deepEqual(placeholdersOf(fr), placeholdersOf(en), key);
    assert.doesNotMatch(fr, /\w'\w/, `${key} needs a curly apostrophe`);
  }
});

test('a line does not break where a reader would stumble', () => {
  assert.equal(
    keepTogether('Mandat n° 4, 44000 Nantes : « appelez le 06 39 98 00 01 » ?').replaceAll('\u00a0', '_'),
    'Mandat n°_4, 44000_Nantes_: «_appelez le 06_39_98_00_01_»_?',
  );
});

test('no two files define the same text', () => {
  assert.deepEqual(repeated(TEXT_FILES.flatMap(Object.keys)), []);
  for (const part of Object.keys(WORDS))
    assert.deepEqual(repeated(WORD_LISTS.flatMap((list) => Object.keys(list[part] ?? {}))), [], part);
});

test('every key that the app names exists', () => {
  const named = [...source.matchAll(/'(\w+(?:\.\w+)+)'/g)]
    .map(([, key]) => key)
    .filter((key) => key.split('.')[0] in TEXTS || source.includes(`t('${key}'`));
  assert.deepEqual(
    named.filter((key) => !keys.has(key) && !source.includes(`kind: '${key}'`)),
    [],
  );
});

test('every text is used', () => {
  const builtFrom = [...source.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map(([, start]) => start);
  assert.deepEqual(
    [...keys].filter(
      (key) =>
        !source.includes(`'${key}'`) &&
        !source.includes(`"${key}"`) &&
        !builtFrom.some((start) => key.startsWith(start)),
    ),
    [],
  );
});
