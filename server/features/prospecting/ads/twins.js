import { insertAll } from '../../../platform/bulk.js';
import { raw, sql } from '../../../platform/sql.js';
import { identifyAddress } from '../../places/streetLines.js';
import { readTown } from '../../places/towns.js';
import { AD_COLUMNS } from './queries.js';

// A mark that more ads than this share, such as a switchboard's number, costs no more to follow.
const ADS_A_MARK = raw('10');
const MARK_LENGTH = 16;

/** Each set of facts that two ads would hardly share by chance. An ad keeps its old marks, so a new price hides nothing. */
function marksOf({ secrets, agency }, { phone, address, price, surfaceM2, type }) {
  const place = address && identifyAddress(address);
  const door = place?.isNumbered && place.key;
  const surface = surfaceM2 && `${Math.round(surfaceM2)} m²`;
  const towns = address && surface ? readTown(address).towns : [];
  return [
    [phone, price],
    [phone, surface],
    [phone, door],
    [door, price],
    [door, surface],
    [towns.length === 1 && towns[0].code, type, surface, price],
  ]
    .filter((facts) => facts.every(Boolean))
    .map((facts) => secrets.digest('ad mark', agency.id, facts).toString('base64url').slice(0, MARK_LENGTH));
}

const twinPairs = (ids) => sql`
  select own.id as own_id, other.id as twin_id from ads own join ad_marks mine on mine.ad_id = own.id
  cross join lateral (select ad_id from ad_marks where mark = mine.mark and ad_id <> own.id limit ${ADS_A_MARK}) theirs
  cross join lateral (select id, source_name from ads where id = theirs.ad_id offset 0) other
  where own.id = any (${ids}) and other.source_name <> own.source_name`;

/** Flags those of these ads that another source also has, and those others. Nothing is merged. */
export async function flagTwins(ctx, ads) {
  const { db } = ctx;
  const marks = ads.flatMap((ad) => marksOf(ctx, ad).map((mark) => ({ mark, adId: ad.id })));
  if (marks.length === 0) return;
  await insertAll(ctx, 'ad_marks', marks, { skipRepeats: true });
  await db.run(
    sql`update ads set has_twin = true where not has_twin
      and id = any (array(select unnest(array[own_id, twin_id]) from (${twinPairs(ads.map(({ id }) => id))}) pairs))`,
    { replan: true },
  );
}

export const twinsOf = ({ db, agency }, ad) =>
  ad.hasTwin
    ? db.all(sql`select ${AD_COLUMNS} from ads a where agency_id = ${agency.id}
        and id = any (array(select twin_id from (${twinPairs([ad.id])}) pairs)) order by source_name, id`)
    : [];
