import { hash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createGzip } from 'node:zlib';
import { appliedMigrations } from '../../platform/migrate.js';
import { SetupError } from '../../platform/settings.js';
import { DUMP, hashOfFile, keyCheckOf, MEDIA, writeManifest } from './backupFolder.js';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PRIVATE_FILE = { flush: true, mode: 0o600 };

async function makeEmptyFolder(folder) {
  await mkdir(folder, PRIVATE_FOLDER).catch(({ code }) =>
    Promise.reject(new SetupError(`${folder} cannot be made a folder (${code}).`)),
  );
  if ((await readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty: name a new folder.`);
  await mkdir(join(folder, MEDIA), PRIVATE_FOLDER);
}

export const backup = {
  name: 'backup',
  operands: ['DIR'],
  summary: 'Copies the database and the media, while the server runs',
  unmigrated: true,
  async run(services, [folder], print) {
    const { databaseDump, media } = services.gateways;
    await makeEmptyFolder(folder);
    const manifest = {
      madeAt: services.clock(),
      keyCheck: keyCheckOf(services),
      migrations: await appliedMigrations(services),
    };
    await databaseDump.dump(createGzip({ level: 3 }), createWriteStream(join(folder, DUMP), PRIVATE_FILE));

    // A file is written before the row that names it, so copying them after the dump misses none.
    const sha256 = { [DUMP]: await hashOfFile(join(folder, DUMP)) };
    for await (const { name, bytes } of media.everyFile()) {
      await writeFile(join(folder, MEDIA, name), bytes, PRIVATE_FILE);
      sha256[MEDIA + name] = hash('sha256', bytes);
    }
    await writeManifest(folder, { ...manifest, sha256 });
    print(
      `Backed up the database and ${Object.keys(sha256).length - 1} media files. Keep SECRET_KEY safe too, apart from them.`,
    );
  },
};
