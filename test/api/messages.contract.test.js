import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertInvalid, assertRefused } from '../support/assertions.js';
import { onBothApis } from '../support/bothApis.js';
import { addSeller } from '../support/records.js';

await onBothApis((api) => {
  test('a blocked recipient gets a reason and nothing queued, and the others go ahead', async () => {
    const manager = await api.newManager();
    const willing = await addSeller(manager, { phone: '0639980001', consentSms: true });
    const unwilling = await addSeller(manager, { name: 'Paul Lacave', phone: '0639980002' });
    const unreachable = await addSeller(manager, { consentSms: true });
    const textTo = (...contacts) => ({
      channel: 'sms',
      body: 'Bonjour {{ contact.name }}',
      contactIds: contacts.map(({ id }) => id),
    });

    const refusal = await assertRefused(manager.attempt.post('/messages', textTo(unwilling)), 409, 'all_blocked');
    assert.equal(refusal.message, 'Nothing was sent. Paul Lacave: no SMS consent.');
    await assertInvalid(manager.attempt.post('/messages', textTo()), 'contactIds');
    await assertInvalid(manager.attempt.post('/messages', { ...textTo(willing), body: '{{ contact.name' }), 'body');

    const send = textTo(willing, unwilling, unreachable, willing);
    const preview = await manager.post('/messages/preview', send);
    assert.deepEqual(await manager.list('/messages'), []);
    const { queued, blocked } = await manager.post('/messages', send);
    assert.deepEqual(
      blocked.map(({ reason }) => reason),
      ['noConsent', 'noAddress'],
    );
    assert.deepEqual(preview.blocked, blocked);
    assertHas(queued[0], {
      ...preview.ready[0],
      status: 'queued',
      parts: 1,
      body: 'Bonjour Hélène Marchand\nRefus : répondez STOP',
    });
    assert.deepEqual(
      (await manager.list('/messages')).map(({ contactId }) => contactId),
      [willing.id],
    );
  });
});
