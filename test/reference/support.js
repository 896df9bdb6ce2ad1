import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { validateXML } from 'xmllint-wasm';

/** A file that belongs to a format's owner, and so is not in this repository. */
export const readReference = (path) => readFileSync(join(process.env.REFERENCE_DIR, path), 'utf8');

export async function schemaErrors(bytes, schemaPath) {
  const { errors } = await validateXML({ xml: [String(bytes)], schema: [readReference(schemaPath)] });
  return errors.map(({ message }) => message);
}

export const assertFitsSchema = async (bytes, schemaPath) =>
  assert.deepEqual(await schemaErrors(bytes, schemaPath), []);
