import { createRequire } from 'node:module';
import { parentPort } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import { BRAND } from '@linteau/core/brand.js';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
const INTER = { normal: fontFile('400Regular'), bold: fontFile('700Bold') };

pdfmake.setFonts({ Inter: INTER });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(INTER).includes(path));

pdfmake.setTableLayouts({
  ledger: {
    hLineWidth: (index) => [0, 1.2][index] ?? 0.4,
    hLineColor: (index) => (index === 1 ? BRAND.navy : BRAND.divider),
    vLineWidth: () => 0,
    ...Object.fromEntries(['Left', 'Right', 'Top', 'Bottom'].map((side) => [`padding${side}`, () => 3])),
  },
});

const footerOf = (text) => (page, pages) => ({
  columns: [text, { text: `${page} / ${pages}`, width: 60, alignment: 'right' }],
  margin: [40, 12],
  fontSize: 7,
  color: BRAND.slate,
});

parentPort.on('message', async ({ footerText, defaultStyle, ...definition }) => {
  const document = pdfmake.createPdf({
    pageSize: 'A4',
    footer: footerText && footerOf(footerText),
    defaultStyle: { font: 'Inter', fontSize: 10, color: BRAND.ink, ...defaultStyle },
    ...definition,
  });
  parentPort.postMessage(await document.getBuffer());
});
