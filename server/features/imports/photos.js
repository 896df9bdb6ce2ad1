import { later } from '@linteau/core/dates.js';
import { PHOTO_LIMITS } from '@linteau/core/photos.js';
import { Refusal } from '@linteau/core/refusal.js';
import { inAgency } from '../../platform/context.js';
import { MEGABYTE } from '../../platform/http/input.js';
import { sql } from '../../platform/sql.js';
import { leaseInTurns } from '../../platform/turns.js';
import { registerPhoto, storePhoto } from '../portfolio/photos/service.js';
import { getProperty } from '../portfolio/properties/queries.js';
import { changeProperty } from '../portfolio/properties/service.js';
import { writeImport } from './queries.js';

const MAX_ATTEMPTS = 3;
const RETRY_MINUTES = 5;
const LASTING_ERRORS = ['private_host', 'too_large', 'too_many_redirects', 'bad_protocol', 'ERR_INVALID_URL'];

/** `{photo}`, or `{mayPass}` for a failure. `url` may also be a path in the imported zip. */
async function fetchPhoto({ db, gateways, log }, { agencyId, importId }, url) {
  const { status, body, code } =
    (await db.one(
      sql`select 200 as status, bytes as body from import_pictures where import_id = ${importId} and name = ${url}`,
    )) ?? (await gateways.http.request({ url, maxBytes: PHOTO_LIMITS.megabytes * MEGABYTE }).catch((error) => error));
  if (status !== 200) return { mayPass: status ? status === 429 || status >= 500 : !LASTING_ERRORS.includes(code) };
  try {
    return { photo: await storePhoto({ gateways, agency: { id: agencyId } }, body) };
  } catch (err) {
    if (err instanceof Refusal) return { mayPass: false };
    log.warn({ err, importId }, 'imported photo not stored');
    return { mayPass: true };
  }
}

async function fetchAlbum(services, { id, agencyId, importId, propertyId, urls, attempts }) {
  const [photos, again] = [[], []];
  for (const url of urls) {
    const { photo, mayPass } = await fetchPhoto(services, { agencyId, importId }, url);
    if (photo) photos.push(photo);
    else if (mayPass && attempts < MAX_ATTEMPTS) again.push(url);
  }
  await inAgency(services, agencyId, async (ctx) => {
    await writeImport(ctx, importId, {
      photosFetched: sql`photos_fetched + ${photos.length}`,
      photosFailed: sql`photos_failed + ${urls.length - photos.length - again.length}`,
    });
    const property = await getProperty(ctx, propertyId, { lock: true });
    for (const photo of photos) await registerPhoto(ctx, photo);
    const photoKeys = [...new Set([...property.photoKeys, ...photos.map(({ key }) => key)])].slice(
      0,
      PHOTO_LIMITS.perProperty,
    );
    if (photoKeys.length > property.photoKeys.length) await changeProperty(ctx, property, { photoKeys });
    await ctx.db.run(
      again.length > 0
        ? sql`update import_photos set urls = ${again}, due_at = ${later(ctx.now, RETRY_MINUTES, 'minute')} where id = ${id}`
        : sql`delete from import_photos where id = ${id}`,
    );
  });
}

export const photoQueue = {
  name: 'importPhotos',
  lanes: 3,
  runNext: leaseInTurns('import_photos', fetchAlbum, { lanesPerAgency: 2 }),
};
