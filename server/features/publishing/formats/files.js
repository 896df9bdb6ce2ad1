import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';
import { Zip } from 'fflate';
import iconv from 'iconv-lite';

// A fixed date, so that the same ads always make the same bytes.
const ARCHIVE_DATE = new Date(2027, 0, 1);
const DEFLATED = 8;

// Node's zlib works off the main thread, which fflate's own deflate does not.
const deflate = promisify(deflateRaw);

async function* zipped({ entriesName, others = {} }, content) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  const members = [
    [entriesName, content],
    ...Object.entries(others).map(([name, text]) => [name, [Buffer.from(text)]]),
  ];
  for (const [filename, chunks] of members) {
    const member = { filename, mtime: ARCHIVE_DATE, compression: DEFLATED, size: 0, crc: 0 };
    zip.add(member);
    for await (const chunk of chunks) {
      if (chunk.length === 0) continue;
      member.size += chunk.length;
      member.crc = crc32(chunk, member.crc);
      member.ondata(null, await deflate(chunk, { finishFlush: constants.Z_SYNC_FLUSH }), false);
      yield* ready.splice(0);
    }
    member.ondata(null, await deflate(''), true);
  }
  zip.end();
  yield* ready;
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
