import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import ROBOTO from 'pdfmake/fonts/Roboto.js';
import { BRAND } from '@linteau/core/brand.js';

// Drawn row by row: pdfmake lays a whole table out first, which takes a minute for 20,000 rows.

const [MARGIN, PADDING, FONT_SIZE, LEADING] = [40, 3, 7, 9];
// Inter's many contextual forms make each new word several times slower to set.
const FONT = ROBOTO.Roboto;
const IN_PLACE = { lineBreak: false };

/** Gives a function that cuts a text into lines no wider than `width`. A word that fits on none is cut anywhere. */
function wrapperFor(pdf) {
  const widths = new Map();
  const widthOf = (text) =>
    [...text].reduce(
      (sum, letter) => sum + (widths.get(letter) ?? widths.set(letter, pdf.widthOfString(letter)).get(letter)),
      0,
    );

  return (text, width) =>
    text.split('\n').flatMap((paragraph) => {
      const lines = [];
      let room = 0;
      for (const piece of (paragraph.match(/[^ ]+ */g) ?? []).flatMap((word) =>
        widthOf(word.trimEnd()) > width ? [...word] : word,
      )) {
        if (widthOf(piece.trimEnd()) > room) {
          lines.push('');
          room = width;
        }
        lines[lines.length - 1] += piece;
        room -= widthOf(piece);
      }
      return lines;
    });
}

export default function renderLedger({ title, subtitle, footerText, columns, rows }) {
  const pdf = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: MARGIN,
    bufferPages: true,
    font: FONT.normal,
    info: { Title: title },
  });
  const [right, foot] = [pdf.page.width - MARGIN, pdf.page.height - MARGIN];
  const pen = (font, size, colour) => pdf.font(font).fontSize(size).fillColor(colour);
  const wrap = wrapperFor(pen(FONT.normal, FONT_SIZE, BRAND.ink));
  const linesOf = (cells) => cells.map((text, index) => wrap(text, columns[index].width));
  const heightOf = (cells) => Math.max(...cells.map(({ length }) => length)) * LEADING + 2 * PADDING;
  const headings = linesOf(columns.map(({ heading }) => heading));
  let top;

  function drawRow(cells, rule) {
    let left = MARGIN + PADDING;
    for (const [index, lines] of cells.entries()) {
      lines.forEach((line, rank) => pdf.text(line, left, top + PADDING + rank * LEADING, IN_PLACE));
      left += columns[index].width + 2 * PADDING;
    }
    top += heightOf(cells);
    pdf.moveTo(MARGIN, top).lineTo(right, top).lineWidth(0.5).stroke(rule);
  }

  function startTable(from) {
    top = from;
    pen(FONT.bold, FONT_SIZE, BRAND.navy);
    drawRow(headings, BRAND.navy);
    pen(FONT.normal, FONT_SIZE, BRAND.ink);
  }

  // Only a row taller than a whole page is cut.
  function place(cells) {
    if (top + heightOf(cells) > foot) startTable(pdf.addPage().y);
    const fitting = Math.floor((foot - top - 2 * PADDING) / LEADING);
    drawRow(
      cells.map((lines) => lines.slice(0, fitting)),
      BRAND.divider,
    );
    if (cells.some(({ length }) => length > fitting)) place(cells.map((lines) => lines.slice(fitting)));
  }

  pen(FONT.bold, 16, BRAND.navy).text(title);
  startTable(pen(FONT.normal, FONT_SIZE, BRAND.slate).moveDown(0.5).text(subtitle).moveDown().y);
  for (const row of rows) place(linesOf(row));

  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    const number = `${page + 1} / ${count}`;
    pdf.switchToPage(page);
    pen(FONT.normal, FONT_SIZE, BRAND.slate)
      .text(footerText, MARGIN, foot + 12, IN_PLACE)
      .text(number, right - pdf.widthOfString(number), foot + 12, IN_PLACE);
  }
  pdf.end();
  return buffer(pdf);
}
