import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { SetupError } from '../platform/settings.js';

/** Files under MEDIA_DIR, by names that the server makes. */
export async function openMediaStore({ mediaDir }) {
  try {
    await mkdir(mediaDir, { recursive: true });
    await access(mediaDir, constants.W_OK);
  } catch (error) {
    throw new SetupError(`MEDIA_DIR is not a folder that the server can write to (${error.code}).`);
  }
  const pathOf = (name) => join(mediaDir, name.slice(0, 2), name);

  return {
    read: (name) => readFile(pathOf(name)),
    requireFile: (name) => access(pathOf(name)),
    remove: (name) => rm(pathOf(name), { force: true }),

    async *everyFile() {
      for (const shard of (await readdir(mediaDir)).filter(({ length }) => length === 2)) {
        for (const name of await readdir(join(mediaDir, shard)))
          if (!name.endsWith('.part')) yield { name, bytes: await readFile(pathOf(name)) };
      }
    },

    /** Whole or not at all, and on the disk before it returns. */
    async write(name, bytes) {
      const partial = `${pathOf(name)}.${randomUUID()}.part`;
      await mkdir(dirname(partial), { recursive: true });
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, pathOf(name));
    },
  };
}
