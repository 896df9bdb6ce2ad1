import iconv from 'iconv-lite';
import { zipOf } from '../../../platform/zip.js';

// A fixed date, so that the same ads always make the same bytes.
const DATED = { mtime: new Date(2027, 0, 1), forceDosTimestamp: true };

async function* zipped({ entriesName, others = {} }, content) {
  yield* zipOf([
    { name: entriesName, open: () => content, ...DATED },
    ...Object.entries(others).map(([name, text]) => ({ name, open: () => [text], ...DATED })),
  ]);
}

export const mediaTypeOf = ({ archive, mediaType = 'application/xml; charset=utf-8' }) =>
  archive ? 'application/zip' : mediaType;

/** A format's file, piece by piece, from ads that come a batch at a time. They are read once for each of its sections. */
export function writeFile(format, batches, settings = {}) {
  const { head, separator = '', tail, encoding = 'utf-8', archive } = format.file(settings);
  const encode = (text = '') => iconv.encode(text, encoding);
  async function* content() {
    yield encode(head);
    for (const section of format.sections?.(settings) ?? [{}]) {
      yield encode(section.head);
      let lead = '';
      for await (const batch of batches) {
        const ads = section.takes ? batch.filter(section.takes) : batch;
        if (ads.length === 0) continue;
        yield encode(lead + ads.map((ad) => format.entry(ad, settings)).join(separator));
        lead = separator;
      }
      yield encode(section.tail);
    }
    yield encode(tail);
  }
  return archive ? zipped(archive, content()) : content();
}
