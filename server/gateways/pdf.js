import { createSideProcess } from './sideProcess.js';

export function createPdfGateway() {
  // Apart, so that a letter never waits for a long register.
  const documents = createSideProcess(new URL('./pdf/document.js', import.meta.url));
  const ledgers = createSideProcess(new URL('./pdf/ledger.js', import.meta.url));
  return {
    /** The bytes of a pdfmake definition, which must be plain data. `footerText` goes on each page, with its number. */
    render: (definition) => documents.call('default', definition),
    /** The bytes of one long table: `{title, subtitle, footerText, columns: [{heading, width}], rows}`. */
    renderLedger: (table) => ledgers.call('default', table),
    close: () => [documents, ledgers].forEach(({ close }) => close()),
  };
}
