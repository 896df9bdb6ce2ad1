import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CONSENTS } from '@linteau/core/consent.js';
import { newContact } from '@linteau/core/contacts.js';
import { mentionsOf } from '@linteau/core/privacy/mentions.js';
import { mergedContact } from '@linteau/core/privacy/merging.js';
import { seeded } from '../support/assertions.js';

const context = { member: { id: 'me', role: 'manager' }, now: '2027-03-02T10:00:00.000Z', language: 'en' };

test('a merge grants no consent and loses no detail', () => {
  const contacts = fc
    .record({
      name: fc.constantFrom('Zoé Martin', 'Zoé Durand'),
      email: fc.constantFrom(null, 'z.m@example.org', 'z-m@example.org'),
      notes: fc.constantFrom(null, 'Balcon', 'Chat'),
      ...Object.fromEntries(CONSENTS.map((name) => [name, fc.boolean()])),
    })
    .map((values) => newContact({ kind: 'buyer', ...values }, context));
  fc.assert(
    fc.property(contacts, contacts, (kept, duplicate) => {
      const merged = mergedContact(kept, duplicate, context);
      for (const name of CONSENTS) assert.equal(merged[name], kept[name] && duplicate[name]);
      for (const { name, email, notes } of [kept, duplicate])
        for (const value of [name, email, notes].filter(Boolean))
          assert.ok(JSON.stringify(merged).includes(value), value);
    }),
    seeded(),
  );
});

test('a mention is found however it is typed, and never inside someone else’s', () => {
  const { redact } = mentionsOf({
    names: ['Zoé Le Gall', 'Martin'],
    emails: ['zoe+a@example.org'],
    phones: ['+33639987766'],
  });
  for (const typed of [
    'LE GALL Zoe',
    'zoé le-gall',
    '06 39 98 77 66',
    '+33639987766',
    '0033 6 39 98 77 66',
    'Zoe+a@example.org',
  ])
    assert.equal(redact(`Voir ${typed}.`, '…'), 'Voir ….');
  for (const typed of ['Zoé Le Gallo', 'Marie-Zoé Le Gall', 'Martin', 'anne.zoe+a@example.org', '06 39 98 77 661'])
    assert.equal(redact(typed, '…'), typed);
});
