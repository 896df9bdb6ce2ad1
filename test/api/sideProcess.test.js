import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createSideProcess } from '../../server/gateways/sideProcess.js';

const MODULE = `
  export const echo = (value, ms) => new Promise((resolve) => setTimeout(resolve, ms, value));
  export const fail = () => JSON.parse('{');
  export const crash = () => process.kill(process.pid, 'SIGKILL');`;

const { call, close } = createSideProcess(`data:text/javascript,${encodeURIComponent(MODULE)}`);
after(close);

test('calls that overlap each get their own answer, or their own error', async () => {
  const [slow, failed, quick] = await Promise.allSettled([
    call('echo', 'slow', 50),
    call('fail'),
    call('echo', 'quick'),
  ]);
  assert.deepEqual([slow.value, failed.reason.name, quick.value], ['slow', 'SyntaxError', 'quick']);
});

test('a crash fails the calls under way, and the next call works', async () => {
  const outcomes = await Promise.allSettled([call('echo', 'lost', 60_000), call('crash')]);
  assert.deepEqual(
    outcomes.map(({ reason }) => reason.message),
    Array(2).fill('A side process ended with SIGKILL'),
  );
  assert.deepEqual(await call('echo', Buffer.from('é')), Buffer.from('é'));
});
