import { BRAND } from '@linteau/core/brand.js';
import { legalLine } from '@linteau/core/documents/printLayout.js';
import { REGISTER_TEXTS, registerHeadings, registerRow } from '@linteau/core/documents/registerRows.js';
import { formatDate } from '@linteau/core/format.js';
import { say } from '@linteau/core/language.js';
import { csvDownload, download } from '../../../platform/downloads.js';
import { getAgency } from '../../accounts/agencies.js';
import { everyLine } from './lines.js';

/** The PDF's columns, with their widths in points. */
const WIDTHS = {
  number: 30,
  act: 50,
  at: 42,
  author: 48,
  sellers: 135,
  purpose: 40,
  property: 135,
  period: 50,
  price: 48,
  fee: 42,
  note: 74,
};

async function* rowsOf(ctx) {
  for await (const line of everyLine(ctx)) yield registerRow(line, ctx.agency);
}

export const registerCsv = (ctx) =>
  csvDownload(ctx, 'register.csv', registerHeadings(ctx.agency.language), rowsOf(ctx));

export async function registerPdf(ctx) {
  const agency = await getAgency(ctx);
  const { language } = agency;
  const cellsOf = (row) => Object.keys(WIDTHS).map((column) => String(row[column] ?? ''));
  const body = [cellsOf(registerHeadings(language)).map((text) => ({ text, bold: true, color: BRAND.navy }))];
  let hash = '–';
  for await (const row of rowsOf(ctx)) {
    body.push(cellsOf(row));
    hash = row.hash;
  }

  const title = `${say(REGISTER_TEXTS.title, language)} · ${agency.name}`;
  const pdf = await ctx.gateways.pdf.render({
    info: { title },
    pageOrientation: 'landscape',
    defaultStyle: { fontSize: 7 },
    footerText: legalLine(agency),
    content: [
      { text: title, fontSize: 16, bold: true, color: BRAND.navy },
      {
        text: say(REGISTER_TEXTS.printed, language, {
          date: formatDate(ctx.today, language, 'long'),
          count: body.length - 1,
          hash,
        }),
        color: BRAND.slate,
        margin: [0, 4, 0, 14],
      },
      { layout: 'ledger', table: { headerRows: 1, dontBreakRows: true, widths: Object.values(WIDTHS), body } },
    ],
  });
  return download('register.pdf', 'application/pdf', pdf);
}
