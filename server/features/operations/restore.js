import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipped } from '../../platform/gunzipped.js';
import { migrate, requireKnownMigrations } from '../../platform/migrate.js';
import { SetupError } from '../../platform/settings.js';
import { sql } from '../../platform/sql.js';
import { DUMP, keyCheckOf, MEDIA, readWholeBackup } from './backupFolder.js';

// Since the backup, its queued messages may have left, its ads changed, and its next numbers been given out.
const HOLDS = `
  insert into public.sending_holds values (now());
  insert into public.register_holds select id from public.agencies on conflict do nothing;
  analyze;`;

async function* scriptOf(folder) {
  yield* gunzipped(createReadStream(join(folder, DUMP)));
  yield HOLDS;
}

export const restore = {
  name: 'restore',
  operands: ['DIR'],
  summary: 'Restores a backup into an empty database',
  unmigrated: true,
  async run(services, [folder], print) {
    const { databaseDump, media } = services.gateways;
    if (
      await services.db.one(
        sql`select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema') limit 1`,
      )
    ) {
      throw new SetupError('The database is not empty: set DATABASE_URL to a new one. Nothing was changed.');
    }
    const manifest = await readWholeBackup(folder);
    await requireKnownMigrations(manifest.migrations, 'backup');

    for (const file of Object.keys(manifest.sha256).filter((name) => name.startsWith(MEDIA)))
      await media.write(file.slice(MEDIA.length), await readFile(join(folder, file)));
    await databaseDump.load(scriptOf(folder));
    await migrate(services);

    print(
      `Restored the backup of ${manifest.madeAt}. Messages and ads are held until you run "npm run admin -- release".`,
    );
    if (manifest.keyCheck !== keyCheckOf(services))
      print('SECRET_KEY is not the one of the backup: stored passwords and mailed links work only with that one.');
  },
};

export const release = {
  name: 'release',
  operands: [],
  summary: 'Lets a restored server send messages and ads again',
  async run({ db }, operands, print) {
    print(
      (await db.run(sql`delete from sending_holds`)) > 0
        ? 'Sending resumes within 15 seconds.'
        : 'Sending was not held.',
    );
  },
};
