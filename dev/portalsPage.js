import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PORTALS } from '../server/features/publishing/catalogue.js';
import { formatOf } from '../server/features/publishing/formats/index.js';
import texts from '../src/i18n/texts/publishing.js';

export const PORTALS_PAGE = new URL('../docs/portals.md', import.meta.url);

const { countries, notes } = texts.portals;
const count = (holds) => PORTALS.filter(holds).length;

function linkTo(source) {
  if (/^https?:/.test(source)) return `[${new URL(source).hostname}](${source})`;
  const [place, path] = source.split(':');
  if (place === 'search')
    return `[“${path}”](<https://github.com/search?${new URLSearchParams({ type: 'code', q: `"${path}"` })}>)`;
  return `[${place}](https://github.com/${place}/blob/HEAD/${path})`;
}

function rowOf({ name, country, format, also, via, evidence, year, source, listsAbroad, note }) {
  const formats = [format, also].flatMap((code) => formatOf({ format: code }) ?? []);
  const gateway = note === 'feedProvider' ? 'a feed provider' : via;
  const cells = [
    country === 'FR' || listsAbroad ? name : `${name} †`,
    formats.map((one) => (one.secondHand ? `${one.name} ‡` : one.name)).join(', or '),
    gateway ? `Through ${gateway}` : 'Direct',
    `${evidence}, ${year ?? 'undated'}: ${linkTo(source)}`,
    notes[note]?.[0] ?? '',
  ];
  return `| ${cells.join(' | ')} |`;
}

const sectionOf = (code) => `## ${countries[code][0]}

| Portal | Format | Route | Evidence | Note |
|---|---|---|---|---|
${PORTALS.filter(({ country }) => country === code)
  .map(rowOf)
  .join('\n')}
`;

export const portalsPage = () => `# Portals

The catalogue holds ${PORTALS.length} portals, ${count(({ country }) => country === 'FR')} of them French. **Nothing was tried against a live portal**, and no row
proves that its portal is still open. The agency needs its own contract with each. [Feeds](feeds.md) describes the formats.

Each row gives the evidence that the portal takes the format, as read in January 2027, and that evidence's year:

- **A** (${count(({ evidence }) => evidence === 'A')} rows): the portal's own document.
- **B** (${count(({ evidence }) => evidence === 'B')}): another program's code, or a vendor's manual.
- **C** (${count(({ evidence }) => evidence === 'C')}): a third party's note or table. A source in quotes is a phrase of a public file on GitHub.

† (${count(({ country, listsAbroad }) => country !== 'FR' && !listsAbroad)} rows): nothing shows that the portal lists property outside its own country. Ask before you sign.

‡: the owner's schema was not found, so the format follows other programs' feeds.

\`npm run docs:portals\` writes this page from the catalogue.

${[...new Set(PORTALS.map(({ country }) => country))].map(sectionOf).join('\n')}`;

if (process.argv[1] === fileURLToPath(import.meta.url)) writeFileSync(PORTALS_PAGE, portalsPage());
