import { baseRentOf, isHome } from '@linteau/core/listing/legalMentions.js';
import {
  always,
  APP_VERSION,
  byType,
  inEachLanguage,
  lacksTown,
  ofAgency,
  plotArea,
  saleOrRent,
  within,
} from './cells.js';
import { filled } from './table.js';
import { bodyOf, flagsWith, isExempt, ofRental, ofSale, streetOf, titleOf } from './text.js';

const MAX = { title: 100, text: 4000 };
const SHOPS_ONLY = 'BUCOM';
const CHARGES_MODES = { flatRate: 'FIXED', provision: 'ADJUSTMENT', actual: 'REAL_USAGE' };

const { flag, feature } = flagsWith('YES', 'NO');
const underRentControl = (field) => ofRental((ad) => ad.rentControlled && ad[field]);
const inCoOwnership = (field) => (ad) => ad.coOwnership && ad[field];

const sitesFor = ({ type }, { sites }) =>
  sites.map(({ code }) => code).filter((code) => code !== SHOPS_ONLY || type === 'commercial');

const DATA = {
  estateType: byType({
    flat: 'APARTMENT',
    house: 'HOUSE',
    land: 'PLOT',
    commercial: 'TRADING',
    other: 'MISCELLANEOUS',
  }),
  estateSubType: { house: byType({ house: 'SINGLE_FAMILY_HOUSE' }), trading: byType({ commercial: 'STORE' }) },
  distributionType: saleOrRent('BUY', 'RENT'),
  location: {
    postalcode: 'postcode',
    city: 'city',
    street: streetOf,
    floorNumber: 'floor',
    country: always('FRA'),
    geometry: ({ exactPosition, lat, lng }) => exactPosition && { type: 'Point', coordinates: [lng, lat] },
    countrySpecific: { fr: { inseeCode: 'cityCode' } },
  },
  prices: {
    currency: always('EUR'),
    buy: { price: { amount: ofSale((ad) => ad.price) } },
    rent: {
      baseRent: { amount: ofRental(baseRentOf) },
      totalRent: { amount: ofRental((ad) => ad.price) },
      operatingCosts: {
        amount: ofRental((ad) => ad.rentCharges),
        accounting: ofRental((ad) => CHARGES_MODES[ad.rentChargesMode]),
      },
      priceTimeUnit: ofRental(always('MONTH')),
      depositNote: { fr: ofRental(({ deposit }) => deposit !== null && `${deposit} €`) },
      countrySpecific: {
        fr: {
          maxRegulatedRent: underRentControl('rentCeiling'),
          overRegulatedRent: underRentControl('rentSupplement'),
        },
      },
    },
    brokerageFee: {
      feeFor: ({ feePayer }) => (feePayer === 'seller' ? 'SELLER_OR_LANDLORD' : 'BUYER_OR_TENANT'),
      isFeeIncluded: ofSale(always(true)),
      feePercentage: 'feePct',
      feeNote: { fr: ofRental(({ tenantFee }) => tenantFee !== null && `${tenantFee} € TTC`) },
      countrySpecific: {
        fr: {
          feeScheduleLink: ofAgency('feeScheduleUrl'),
          inventoryFee: ofRental(({ inventoryFee }) => inventoryFee > 0 && `${inventoryFee} euros`),
        },
      },
    },
  },
  spaces: {
    spaceMeasureUnit: always('SQUARE_METER'),
    overallSpace: 'surfaceM2',
    plotSpace: plotArea,
    residential: { livingSpace: (ad) => isHome(ad) && ad.surfaceM2 },
  },
  conditions: { yearOfConstruction: 'yearBuilt' },
  energy: {
    countrySpecific: {
      fr: {
        energyCertificate: {
          certificateType: (ad) => (isExempt(ad) ? 'NOT_APPLICABLE' : ad.energyClass && 'DPE_V07_2021'),
          efficiencyClass: 'energyClass',
          GHGEmissionClass: 'climateClass',
          energyConsumptionCostMin: 'energyCostMin',
          energyConsumptionCostMax: 'energyCostMax',
          yearOfConsumptionCostEstimation: ({ energyCostYears: years }) => years.length > 0 && Math.max(...years),
        },
      },
    },
  },
  features: {
    aircondition: feature('airConditioning'),
    furnished: ofRental(flagsWith('FULL', 'NO').flag('furnished')),
    garden: { private: feature('garden', true) },
    residential: { chimney: feature('fireplace'), swimmingPool: feature('pool') },
  },
  structure: {
    building: { cellar: feature('cellar'), barrierFree: feature('stepFree'), elevator: { person: flag('lift') } },
    rooms: {
      numberOfRooms: within('rooms', 1),
      numberOfBedRooms: 'bedrooms',
      numberOfBathRooms: 'bathrooms',
      numberOfBalconies: feature('balcony', 1),
      numberOfTerraces: feature('terrace', 1),
    },
  },
  texts: {
    headline: inEachLanguage((ad, language) => titleOf(ad, language, MAX.title)),
    description: inEachLanguage((ad, language) => bodyOf(ad, language, { max: MAX.text })),
  },
  management: {
    marketStatus: ({ status }) => status === 'underOffer' && 'UNDER_OFFER',
    countrySpecific: {
      fr: {
        isCondo: 'coOwnership',
        numberOfUnits: inCoOwnership('coOwnershipLots'),
        operatingCostsPerYear: inCoOwnership('coOwnershipCharges'),
        isSyndicProcedure: inCoOwnership('coOwnershipProceedings'),
      },
    },
  },
  countrySpecific: {
    fr: {
      agentMandate: {
        mandateNumber: ({ mandateNumber }) => String(mandateNumber),
        mandateType: ({ exclusive }) => (exclusive ? 'EXCLUSIVE' : 'SIMPLE'),
      },
    },
  },
  metaData: {
    source: {
      sourceSystem: always('Linteau'),
      sourceSystemVersion: always(APP_VERSION),
      offererMarketingKey: 'reference',
      offererEstateId: 'id',
    },
    changeDate: 'updatedAt',
  },
};

const CLASSIFIED = {
  portals: sitesFor,
  data: DATA,
  media: ({ photos }) => photos.map((url) => ({ mediaType: 'PICTURE', url })),
};

export const aviv = {
  code: 'aviv',
  name: 'AVIV Classified API 4',
  asks: 'aviv',
  api: { url: 'https://api.aviv-group.com/caas/v4', signInUrl: 'https://auth.api.aviv-group.com/oauth/token' },
  sites: [
    { code: 'SL', name: 'SeLoger' },
    { code: 'BD', name: 'Belles Demeures' },
    { code: SHOPS_ONLY, name: 'SeLoger Bureaux & Commerces' },
    { code: 'SLN', name: 'SeLoger Neuf' },
    { code: 'SLC', name: 'SeLoger Construire' },
  ],
  faults: (ad, settings) => ({ address: lacksTown(ad), type: sitesFor(ad, settings).length === 0 }),
  entry: (ad, settings) => JSON.stringify(withStreet(filled(CLASSIFIED, ad, settings))),
};

// Both are required, and an empty text is how the API hears "not shown".
function withStreet(classified) {
  classified.data.location = { street: '', houseNumber: '', ...classified.data.location };
  return classified;
}
