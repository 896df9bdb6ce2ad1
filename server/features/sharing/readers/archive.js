import AdmZip from 'adm-zip';
import { Refusal } from '@linteau/core/refusal.js';
import { MEGABYTE } from '../../../platform/http/input.js';
import { STOCK_FILE_LIMITS } from './limits.js';

const WANTED = [/^annonces\.csv$/i, /^[^.].*\.(csv|xml)$/i];

export function orDamaged(work) {
  try {
    return work();
  } catch (cause) {
    throw Object.assign(new Refusal('damaged_archive'), { cause });
  }
}

/** The listings' file inside a zip, or null if these bytes are no zip. */
export function unpack(bytes) {
  if (bytes.toString('latin1', 0, 2) !== 'PK') return null;
  const members = orDamaged(() => new AdmZip(bytes).getEntries());
  const member = WANTED.map((pattern) => members.find(({ name }) => pattern.test(name))).find(Boolean);
  if (!member) throw new Refusal('not_a_stock_file');
  // The library inflates no further than the declared size, and checks the checksum.
  if (member.header.size > STOCK_FILE_LIMITS.unpackedMegabytes * MEGABYTE)
    throw new Refusal('stock_unpacks_too_large', { params: STOCK_FILE_LIMITS });
  if (member.header.size > 0) return orDamaged(() => member.getData());
  if (member.header.crc !== 0) throw new Refusal('damaged_archive');
  return Buffer.alloc(0);
}
