import { hash } from 'node:crypto';
import { once } from 'node:events';
import { connect, isIP } from 'node:net';
import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Client as FtpClient, FTPError } from 'basic-ftp';
import SftpClient from 'ssh2-sftp-client';
import { asDetail } from '../platform/failures.js';

const SILENCE_MS = 15_000;
const DEADLINE_MS = 10 * 60_000;
const IMPLICIT_TLS_PORT = 990;
const FTP_LASTING_FAILURE = 500;
const FTP_NOT_LOGGED_IN = 530;

const namesOf = (files) => files.map(({ name }) => name);
const coded = (code) => Object.assign(new Error(code), { code });

/** Each gives `{open, namesIn, makeFolder, get, put, rename, remove, close}` for one connection. `abort(error)` ends the whole transfer. */
function ftpSession({ protocol, hostname, address, port = 21, folder, username, password }) {
  // Otherwise the server could name any host for the data connection, past the guard.
  const client = new FtpClient(SILENCE_MS, { allowSeparateTransferHost: false });
  return {
    async open() {
      await client.access({
        host: address,
        port,
        user: username,
        password,
        secure: protocol === 'ftps:' && (port === IMPLICIT_TLS_PORT ? 'implicit' : true),
        secureOptions: isIP(hostname.replace(/[[\]]/g, '')) ? {} : { servername: hostname },
      });
      if (folder) await client.cd(folder);
      return {};
    },
    namesIn: (name) => client.list(name).then(namesOf),
    makeFolder: (name) => client.send(`MKD ${name}`),
    get: (name, sink) => client.downloadTo(sink, name),
    put: (content, name) => client.uploadFrom(content, name),
    rename: (from, to) => client.rename(from, to),
    remove: (name) => client.remove(name, true),
    close: () => client.close(),
  };
}

function sftpSession({ address, port = 22, folder, username = 'anonymous', password, hostKey }, abort) {
  // The socket is ours, so that a silent server can be cut off at any stage.
  const sock = connect({ host: address, port, timeout: SILENCE_MS, noDelay: true });
  sock.on('timeout', () => abort(coded('timeout'))).on('error', abort);
  const client = new SftpClient('sftp', { error: abort, close: () => abort(coded('ECONNRESET')) });
  const pathOf = (name) => posix.join(folder, name);
  let seenKey;

  function hostVerifier(key) {
    seenKey = `SHA256:${hash('sha256', key, 'base64').replace(/=+$/, '')}`;
    const isKnown = !hostKey || seenKey === hostKey;
    if (!isKnown) abort(Object.assign(coded('host_key_changed'), { detail: seenKey }));
    return isKnown;
  }

  return {
    async open() {
      await once(sock, 'connect');
      await client.connect({ sock, username, password, hostVerifier });
      if (folder) await client.stat(folder);
      return { hostKey: seenKey };
    },
    namesIn: (name) => client.list(pathOf(name)).then(namesOf),
    makeFolder: (name) => client.mkdir(pathOf(name)),
    get: (name, sink) => pipeline(client.createReadStream(pathOf(name)), sink),
    put: (content, name) => client.put(content, pathOf(name)),
    // Only OpenSSH's extension replaces a file in one step.
    rename: (from, to) =>
      client.posixRename(pathOf(from), pathOf(to)).catch(() => client.rename(pathOf(from), pathOf(to))),
    remove: (name) => client.delete(pathOf(name), true),
    close: () => sock.destroy(),
  };
}

/** The portal never sees half a file under the name that it reads. */
async function replaceFile(session, { name, content }) {
  const partial = `${name}.part`;
  await session.put(content, partial);
  // Some servers refuse to rename over a file.
  await session.rename(partial, name).catch(async () => {
    await session.remove(name);
    await session.rename(partial, name);
  });
}

async function ensureFolder(session, folder) {
  if (!(await session.namesIn('')).includes(folder)) await session.makeFolder(folder);
}

