import { IMPORT_FIELDS } from '@linteau/core/imports.js';
import { fieldName } from '@linteau/core/language.js';
import { inBatches } from '../../../platform/bulk.js';
import { readStock } from '../../sharing/readers/index.js';
import { cellOf } from '../spelling.js';

const FIELDS = IMPORT_FIELDS.properties.filter((field) => !['postcode', 'city'].includes(field));
const SPELLING = { language: 'fr' };
const ROWS_A_BATCH = 500;

const cellsOf = (record) => FIELDS.map((field) => String(cellOf(field, record[field], SPELLING)));

/** A Poliris or a Kyero file as batches of a table's rows, so that it is checked, reported and mended like any other. */
export async function* stockRows(bytes) {
  const { listings, problems } = await readStock(bytes);
  yield [{ line: 0, cells: FIELDS.map((field) => fieldName(field, SPELLING.language)) }];

  const faultsAt = new Map(
    problems.filter(({ skipped }) => !skipped).map((faults) => [`${faults.line} ${faults.reference}`, faults]),
  );
  for (const batch of inBatches(listings, ROWS_A_BATCH)) {
    yield batch.map(({ line, key, facts, exclusive, mandateDate, ...extras }) => ({
      line,
      cells: cellsOf({
        reference: key,
        ...facts,
        ...extras,
        photoUrls: [...extras.photoUrls, ...extras.photoFiles],
        sellerNotes: extras.privateNotes,
        ownerMemberId: extras.agentName,
        startDate: mandateDate,
        mandateKind: exclusive ? 'exclusive' : null,
      }),
      faults: faultsAt.get(`${line} ${extras.reference ?? null}`),
    }));
  }
  yield problems
    .filter(({ skipped }) => skipped)
    .map((faults) => ({ line: faults.line, cells: cellsOf(faults), faults }));
}
