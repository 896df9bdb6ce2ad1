import { columnOf, raw, sql, when } from './sql.js';

/** Inserts many records in one statement. With `skipRepeats`, one that a unique index already holds is left out. */
export async function insertAll({ db }, table, records, { fields = Object.keys(records[0] ?? {}), skipRepeats } = {}) {
  if (records.length === 0) return;
  const columns = fields.map(columnOf);
  const rows = records.map((record) => {
    const row = {};
    fields.forEach((field, index) => (row[columns[index]] = record[field]));
    return row;
  });
  const list = raw(columns.map((column) => `"${column}"`).join());
  await db.run(sql`insert into ${raw(table)} (${list})
    select ${list} from json_populate_recordset(null::${raw(table)}, ${JSON.stringify(rows)})
    ${when(skipRepeats, sql`on conflict do nothing`)}`);
}

export function* inBatches(list, size) {
  for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}

/** The records as the agency's own, made now. */
export const stamped = ({ agency, now }, records) =>
  records.map((record) => ({ agencyId: agency.id, createdAt: now, ...record }));
