import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

/** A zip that is written as it is read, one member at a time. Each is `{name, open}` and yazl's options; `open()` gives its chunks. */
export function zipOf(members) {
  const zip = new ZipFile();
  // A file that is cut short must fail, and never pass for a whole one.
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  for (const { name, open, ...options } of members)
    zip.addReadStreamLazy(name, options, (give) =>
      give(null, Readable.from(open(), { objectMode: false }).on('error', fail)),
    );
  zip.end();
  return zip.outputStream;
}
