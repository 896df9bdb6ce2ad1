import { isHome } from '@linteau/core/listing/legalMentions.js';
import {
  always,
  APP_VERSION,
  bodyAbroad,
  byType,
  lacksTown,
  languageAbroad,
  latitude,
  longitude,
  ofAgency,
  plotArea,
  saleOrRent,
  titleAbroad,
  within,
} from './cells.js';
import { fileStem, flagsWith, ofRental, ofSale, streetOf } from './text.js';
import { xmlEntry, xmlFile, xmlOf } from './xml.js';

const MAX_TITLE = 100;
const { feature } = flagsWith('true', 'false');

/** An identifier is a letter for its kind, the sender's id, a moment and ten more characters. */
const identifier = (kind, senderId, instant, id) => `${kind}${senderId}${instant.replace(/\D/g, '')}${id.slice(-10)}`;

const IMMOBILIE = {
  objektkategorie: {
    nutzungsart: ({ type }) => ({
      '@WOHNEN': String(type !== 'commercial'),
      '@GEWERBE': String(type === 'commercial'),
    }),
    vermarktungsart: { '@KAUF': saleOrRent('true', 'false'), '@MIETE_PACHT': saleOrRent('false', 'true') },
    objektart: byType({
      flat: { wohnung: '' },
      house: { haus: '' },
      land: { grundstueck: '' },
      commercial: { einzelhandel: '' },
      other: { sonstige: '' },
    }),
  },
  geo: {
    plz: 'postcode',
    ort: 'city',
    geokoordinaten: { '@breitengrad': latitude, '@laengengrad': longitude },
    strasse: streetOf,
    land: { '@iso_land': always('FRA') },
    etage: 'floor',
  },
  kontaktperson: {
    email_zentrale: ofAgency('email'),
    tel_zentrale: ofAgency('phone'),
    tel_durchw: ({ agent }) => agent?.phone,
    name: ({ agent, agency }) => agent?.displayName ?? agency.name,
    firma: ofAgency('name'),
  },
  preise: {
    kaufpreis: ofSale((ad) => ad.price),
    kaltmiete: ofRental((ad) => (ad.price - (ad.rentCharges ?? 0)).toFixed(2)),
    warmmiete: ofRental((ad) => ad.price),
    nebenkosten: ofRental((ad) => ad.rentCharges),
    waehrung: { '@iso_waehrung': always('EUR') },
    kaution: ofRental((ad) => ad.deposit),
  },
  flaechen: {
    wohnflaeche: (ad) => isHome(ad) && ad.surfaceM2,
    gesamtflaeche: (ad) => !isHome(ad) && ad.surfaceM2,
    grundstuecksflaeche: plotArea,
    anzahl_zimmer: within('rooms', 1),
    anzahl_schlafzimmer: within('bedrooms', 1),
    anzahl_badezimmer: within('bathrooms', 1),
    anzahl_balkone: feature('balcony', 1),
    anzahl_terrassen: feature('terrace', 1),
  },
  ausstattung: {
    kamin: feature('fireplace'),
    klimatisiert: feature('airConditioning'),
    fahrstuhl: ({ lift }) => lift && { '@PERSONEN': 'true' },
    gartennutzung: feature('garden'),
    barrierefrei: feature('stepFree'),
    swimmingpool: feature('pool'),
  },
  zustand_angaben: { baujahr: 'yearBuilt' },
  freitexte: { objekttitel: titleAbroad(MAX_TITLE), objektbeschreibung: bodyAbroad() },
  anhaenge: ({ photos }) => ({
    anhang: photos.map((pfad, index) => ({
      '@location': 'REMOTE',
      '@gruppe': index === 0 ? 'TITELBILD' : 'BILD',
      format: 'JPEG',
      daten: { pfad },
    })),
  }),
  verwaltung_objekt: { objektadresse_freigeben: ({ address }) => String(address !== null) },
  verwaltung_techn: {
    objektnr_extern: 'reference',
    aktion: { '@aktionart': always('CHANGE') },
    openimmo_obid: ({ id }, { senderId, openedAt }) => identifier('O', senderId, openedAt, id),
    stand_vom: ({ updatedAt }) => updatedAt.slice(0, 10),
    sprache: languageAbroad,
  },
};

const PROVIDER = {
  anbieternr: 'accountId',
  firma: 'agencyName',
  openimmo_anid: ({ senderId, openedAt, agencyId }) => identifier('A', senderId, openedAt, agencyId),
  lizenzkennung: 'senderId',
};

const TRANSFER = `<uebertragung art="OFFLINE" umfang="VOLL" version="1.2.7" sendersoftware="Linteau" senderversion="${APP_VERSION}"/>`;

export const openImmo = {
  code: 'openimmo',
  name: 'OpenImmo',
  asks: 'ftp',
  usuallyPushed: true,
  needsSenderId: true,
  faults: (ad) => ({ address: lacksTown(ad), agencyEmail: !ad.agency.email }),
  entry: xmlEntry('immobilie', IMMOBILIE),
  file: ({ accountId }) => ({
    name: `${fileStem('linteau', accountId)}.zip`,
    archive: { entriesName: 'openimmo.xml' },
    ...xmlFile('openimmo', TRANSFER),
  }),
  sections: (settings) => [{ head: `<anbieter>${xmlOf(PROVIDER, settings)}\n`, tail: '</anbieter>' }],
};
