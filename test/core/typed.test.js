import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { line } from '@linteau/core/fields.js';
import { formatPhone } from '@linteau/core/format.js';
import { fold } from '@linteau/core/text.js';
import { AMBIGUOUS, readNumber, readPhone } from '@linteau/core/typed.js';
import { seeded } from '../support/assertions.js';

test('a price reads the same however its thousands are set apart', () => {
  const typed = fc.property(
    fc.integer({ min: 1, max: 100_000_000 }),
    fc.constantFrom('', ' ', '\u00a0', '\u202f', '.', ',', '’'),
    fc.constantFrom('', '€', ' €', ' euros'),
    (price, separator, unit) =>
      assert.equal(readNumber(String(price).replace(/\B(?=(\d{3})+$)/g, separator) + unit, { whole: true }), price),
  );
  fc.assert(typed, seeded());
});

test('a letter keeps thirty accents, and no rule is asked about a text that is too long', () => {
  const piled = `q${'\u0301'.repeat(200_000)}${'\u0316'.repeat(200_000)}`;
  assert.equal(line(120).parse(piled), `q${'\u0301'.repeat(30)}`);
  assert.equal(fold(piled), 'q');
  const checked = line(5).refine(() => assert.fail('The rule was asked'));
  assert.equal(checked.safeParse('too long').error.issues[0].code, 'too_big');
});

test('a surface takes a comma or a point, and "1.200" is never guessed', () => {
  const read = (text) => readNumber(text, { whole: false });
  assert.deepEqual(['64,5', '64.5', '64,5 m²', '1 200,5', '1.200', 'abc', '1e3', '6,4,5'].map(read), [
    64.5,
    64.5,
    64.5,
    1200.5,
    AMBIGUOUS,
    NaN,
    NaN,
    NaN,
  ]);
});

test('a phone number reads the same however it is written, and as it is shown', () => {
  const typed = fc.property(
    fc.stringMatching(/^\d{6}$/),
    fc.constantFrom('0', '+33', '+33 ', '0033 ', '+33 (0)'),
    fc.constantFrom('', ' ', '.', '-'),
    (digits, prefix, separator) => {
      const stored = readPhone(prefix + ['6', '12', ...digits.match(/../g)].join(separator));
      assert.deepEqual([stored, readPhone(formatPhone(stored))], [`+33612${digits}`, stored]);
    },
  );
  fc.assert(typed, seeded());
  assert.deepEqual(['06 39 98 00 01', '+33639980001', '0692 12 34 56', '12', 'call me'].map(readPhone), [
    '+33639980001',
    '+33639980001',
    '+262692123456',
    null,
    null,
  ]);
});

test('a French number reads the same with hyphens, which only the library takes', () => {
  for (let start = 100; start < 1000; start += 1) {
    for (const prefix of ['', '0', '+33'])
      assert.equal(readPhone(`${prefix}${start} 123456`), readPhone(`${prefix}${start}-123456`));
  }
});

test('a French number is shown as the library shows it', () => {
  for (let start = 100; start < 1000; start += 1) {
    const number = `+33${start}123456`;
    assert.equal(formatPhone(number), parsePhoneNumberFromString(number).formatNational());
  }
});
