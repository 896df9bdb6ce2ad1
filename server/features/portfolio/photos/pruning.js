import { sql } from '../../../platform/sql.js';
import { filesOf } from './service.js';

/** Deletes the photos that were uploaded before an instant, and that nothing has shown since then. */
export const pruneUnattachedPhotos = ({ db: pool, gateways }, before) =>
  pool.transaction(async (db) => {
    const pruned = await db.all(sql`delete from media where created_at < ${before} and key in (
        select key from media
        except select unnest(photo_keys) from properties
        except select logo_key from agencies
        except select jsonb_array_elements_text(data #> '{changes,photoKeys,from}') from events where kind = 'property.changed' and at >= ${before}
      ) returning key`);
    // Before the commit, so that an upload of the same photo waits on its row, and then sees that the files are gone.
    for (const file of pruned.flatMap(({ key }) => filesOf(key))) await gateways.media.remove(file);
  });
