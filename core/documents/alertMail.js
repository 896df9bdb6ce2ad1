import { BRAND } from '../brand.js';
import { formatPrice, formatRooms, formatSurface, propertyTitle } from '../format.js';
import { markup } from '../html.js';
import { fieldName, label, say } from '../language.js';
import { formatBedrooms, referenceLine } from '../listing/ads.js';
import { SCALES } from '../listing/energyScales.js';
import { legalMentions } from '../listing/legalMentions.js';
import { ENERGY_CLASSES } from '../properties/schemas.js';
import { buttonStyle, htmlText } from './emailLayout.js';

const MISSES = ['Compared with your search: {{misses}}.', 'Par rapport à votre recherche : {{misses}}.'];

// Mail clients drop style sheets, so each scale is a table here.
function scaleOf(name, own, language) {
  const { colours, dark } = SCALES[name];
  const cells = ENERGY_CLASSES.map((letter, index) => {
    const size =
      letter === own ? 'border:2px solid #000;border-radius:4px;font-size:16px;line-height:24px' : 'font-size:11px';
    return markup`<td width="14%"><div style="background:${colours[index]};color:${dark.includes(letter) ? '#fff' : '#000'};${size}">${letter}</div></td>`;
  });
  return markup`<div style="margin-top:10px;font-size:14px">${fieldName(name, language)} ${own}</div>
<table role="presentation" aria-hidden="true" width="100%" cellpadding="0" cellspacing="0" style="max-width:300px;font-weight:700;text-align:center"><tr>${cells}</tr></table>`;
}

function describe(listing, language) {
  const { address, postcode, city, rooms, bedrooms, features } = listing;
  return {
    title: propertyTitle(listing, language),
    place: [address ?? [postcode, city].filter(Boolean).join(' '), referenceLine(listing, language)]
      .filter(Boolean)
      .join(' · '),
    price: formatPrice(listing, language),
    facts: [
      formatSurface(listing.surfaceM2, language),
      rooms > 0 && formatRooms(rooms, language),
      bedrooms > 0 && formatBedrooms(bedrooms, language),
      ...features.map((feature) => label('feature', feature, language)),
    ]
      .filter(Boolean)
      .join(' · '),
    scales: Object.keys(SCALES).map((name) => listing[name] && scaleOf(name, listing[name], language)),
    mentions: legalMentions(listing, language).sentences,
  };
}

const cardOf = (
  { title, place, price, facts, scales },
  photo,
) => markup`<div style="margin:0 0 16px;background:${BRAND.recess};border-radius:12px">
${photo && markup`<img src="${photo}" alt="${title}" width="512" style="display:block;width:100%;border-radius:12px 12px 0 0">`}
<div style="padding:16px 18px">
<div style="color:${BRAND.navy};font-size:24px;font-weight:800">${price}</div>
<div style="font-weight:700">${title}</div>
<div style="color:${BRAND.slate};font-size:13px">${place}</div>
<div style="margin-top:8px;font-size:14px">${facts}</div>${scales}
</div></div>`;

const mentionsOf = ({ mentions }) =>
  markup`<div style="margin:6px 0 20px;color:${BRAND.slate};font-size:13px;line-height:1.4">${mentions.map((mention) => markup`<p style="margin:0 0 6px">${mention}</p>`)}</div>`;

/** A public listing with its legal mentions. `photo` is an image's address. */
export function listingMarkup(listing, photo) {
  const described = describe(listing, listing.agency.language);
  return markup`${cardOf(described, photo)}${mentionsOf(described)}`;
}

/** `{body, content, links}` of an alert, as `messageMail` takes them. `answerUrls` has an address for each answer. */
export function alertContent({ intro, listing, photo, misses, answerUrls }) {
  const { language } = listing.agency;
  const described = describe(listing, language);
  const { title, place, price, facts, mentions } = described;
  const missed = misses.map((miss) => label('matchMiss', miss, language).toLowerCase()).join(', ');
  const caveat = missed && say(MISSES, language, { misses: missed });
  const answers = Object.entries(answerUrls).map(([answer, url]) => ({
    url,
    words: label('buyerAnswer', answer, language),
    main: answer === 'interested',
  }));

  return {
    body: [intro, [title, place, price, facts].join('\n'), caveat, mentions.join('\n')].filter(Boolean).join('\n\n'),
    links: answers.map(({ words, url }) => `${words}\n${url}`).join('\n\n'),
    content: markup`${htmlText(intro)}${cardOf(described, photo)}${caveat && markup`<p style="margin:0 0 16px;font-weight:600">${caveat}</p>`}
<div>${answers.map(({ words, url, main }) => markup`<a href="${url}" style="${buttonStyle({ main })}">${words}</a>`)}</div>${mentionsOf(described)}`,
  };
}
