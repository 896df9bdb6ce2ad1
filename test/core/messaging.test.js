import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { letterOf } from '@linteau/core/documents/letter.js';
import { lettersHtml } from '@linteau/core/documents/letterHtml.js';
import { BUILT_IN_TEMPLATES } from '@linteau/core/messaging/builtInTemplates.js';
import { faxNumber } from '@linteau/core/messaging/channelSettings.js';
import { writeText } from '@linteau/core/messaging/drafts.js';
import { PLACEHOLDERS } from '@linteau/core/messaging/placeholders.js';
import { reasonText } from '@linteau/core/messaging/reasons.js';
import { smsParts } from '@linteau/core/messaging/sms.js';
import { checkTemplate } from '@linteau/core/messaging/templates.js';
import { templateProblems } from '@linteau/core/messaging/templating.js';
import { seeded } from '../support/assertions.js';

const SOURCES = {
  contact: { name: 'Juliette Faure', phone: '+33639980001', consentSms: true, postalAddress: 'Nantes' },
  agent: { displayName: 'Claire Le Goff' },
  agency: { name: 'Erdre Immobilier', language: 'fr' },
  today: '2030-05-01',
};
const problemOf = (body) => templateProblems({ body }, PLACEHOLDERS).body;
const write = (body, sources) => writeText({ ...SOURCES, channel: 'letter', template: { body }, ...sources });

test('every built-in template is sound, and every text among them is one SMS', () => {
  for (const template of BUILT_IN_TEMPLATES.map(checkTemplate).filter(({ channel }) => channel === 'sms')) {
    const agency = { ...SOURCES.agency, language: template.language };
    assert.equal(smsParts(write(template.body, { channel: 'sms', agency }).body), 1, template.body);
  }
});

test('a broken template is refused with the place of its fault', () => {
  assert.deepEqual(problemOf('Bonjour,\n\nà {{ contact.name'), ['broken_template', { line: 3, column: 3 }]);
  assert.deepEqual(problemOf('a\n{% if agent.phone %}b'), ['broken_template', { line: 2, column: 1 }]);
  assert.deepEqual(problemOf('{{ contact.nom }}'), [
    'unknown_placeholder',
    { name: 'contact.nom', line: 1, column: 4 },
  ]);
});

test('a template cannot read a file, loop, or reach past its placeholders', () => {
  for (const body of [
    '{% include "package.json" %}',
    '{% render "package.json" %}',
    '{% layout "package.json" %}',
    '{% for i in (1..9) %}{% endfor %}',
    '{% liquid echo 1 %}',
    '{{ (1..999999999) }}',
    '{{ contact.constructor }}',
    '{{ contact[agent.name] }}',
    '{{ contact }}',
    '{{ today | constructor }}',
    '{% constructor %}',
    '{% toString %}',
  ])
    assert.ok(problemOf(body), body);
});

test('a template cannot make a character that the database refuses', () => {
  assert.equal(write('a{{ "\\u0000\\ud800" }}b').body, 'ab');
});

test('an empty placeholder blocks, unless the template provides for it', () => {
  assert.deepEqual(write('{{ agent.phone }}').stop, { reason: 'unfilled', detail: 'agent.phone' });
  assert.equal(
    write('{{ today }}{% if agent.phone %}, {{ agent.phone }}{% endif %} {{ agency.phone | default: "-" }}').body,
    '1er mai 2030 -',
  );
});

test('any text is either refused or gives a message or a worded reason', () => {
  const piece = fc.constantFrom(
    '{{',
    '}}',
    '{%',
    '%}',
    ' ',
    'if ',
    'else',
    'endif',
    '|',
    'upcase',
    'default:',
    '"',
    '.',
    '[',
    ']',
    '(1..3)',
    '==',
    'é',
    'contact.name',
    'agent.phone',
    '{{ agent.phone }}',
  );
  const tag = fc
    .tuple(fc.constantFrom('{{ # }}', '{% if # %}a{% endif %}', '#'), fc.array(piece, { maxLength: 5 }))
    .map(([frame, pieces]) => frame.replace('#', pieces.join('')));
  fc.assert(
    fc.property(tag, (body) => {
      if (!body || problemOf(body)) return;
      const { stop, body: text } = write(body);
      assert.ok(stop ? reasonText(stop, 'letter', 'fr') : text);
    }),
    seeded(2000),
  );
});

test('parts are counted as operators bill them', () => {
  const cases = [
    ['é'.repeat(160), 1],
    ['é'.repeat(161), 2],
    ['€'.repeat(80), 1],
    ['€'.repeat(81), 2],
    ['€'.repeat(153), 3],
    ['a'.repeat(306), 2],
    ['ê'.repeat(70), 1],
    ['ê'.repeat(135), 3],
    ['😀'.repeat(36), 2],
  ];
  assert.deepEqual(
    cases.map(([text]) => smsParts(text)),
    cases.map(([, parts]) => parts),
  );
});

test('an address keeps to six lines, and stays text on paper', () => {
  const letter = letterOf({
    ...SOURCES,
    date: SOURCES.today,
    channel: 'letter',
    name: '<i>Jo',
    address: 'a\nb\nc\nd\ne\nf\ng',
    body: '<script>',
  });
  assert.deepEqual(letter.address, ['<i>Jo', 'a, b, c', 'd', 'e', 'f', 'g']);
  assert.doesNotMatch(lettersHtml({ ...SOURCES, letters: [letter] }), /<i>|<script>/);
});

test('a fax number is written as its provider wants', () => {
  assert.deepEqual(
    [faxNumber('+33261914400', 'national'), faxNumber('+3225550000', 'national'), faxNumber('+33261914400', 'digits')],
    ['0261914400', '003225550000', '33261914400'],
  );
});
