import { createGunzip } from 'node:zlib';

/** A stream of what a gzipped one holds. Node's `compose` can miss the error of a file that is cut short, and hang. */
export function gunzipped(source) {
  const gunzip = createGunzip({ chunkSize: 64 * 1024 });
  return source.on('error', (error) => gunzip.destroy(error)).pipe(gunzip);
}
