import { strToU8, zipSync } from 'fflate';
import { fileForm } from '../../dev/backend/client.js';

export const uploadFile = (client, kind, bytes) =>
  client.attempt.post(`/imports?kind=${kind}`, fileForm(bytes, 'export.csv'));

/** Uploads and commits a file, and gives the finished import. */
export async function importFile(world, client, kind, bytes) {
  const { id } = await client.post(`/imports?kind=${kind}`, fileForm(bytes, 'export.csv'));
  await client.post(`/imports/${id}/commit`);
  await world.settle();
  return client.get(`/imports/${id}`);
}

const SHEETS = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const LINKS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_BEFORE_1970 = 25_569;

function cellXml(value, column, row) {
  const at = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (value instanceof Date) return `<c ${at} s="1"><v>${value / 86_400_000 + DAYS_BEFORE_1970}</v></c>`;
  return typeof value === 'number'
    ? `<c ${at}><v>${value}</v></c>`
    : `<c ${at} t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** An xlsx file of one sheet, whose cells are texts, numbers and dates. `moreXml` follows its rows. */
export function workbookOf(rows, moreXml = '') {
  const data = rows.map(
    (cells, index) =>
      `<row r="${index + 1}">${cells.map((value, column) => (value === '' ? '' : cellXml(value, column, index + 1))).join('')}</row>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook ${SHEETS} xmlns:r="${LINKS}"><sheets><sheet name="Feuil1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"><Relationship Id="rId1" Type="${LINKS}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${LINKS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${SHEETS}><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${SHEETS}><sheetData>${data.join('')}${moreXml}</sheetData></worksheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), { level: 1 }),
  );
}
