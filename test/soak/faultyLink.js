import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands before a local server. Its `mode` is `ok`, `hang` or `fail`, and `url` is that server's address through it. */
export async function faultyLinkTo(serverUrl) {
  const url = new URL(serverUrl);
  const { port } = url;
  const sockets = new Set();
  let mode = 'ok';

  function track(socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const server = createServer((client) => {
    track(client);
    if (mode === 'fail') client.destroy();
    if (mode !== 'ok') return;
    const upstream = track(connect(port, '127.0.0.1'));
    client
      .on('close', () => upstream.destroy())
      .pipe(upstream)
      .pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.port = server.address().port;

  function set(next) {
    if (next !== mode) sockets.forEach((socket) => (next === 'hang' ? socket.unpipe() : socket.destroy()));
    mode = next;
  }
  return { url: url.href, set, close: () => (set('fail'), server.close()) };
}