/** Pictures arrive before the file that names them, and leave after it has stopped naming them. */
async function deliver(session, { folder = '', name, content, pictures }) {
  const picture = (pictureName) => posix.join(pictures.folder, pictureName);
  for (const needed of [folder, pictures?.folder].filter(Boolean)) await ensureFolder(session, needed);
  const present = new Set(pictures && (await session.namesIn(pictures.folder)).filter(pictures.isOurs));
  const wanted = new Set(pictures?.names);
  for (const lacking of [...wanted].filter((one) => !present.has(one)))
    await replaceFile(session, { name: picture(lacking), content: Readable.from(await pictures.read(lacking)) });
  await replaceFile(session, { name: posix.join(folder, name), content });
  for (const stale of [...present].filter((one) => !wanted.has(one))) await session.remove(picture(stale));
}

function failureOf(error, password) {
  if (['private_host', 'timeout', 'host_key_changed', 'too_large'].includes(error.code))
    return { code: error.code, detail: error.detail };
  const said = error.message;
  const detail = asDetail(password ? said.replaceAll(password, '…') : said);
  if (error instanceof FTPError && error.code < FTP_LASTING_FAILURE) return { code: 'unreachable', detail };
  if (error instanceof FTPError)
    return { code: error.code === FTP_NOT_LOGGED_IN ? 'login_refused' : 'refused', detail };
  if (/authentication methods failed/.test(said)) return { code: 'login_refused' };
  if (/time(d )?out/i.test(said)) return { code: 'timeout' };
  if (/certificate/i.test(said)) return { code: 'bad_certificate', detail };
  // An SFTP server's own refusals have numbers, except "no such file".
  if (typeof error.code === 'number' || error.code === 'ENOENT') return { code: 'refused', detail };
  return { code: 'unreachable', detail: /^E[A-Z]+$|^EAI_/.test(error.code) ? error.code : detail };
}

async function readFile(session, name, maxBytes, abort) {
  const chunks = [];
  let size = 0;
  function write(chunk, _, done) {
    size += chunk.length;
    if (size > maxBytes) abort(coded('too_large'));
    else chunks.push(chunk);
    done();
  }
  await session.get(name, new Writable({ write }));
  return { bytes: Buffer.concat(chunks) };
}

export function createFileTransfer(guard) {
  /** Signs in to an `ftp:`, `ftps:` or `sftp:` folder. Gives `{hostKey}` with what the work gave, or `{failure: {code, detail}}`. */
  async function inFolder({ url, ...login }, work) {
    const { protocol, hostname, port, pathname } = new URL(url);
    let abort;
    const aborted = new Promise((resolve) => (abort = (error) => resolve({ error })));
    const timer = setTimeout(() => abort(coded('timeout')), DEADLINE_MS);
    let session;

    async function transfer() {
      const address = await guard.resolve(hostname);
      const folder = unescape(pathname).replace(/\/$/, '');
      const server = { ...login, protocol, hostname, address, folder, port: Number(port) || undefined };
      session = (protocol === 'sftp:' ? sftpSession : ftpSession)(server, abort);
      return { ...(await session.open()), ...(await work(session, abort)) };
    }

    const { error, ...outcome } = await Promise.race([transfer().catch((cause) => ({ error: cause })), aborted]);
    clearTimeout(timer);
    session?.close();
    return error ? { failure: failureOf(error, login.password) } : outcome;
  }

  return {
    /**
     * Uploads `{name, folder, content}`, where the content is a stream, with the `pictures: {folder, names, read, isOurs}`
     * that the server lacks. With no file, it only signs in.
     */
    async send(server, file) {
      const outcome = await inFolder(server, (session) => file && deliver(session, file));
      file?.content.destroy();
      return outcome;
    },

    /** Downloads the file that the address names, as `bytes`. */
    fetch(server, maxBytes) {
      const name = unescape(posix.basename(new URL(server.url).pathname));
      return inFolder({ ...server, url: new URL('.', server.url) }, (session, abort) =>
        readFile(session, name, maxBytes, abort),
      );
    },
  };
}
