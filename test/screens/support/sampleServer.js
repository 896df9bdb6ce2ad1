import { tmpdir } from 'node:os';
import { httpTransport } from '../../../dev/backend/client.js';
import { forgetStack, startStack } from '../../../dev/backend/stack.js';
import { onShutdown } from '../../../server/platform/program.js';

// Run apart from Jest, whose React Native environment can neither load the server nor reach a network.
const name = `linteau_screens_${process.pid}`;
const starting = startStack({ name, app: { folder: tmpdir() } });

process.on('message', async ({ id, request }) => {
  const answer = await httpTransport((await starting).apiUrl)(request).catch(() => ({ status: 503 }));
  if (process.connected) process.send({ id, answer });
});
onShutdown(async () => (await starting).stop().then(() => forgetStack(name)));
