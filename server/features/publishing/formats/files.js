import { Zip, ZipDeflate } from 'fflate';
import iconv from 'iconv-lite';

// A fixed date, so that the same ads always make the same bytes.
const ARCHIVE_DATE = new Date(2027, 0, 1);

async function* zipped({ entriesName, others }, content) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) ready.push(Buffer.from(bytes));
  });
  const members = [
    [entriesName, content],
    ...Object.entries(others).map(([name, text]) => [name, [Buffer.from(text)]]),
  ];
  for (const [name, chunks] of members) {
    const member = Object.assign(new ZipDeflate(name, { level: 1 }), { mtime: ARCHIVE_DATE });
    zip.add(member);
    for await (const chunk of chunks) {
      if (chunk.length > 0) member.push(chunk);
      yield* ready.splice(0);
    }
    member.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

export const mediaTypeOf = ({ archive }) => (archive ? 'application/zip' : 'application/xml; charset=utf-8');

/** A format's file, piece by piece, from ads that come a batch at a time. */
export function writeFile(format, batches, settings = {}) {
  const { head = '', tail = '', encoding = 'utf-8', archive } = format.file(settings);
  async function* content() {
    yield iconv.encode(head, encoding);
    for await (const ads of batches) yield iconv.encode(ads.map((ad) => format.entry(ad, settings)).join(''), encoding);
    yield iconv.encode(tail, encoding);
  }
  return archive ? zipped({ others: {}, ...archive }, content()) : content();
}
