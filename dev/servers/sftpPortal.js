import { createECDH, createPrivateKey, hash } from 'node:crypto';
import { once } from 'node:events';
import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  renameSync,
  statSync,
  unlinkSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import ssh2 from 'ssh2';
import { PORTAL_PASSWORD, portalFiles } from './portalFiles.js';

const { OK, EOF, FAILURE, NO_SUCH_FILE } = ssh2.utils.sftp.STATUS_CODE;

// The same seed gives the same key, so that accounts still know this server after a restart.
function hostKeyFrom(seed) {
  const secret = hash('sha256', seed, 'buffer');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const [d, x, y] = [secret, point.subarray(1, 33), point.subarray(33)].map((part) => part.toString('base64url'));
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } }).export({
    type: 'sec1',
    format: 'pem',
  });
}

function serveFiles(sftp, home, onUpload) {
  const pathOf = (name) => join(home, join('/', name));
  const unlisted = new Map();
  const requests = {
    MKDIR(id, name) {
      mkdirSync(pathOf(name));
      sftp.status(id, OK);
    },
    OPENDIR(id, name) {
      const handle = String(openSync(pathOf(name)));
      unlisted.set(handle, readdirSync(pathOf(name)));
      sftp.handle(id, Buffer.from(handle));
    },
    READDIR(id, handle) {
      const entries = unlisted
        .get(String(handle))
        .splice(0)
        .map((filename) => ({ filename, longname: `-rw-r--r-- ${filename}`, attrs: {} }));
      return entries.length > 0 ? sftp.name(id, entries) : sftp.status(id, EOF);
    },
    LSTAT: (id, name) => sftp.attrs(id, statSync(pathOf(name))),
    OPEN: (id, name, flags) =>
      sftp.handle(id, Buffer.from(String(openSync(pathOf(name), ssh2.utils.sftp.flagsToString(flags))))),
    READ(id, handle, offset, length) {
      const bytes = Buffer.alloc(length);
      const count = readSync(Number(handle), bytes, 0, length, offset);
      return count > 0 ? sftp.data(id, bytes.subarray(0, count)) : sftp.status(id, EOF);
    },
    STAT: (id, name) => sftp.attrs(id, statSync(pathOf(name))),
    FSETSTAT: (id) => sftp.status(id, OK),
    WRITE(id, handle, offset, bytes) {
      writeSync(Number(handle), bytes, 0, bytes.length, offset);
      sftp.status(id, OK);
    },
    CLOSE(id, handle) {
      closeSync(Number(handle));
      sftp.status(id, OK);
    },
    REMOVE(id, name) {
      unlinkSync(pathOf(name));
      sftp.status(id, OK);
    },
    // As the protocol has it, a rename never replaces a file.
    RENAME(id, from, to) {
      if (existsSync(pathOf(to))) throw new Error('File exists');
      renameSync(pathOf(from), pathOf(to));
      onUpload();
      sftp.status(id, OK);
    },
  };
  for (const [name, answer] of Object.entries(requests)) {
    sftp.on(name, (id, ...details) => {
      try {
        answer(id, ...details);
      } catch (error) {
        sftp.status(id, error.code === 'ENOENT' ? NO_SUCH_FILE : FAILURE);
      }
    });
  }
}

export async function startSftpPortal(port, keySeed = 'stand-in portal') {
  const files = portalFiles('sftp');
  const clients = new Set();
  const server = new ssh2.Server({ hostKeys: [hostKeyFrom(keySeed)] }, (client) => {
    let user;
    clients.add(client);
    client.setNoDelay(true);
    client.on('close', () => clients.delete(client)).on('error', () => client.end());
    client.on('authentication', (attempt) => {
      user = attempt.username;
      return attempt.password === PORTAL_PASSWORD ? attempt.accept() : attempt.reject(['password']);
    });
    client.on('session', (accept) =>
      accept().on('sftp', (acceptSftp) => serveFiles(acceptSftp(), files.homeOf(user), () => files.uploads.push(user))),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    ...files,
    url: `sftp://127.0.0.1:${server.address().port}`,
    async close() {
      clients.forEach((client) => client.end());
      await new Promise((resolve) => server.close(resolve));
      files.removeFiles();
    },
  };
}
