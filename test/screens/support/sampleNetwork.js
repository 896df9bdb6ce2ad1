import { fork } from 'node:child_process';
import { once } from 'node:events';

/** A transport to the real server on the sample network. `isQuiet()` is true while no request waits. */
export function openSampleNetwork() {
  const server = fork('test/screens/support/sampleServer.js', { execArgv: [] });
  const waiting = new Map();
  let sent = 0;
  server.on('message', ({ id, answer }) => {
    waiting.get(id)(answer);
    waiting.delete(id);
  });

  return {
    transport: (request) =>
      new Promise((resolve) => {
        waiting.set((sent += 1), resolve);
        server.send({ id: sent, request });
      }),
    isQuiet: () => waiting.size === 0,
    close: () => (server.disconnect(), once(server, 'exit')),
  };
}
