import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { markup } from '@linteau/core/html.js';

/** Any user may sign in to a stand-in portal with this password, and gets a folder of their own. */
export const PORTAL_PASSWORD = 'portail-essai';

/** What the FTP and SFTP stand-ins share: the folders, ways to read them, and a page that lists them. */
export function portalFiles(protocol) {
  const root = mkdtempSync(join(tmpdir(), `linteau-${protocol}-`));
  const folderOf = (username) => join(root, username.replace(/\W/g, '_'));
  const allFiles = () => readdirSync(root, { recursive: true }).filter((path) => statSync(join(root, path)).isFile());
  const path = `/portals-${protocol}`;

  function homeOf(username) {
    mkdirSync(folderOf(username), { recursive: true });
    return folderOf(username);
  }

  return {
    homeOf,
    /** The user of each finished upload, in order. */
    uploads: [],
    filesOf: (username) => readdirSync(homeOf(username)),
    read: (username, name) => readFileSync(join(folderOf(username), name)),
    removeFiles: () => rmSync(root, { recursive: true, force: true }),
    page: { title: `Files that portals received by ${protocol.toUpperCase()}`, path },
    addPages(front) {
      front.get(path, ({ query }, reply) => {
        if (allFiles().includes(query.file))
          return reply.type('application/octet-stream').send(readFileSync(join(root, query.file)));
        const links = allFiles().map(
          (file) => markup`<li><a download="${file}" href="?file=${encodeURIComponent(file)}">${file}</a></li>`,
        );
        const list =
          links.length > 0
            ? markup`<ul>${links}</ul>`
            : markup`<p>Nothing since this start. Change an ad, then reload.</p>`;
        return reply
          .type('text/html; charset=utf-8')
          .send(String(markup`<!doctype html><title>Portal files</title>${list}`));
      });
    },
  };
}
