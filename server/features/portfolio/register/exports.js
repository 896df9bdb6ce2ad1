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
  const rows = [];
  let hash = '–';
  for await (const row of rowsOf(ctx)) {
    rows.push(Object.keys(WIDTHS).map((column) => String(row[column] ?? '')));
    hash = row.hash;
  }

  const pdf = await ctx.gateways.pdf.renderLedger({
    title: `${say(REGISTER_TEXTS.title, language)} · ${agency.name}`,
    subtitle: say(REGISTER_TEXTS.printed, language, {
      date: formatDate(ctx.today, language, 'long'),
      count: rows.length,
      hash,
    }),
    footerText: legalLine(agency),
    columns: Object.entries(WIDTHS).map(([column, width]) => ({ heading: registerHeadings(language)[column], width })),
    rows,
  });
  return download('register.pdf', 'application/pdf', pdf);
}
