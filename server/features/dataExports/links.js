import { later } from '@linteau/core/dates.js';
import { found } from '@linteau/core/refusal.js';
import { agencyContext } from '../../platform/context.js';
import { randomToken } from '../../platform/secrets.js';
import { sql, valuesOf } from '../../platform/sql.js';
import { agencyArchive } from './archive.js';

// An archive can be larger than a phone's memory, so the app hands it to the browser by a link that works once.

const LINK_MINUTES = 5;

export async function createArchiveLink({ db, agency, member, language, now, secrets, settings }) {
  const token = randomToken();
  const expiresAt = later(now, LINK_MINUTES, 'minute');
  await db.run(sql`delete from export_links where agency_id = ${agency.id} and expires_at < ${now}`);
  const link = {
    tokenHash: secrets.digest('export', token),
    agencyId: agency.id,
    memberId: member.id,
    language,
    expiresAt,
  };
  await db.run(sql`insert into export_links ${valuesOf(link)}`);
  return { url: `${settings.publicUrl}/export-links/${token}`, expiresAt };
}

export async function followArchiveLink(ctx) {
  const { agencyId, language } = found(
    await ctx.db.one(sql`delete from export_links l using members m
      where l.token_hash = ${ctx.secrets.digest('export', ctx.params.token)} and l.expires_at > ${ctx.now}
        and m.id = l.member_id and m.active and m.role = 'manager'
      returning l.agency_id, l.language`),
  );
  return agencyArchive({ ...(await agencyContext(ctx, ctx.db, agencyId)), language });
}
