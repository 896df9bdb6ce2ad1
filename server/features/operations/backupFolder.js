import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { SetupError } from '../../platform/settings.js';

export const DUMP = 'database.sql.gz';
export const MEDIA = 'media/';
const MANIFEST = 'manifest.json';

const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  keyCheck: z.string(),
  migrations: z.array(z.string()),
  sha256: z.record(z.string().regex(/^(media\/)?\w[\w.-]*$/), z.string()).refine((files) => DUMP in files),
});

/** Tells whether two servers have the same SECRET_KEY, and nothing more about it. */
export const keyCheckOf = ({ secrets }) => secrets.digest('backup').toString('hex');

export async function hashOfFile(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Written last, so that a folder with a manifest is a whole backup. */
export const writeManifest = (folder, manifest) =>
  writeFile(join(folder, MANIFEST), JSON.stringify({ format: 1, ...manifest }, null, 1), { flush: true });

/** The manifest of a backup, once every file that it lists has been found whole. */
export async function readWholeBackup(folder) {
  const damaged = (file) =>
    new SetupError(`${join(folder, file)} is missing or damaged, so this is not a whole backup. Nothing was changed.`);
  const manifest = await readFile(join(folder, MANIFEST))
    .then((bytes) => manifestSchema.parse(JSON.parse(bytes)))
    .catch(() => Promise.reject(damaged(MANIFEST)));
  for (const [file, expected] of Object.entries(manifest.sha256)) {
    if ((await hashOfFile(join(folder, file)).catch(() => null)) !== expected) throw damaged(file);
  }
  return manifest;
}
