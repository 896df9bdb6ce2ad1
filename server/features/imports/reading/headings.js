import { IMPORT_FIELDS, JOINED_FIELDS } from '@linteau/core/imports.js';
import { fieldName, LANGUAGES } from '@linteau/core/language.js';
import { fold } from '@linteau/core/text.js';

const FILLERS = /\b(de|du|des|d|la|le|les|l|of|the|s|en|in|m2|m²|m|eur|euros?|km|ttc)(?= |$)/g;
const keyOf = (heading) => fold(heading).replace(FILLERS, '').replaceAll(' ', '');

const LANDLINES =
  'telephone, tel, phone, phone number, numero telephone, n telephone, telephone 1, tel 1, fixe, telephone fixe, tel fixe, tel domicile, home phone, landline';
const consentTo = (...channels) =>
  channels
    .flatMap((channel) => [
      ...['consent', 'consentement', 'accord', 'accepte', 'opt in'].map((word) => `${word} ${channel}`),
      `${channel} consent`,
      `${channel} opt in`,
    ])
    .join();

/** What other software calls a field, likeliest first. Its own names, in the API and in both languages, come after. */
const ALIASES = {
  name: 'nom famille, last name, surname, family name, nom, nom complet, full name, nom prenom, prenom nom, nom et prenom, nom client, nom contact, contact name, name, client, contact, raison sociale',
  firstName: 'prenoms, given name, forename',
  kind: 'type contact, type client, contact type, categorie, category, qualite, role, profil',
  email: 'mail, courriel, adresse email, adresse mail, email address, email 1, mel',
  phone: `portable, mobile, telephone portable, tel portable, telephone mobile, tel mobile, mobile phone, gsm, ${LANDLINES}`,
  otherPhone: `${LANDLINES}, telephone 2, tel 2, phone 2`,
  fax: 'telecopie',
  postalAddress: 'adresse, address, rue, street, complement adresse',
  postcode: 'cp, zip, zip code, postal code',
  city: 'commune, localite',
  notes: 'note, commentaire, commentaires, comment, comments, remarque, remarques, observations',
  consentEmail: consentTo('email', 'emails', 'mail', 'courriel'),
  consentSms: consentTo('sms'),
  consentCalls: consentTo('appels', 'telephone', 'calls', 'phone'),
  doNotContact: 'opposition, ne plus contacter, opt out',
  lastActivityAt: 'derniere activite, date dernier contact, date derniere activite, last activity, last contacted',
  ownerMemberId: 'agent, negociateur, conseiller, commercial, suivi par',
  transaction: 'type transaction, transaction type, projet, type offre, vente location',
  types: 'type bien, type bien recherche, bien recherche, property type',
  minPrice: 'budget min, budget mini, prix min, prix minimum, min budget',
  maxPrice: 'budget max, budget maxi, prix max, prix maximum, max budget, budget',
  minSurface: 'surface min, surface mini, surface',
  minRooms: 'pieces min, pieces mini, nombre pieces, nb pieces, pieces, rooms',
  searchTown: 'villes recherchees, secteur, secteurs, secteur recherche, search area',
  reference: 'ref, reference bien, ref bien',
  type: 'property type, nature, nature bien, categorie',
  status: 'etat, statut bien',
  price: 'prix fai, prix vente, prix affiche, asking price, prix, price, loyer cc, loyer, rent',
  surfaceM2: 'surface habitable, superficie, living area, floor area, area',
  rooms: 'nombre pieces, nb pieces, number rooms',
  bedrooms: 'nombre chambres, nb chambres, beds',
  bathrooms: 'sdb, salles bains, baths',
  plotM2: 'surface terrain, land area',
  address: 'adresse bien, rue, street, complement adresse',
  description: 'descriptif, texte annonce',
  energyClass: 'dpe, classe dpe, classe energetique',
  climateClass: 'ges, classe ges',
  lng: 'lon',
  sellerName:
    'nom vendeur, nom proprietaire, nom mandant, vendeur, proprietaire, mandant, seller last name, seller, owner',
  sellerFirstName: 'prenom proprietaire, prenom mandant, owner first name',
  sellerEmail: 'email proprietaire, email mandant, mail vendeur, owner email',
  sellerPhone:
    'telephone vendeur, tel vendeur, telephone proprietaire, tel proprietaire, telephone mandant, owner phone',
  sellerAddress: 'adresse proprietaire, adresse mandant, owner address',
  mandateNumber: 'n mandat, no mandat, num mandat, mandate no, mandat, mandate',
  mandateKind: 'mandate type, exclusivite',
  startDate: 'debut mandat, date mandat, date debut mandat, mandate start',
  endDate: 'fin mandat, date fin mandat, echeance, mandate end',
  feePct: 'taux honoraires, commission',
  feePayer: 'charge honoraires, honoraires a charge',
  photoUrls: 'photo, photos, url photo, image, images',
};

const KEYS = Object.fromEntries(
  Object.values(IMPORT_FIELDS)
    .flat()
    .map((field) => {
      const own = [field, ...LANGUAGES.map((language) => fieldName(field, language))];
      return [field, [...(ALIASES[field]?.split(',') ?? []), ...own].map(keyOf)];
    }),
);

/** The field that each heading seems to name, or null. */
export function guessFields(kind, headings) {
  const keys = headings.map(keyOf);
  const fields = keys.map(() => null);
  for (const field of IMPORT_FIELDS[kind]) {
    const isJoined = JOINED_FIELDS.includes(field);
    const free = keys.map((key, index) => !fields[index] && (isJoined ? key.replace(/\d\d?$/, '') : key));
    const places = KEYS[field].flatMap((wanted) => free.flatMap((key, index) => (key === wanted ? index : [])));
    for (const index of isJoined ? places : places.slice(0, 1)) fields[index] = field;
  }
  return fields;
}

const isValue = (cell) => /@|\d{4}|\d\d\D\d\d/.test(cell);

/** Ways to know the header among a file's first rows, surest first. The second leaves the columns to the user. */
export const HEADER_TESTS = [
  (kind, cells) => guessFields(kind, cells).filter(Boolean).length > 1,
  (kind, cells) =>
    !cells.some(isValue) &&
    (cells.filter((cell) => cell.trim()).length > 1 || guessFields(kind, cells).includes('name')),
];
