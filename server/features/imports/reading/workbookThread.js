import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

const ROWS_A_BATCH = 1000;
const EXCEL_DIGITS = 15;

function textOf(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  if (typeof value !== 'number') return String(value ?? '');
  // Three decimals could be read as thousands.
  return String(Number(value.toPrecision(EXCEL_DIGITS))).replace(/\.\d{3}$/, '$&0');
}

function batchesOf({ data }) {
  const batches = [];
  for (let start = 0; start < data.length; start += ROWS_A_BATCH) {
    const rows = data
      .slice(start, start + ROWS_A_BATCH)
      .map((cells, index) => ({ line: start + index + 1, cells: cells.map(textOf) }));
    batches.push(JSON.stringify(rows.filter(({ cells }) => cells.some(Boolean))));
  }
  return batches;
}

parentPort.postMessage((await readExcelFile(Buffer.from(workerData))).map(batchesOf));
