import { setImmediate as nextTurn } from 'node:timers/promises';
import { ROW_OUTCOMES } from '@linteau/core/imports.js';
import { fold } from '@linteau/core/text.js';
import { sql } from '../../platform/sql.js';
import { locate } from '../places/geocoder.js';
import { contactImporter } from './contacts.js';
import { propertyImporter } from './properties.js';
import { cellReader } from './reading/cells.js';
import { readContact, readProperty } from './reading/records.js';

export const IMPORTERS = {
  contacts: { ...contactImporter, read: readContact },
  properties: { ...propertyImporter, read: readProperty },
};
const LONGEST_TOWN = 200;
const ROWS_A_TURN = 10;

const isEmpty = (object) => Object.keys(object).length === 0;

/** What reading a row needs beside its cells. A record goes to the agent that it names, or else to whoever imports. */
export async function settingOf(ctx, job) {
  const members = await ctx.db.all(sql`select m.id, m.agency_id, m.role, m.display_name, u.email
    from members m join users u on u.id = m.user_id where m.agency_id = ${ctx.agency.id} and m.active
    order by m.role = 'manager' desc, m.id = ${job.memberId} desc, m.created_at`);
  const [member] = members;
  const ids = new Map(
    members.flatMap(({ id, displayName, email }) => [displayName, email].map((name) => [fold(name), id])),
  );
  const places = new Map();
  return {
    job,
    member,
    agency: ctx.agency,
    now: ctx.now,
    today: ctx.today,
    memberNamed: (name) => (name && ids.get(fold(name))) || member.id,
    async placeOf(town) {
      if (!places.has(town)) places.set(town, await locate(ctx, town.slice(0, LONGEST_TOWN)));
      return places.get(town);
    },
  };
}

async function readRow({ rank, cells, faults }, readCells, setting) {
  const rejected = (remarks) => ({ rank, outcome: 'rejected', remarks });
  if (faults?.skipped) return rejected(faults.fields);
  const { values, problems } = readCells(cells);
  if (!isEmpty(problems)) return rejected(problems);
  try {
    const record = await IMPORTERS[setting.job.kind].read(values, setting);
    return { rank, ...record, remarks: { ...faults?.fields, ...record.remarks } };
  } catch (error) {
    if (!error.problems) throw error;
    return rejected(error.problems);
  }
}

/** The batch of rows that follows a rank, each as its records or as rejected. */
export async function readBatch({ db }, setting, after) {
  const { job, agency } = setting;
  const stored = await db.all(
    sql`select rank, cells, faults from import_rows
    where import_id = ${job.id} and rank > ${after} and rank <= ${after + IMPORTERS[job.kind].rowsABatch} order by rank`,
    { replan: true },
  );
  const readCells = cellReader(job.columns, agency);
  const rows = [];
  for (const row of stored) {
    if (row.rank % ROWS_A_TURN === 0) await nextTurn();
    rows.push(await readRow(row, readCells, setting));
  }
  return rows;
}

/** Keeps what there is to report of a batch and, once it is imported, nothing else. Gives the import's new counts. */
export async function reportBatch({ db }, job, rows) {
  const reported = rows
    .filter(({ outcome, remarks }) => outcome !== 'imported' || !isEmpty(remarks))
    .map(({ rank, outcome, remarks }) => ({ rank, outcome, problems: isEmpty(remarks) ? null : remarks }));
  const inBatch = sql`r.import_id = ${job.id} and r.rank between ${rows[0].rank} and ${rows.at(-1).rank}`;
  const others = sql`${inBatch} and r.rank <> all (${reported.map(({ rank }) => rank)})`;
  await db.run(
    job.state === 'importing'
      ? sql`delete from import_rows r where ${others}`
      : sql`update import_rows r set outcome = null, problems = null where ${others} and outcome is not null`,
    { replan: true },
  );
  await db.run(
    sql`update import_rows r set outcome = given.outcome, problems = given.problems
    from json_to_recordset(${JSON.stringify(reported)}) as given (rank int, outcome text, problems json)
    where ${inBatch} and r.rank = given.rank`,
    { replan: true },
  );
  return Object.fromEntries(
    ROW_OUTCOMES.map((name) => [name, job[name] + rows.filter(({ outcome }) => outcome === name).length]),
  );
}
