import { buffer } from 'node:stream/consumers';
import { adOf, withLinks } from '@linteau/core/listing/ads.js';
import { publicListing } from '@linteau/core/listing/publicListing.js';
import { writeFile } from '../../server/features/publishing/formats/files.js';
import { settingsOf } from '../../server/features/publishing/settings.js';
import { FEE_SCHEDULE, LAWFUL, LEASE } from './publishing.js';
import { FLAT, GRASLIN } from './records.js';

export const AWKWARD_TEXT = `L'"idéal" !# !😀# ]]> <script>alert(1)</script> &amp; & 5 < 6\u0007\u2028 œuvre à 10 € 東京\nFin`;

const AGENCY = { name: 'Agence du Port', email: 'accueil@port.example', phone: '+33261910001', language: 'fr' };
const MOMENT = '2027-01-07T09:30:00.000Z';

let made = 0;

export function sampleListing(facts = {}, { mandate, agency, agent } = {}) {
  made += 1;
  return publicListing({
    property: {
      id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
      reference: `LT${made}`,
      status: 'available',
      ...{ ...FLAT, ...GRASLIN, ...LAWFUL },
      ...{ precision: 'pin', postcode: '44000', city: 'Nantes', cityCode: '44109' },
      features: [],
      photoKeys: [],
      updatedAt: MOMENT,
      ...facts,
    },
    mandate: { number: 12, kind: 'exclusive', feePct: 5, feePayer: 'seller', ...mandate },
    agency: { ...AGENCY, ...FEE_SCHEDULE, ...agency },
    agent: { displayName: 'Camille Martin', phone: '+33639980001', ...agent },
  });
}

const photoKeys = (length) => Array.from({ length }, (_, index) => String(index).padStart(32, 'a'));

export const sampleAd = (facts, others) =>
  withLinks(
    adOf(sampleListing({ bathrooms: 1, photoKeys: photoKeys(1), ...facts }, others)),
    'https://linteau.example',
  );

const NO_CERTIFICATE = {
  energyClass: null,
  climateClass: null,
  energyCostMin: null,
  energyCostMax: null,
  energyCostYears: [],
};
const LAND = { type: 'land', rooms: 0, bathrooms: null, surfaceM2: 620, ...NO_CERTIFICATE };

/** The least that a lawful ad can hold. A format either carries it, or names what it lacks. */
export const BARE_AD = sampleAd(
  { ...LAND, lat: null, lng: null, photoKeys: [] },
  { agency: { email: null, phone: null }, agent: { phone: null } },
);

/** One ad of each kind that every format must carry. */
export const SAMPLE_ADS = {
  sale: sampleAd(
    {
      price: 315000,
      title: 'Trois pièces à Graslin',
      description: 'Séjour sur balcon.\nDeux chambres.',
      showExactAddress: true,
      photoKeys: photoKeys(60),
      features: ['balcony', 'pool', 'parking', 'cellar'],
      ...{ bedrooms: 2, bathrooms: 1, floor: 0, lift: false, yearBuilt: 1860 },
      ...{ coOwnership: true, coOwnershipLots: 14, coOwnershipCharges: 1260, coOwnershipProceedings: false },
    },
    { mandate: { feePayer: 'buyer' } },
  ),
  rental: sampleAd({ ...LEASE, surfaceM2: 12.125, rentControlled: true, rentCeiling: 810, rentSupplement: 29.5 }),
  land: sampleAd(LAND),
  underOffer: sampleAd({ type: 'commercial', status: 'underOffer', yearBuilt: 1520 }),
  awkward: sampleAd(
    {
      title: AWKWARD_TEXT.repeat(3),
      description: AWKWARD_TEXT.repeat(110),
      showExactAddress: true,
      address: AWKWARD_TEXT,
    },
    { agency: { name: AWKWARD_TEXT }, agent: { displayName: AWKWARD_TEXT, selfEmployedNumber: AWKWARD_TEXT } },
  ),
};

export const sampleSettings = (format, account) => ({
  ...settingsOf({
    format: format.code,
    accountId: 'port44',
    username: 'port',
    agencyId: BARE_AD.id,
    sites: [{ code: 'SL' }],
    createdAt: MOMENT,
    ...account,
  }),
  ...{ agencyName: AGENCY.name, agencyEmail: AGENCY.email, agencyPhone: AGENCY.phone, senderId: 'DEV', now: MOMENT },
});

/** The file that an account with these settings would get, or for an API the list of its requests' bodies. */
export async function fileOf(format, ads, account) {
  const settings = sampleSettings(format, account);
  if (format.api) return Buffer.from(`[${ads.map((ad) => format.entry(ad, settings))}]`);
  return buffer(writeFile(format, [ads], settings));
}
