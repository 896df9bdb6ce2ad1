import { createHash } from 'node:crypto';
import { PHOTO_SIZES } from '@linteau/core/photos.js';
import { found, invalid } from '@linteau/core/refusal.js';
import { RawAnswer } from '../../../platform/http/answers.js';
import { sql, valuesOf } from '../../../platform/sql.js';

const fileOf = (key, size) => `${key}-${size}.jpg`;

export const filesOf = (key) => Object.keys(PHOTO_SIZES).map((size) => fileOf(key, size));

export const readPhoto = ({ gateways }, key, size) => gateways.media.read(fileOf(key, size));

/** Writes a photo's files. The key comes from the content, so an upload sent twice is one photo. */
export async function storePhoto({ agency, gateways }, bytes) {
  const key = createHash('sha256').update(agency.id).update(bytes).digest('hex').slice(0, 32);
  const { width, height, ...sizes } = await gateways.images.renderPhoto(bytes);
  await Promise.all(Object.entries(sizes).map(([size, jpeg]) => gateways.media.write(fileOf(key, size), jpeg)));
  return { key, width, height };
}

export async function registerPhoto({ db, agency, now, gateways }, photo) {
  await db.run(sql`
    insert into media ${valuesOf({ ...photo, agencyId: agency.id, createdAt: now })}
    on conflict (key) do update set created_at = excluded.created_at`);
  // An old copy of this photo may have been pruned just now. Failing makes the phone send it again.
  await Promise.all(filesOf(photo.key).map(gateways.media.requireFile));
  return { key: photo.key };
}

export async function requireOwnPhotos({ db, agency }, keys, field = 'photoKeys') {
  const { count } = await db.one(sql`select count(*) from media where agency_id = ${agency.id} and key = any(${keys})`);
  if (count < keys.length) throw invalid({ [field]: 'unknown_record' });
}

export async function servePhoto(ctx) {
  const { key, agencyId } = found(
    await ctx.db.one(sql`select key, agency_id from media where key = ${ctx.params.key}`),
  );
  const isOwn = agencyId === ctx.agency.id;
  if (!isOwn) found((await Promise.all(ctx.offered('photoGrants').map((grants) => grants(ctx, key)))).includes(true));
  return new RawAnswer({
    type: 'image/jpeg',
    body: await readPhoto(ctx, key, ctx.query.size),
    // Another agency can take its photo back at any moment.
    headers: { 'cache-control': isOwn ? 'private, max-age=31536000, immutable' : 'no-store', vary: 'authorization' },
  });
}
