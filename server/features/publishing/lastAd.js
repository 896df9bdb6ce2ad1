import { say } from '@linteau/core/language.js';
import { sql } from '../../platform/sql.js';
import { ensureTask } from '../tasks/automatic.js';
import { portalOf } from './catalogue.js';
import { formatOf } from './formats/index.js';

const TITLE = [
  'Check that {{name}} has taken your last ad down: it may ignore an empty file',
  'Vérifier que {{name}} a retiré votre dernière annonce : ce portail peut ignorer un fichier vide',
];

/** Some portals keep what they have when the file is empty, so a manager is asked to look once it is. */
export async function watchLastAd(ctx, account) {
  if (!formatOf(account).needsOneAd && !portalOf(account)?.ignoresEmptyFile) return;
  const remaining = await ctx.db.one(sql`
    select id from publications where agency_id = ${ctx.agency.id} and target_key = ${account.id} and version_id is not null limit 1`);
  if (remaining || !account.deliveredAt) return;
  const title = say(TITLE, ctx.agency.language, account);
  await ensureTask(
    ctx,
    { sourceRef: `portal-accounts:${account.id}:emptied`, title, dueAt: ctx.now, assigneeId: null },
    { reopen: true },
  );
}
