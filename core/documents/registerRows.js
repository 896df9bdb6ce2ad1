import { localDate, localTime } from '../dates.js';
import { formatDate, formatPercent, formatPrice } from '../format.js';
import { label, say } from '../language.js';

export const REGISTER_TEXTS = {
  title: ['Register of mandates', 'Registre des mandats'],
  printed: [
    'Printed on {{date}}. Lines: {{count}}. Fingerprint of the last line: {{hash}}',
    'Édité le {{date}}. Lignes : {{count}}. Empreinte de la dernière ligne : {{hash}}',
  ],
};

const HEADINGS = {
  number: ['No.', 'N°'],
  act: ['Act', 'Acte'],
  at: ['Entered on', 'Inscrit le'],
  author: ['Entered by', 'Inscrit par'],
  sellers: ['Principals and addresses', 'Mandants et adresses'],
  purpose: ['Purpose', 'Objet'],
  property: ['Nature and location', 'Nature et situation'],
  period: ['Period', 'Durée'],
  price: ['Price', 'Prix'],
  fee: ['Fee', 'Honoraires'],
  note: ['Remarks', 'Observations'],
  hash: ['Fingerprint', 'Empreinte'],
};

export const registerHeadings = (language) =>
  Object.fromEntries(Object.entries(HEADINGS).map(([column, pair]) => [column, say(pair, language)]));

/** A line of the register in words, under the keys of its headings. */
export function registerRow({ number, act, at, authorName, terms, note, hash }, { language, timeZone }) {
  const day = (date) => formatDate(date, language, 'digits');
  const word = (group, value) => label(group, value, language);
  return {
    number,
    note,
    hash,
    act: word('registerAct', act),
    at: `${day(localDate(at, timeZone))} ${localTime(at, timeZone)}`,
    author: authorName,
    ...(terms && {
      sellers: terms.sellers
        .map(({ name, postalAddress }) => [name, postalAddress?.replaceAll('\n', ', ')].filter(Boolean).join(', '))
        .join('\n'),
      purpose: `${word('transaction', terms.transaction)}, ${word('mandateKind', terms.kind).toLowerCase()}`,
      property: `${word('propertyType', terms.propertyType)} ${terms.propertyReference}, ${terms.propertyAddress}`,
      period: `${day(terms.startDate)} – ${day(terms.endDate)}`,
      price: formatPrice(terms, language),
      fee: `${formatPercent(terms.feePct, language)} ${word('feePayer', terms.feePayer).toLowerCase()}`,
    }),
  };
}
