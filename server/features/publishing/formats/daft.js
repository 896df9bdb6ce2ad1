import { placeLine } from '@linteau/core/listing/ads.js';
import { accountIdOf, always, builtArea, byType, headedBodyAbroad, ofAgency, phoneOf } from './cells.js';
import { departmentOf } from './departments.js';
import { ofRental, ofSale } from './text.js';
import { xmlEntry, xmlFile, xmlFrame } from './xml.js';

const TYPES = { flat: 'apartment', house: 'house', land: 'site', commercial: 'commercial' };
const APPLIANCES = ['cable_television', 'washing_machine', 'dryer', 'dishwasher', 'microwave'];

// In the schema's order. It requires both subtypes of every ad, and Daft reads each only for its own type.
const AD = {
  country: always('France'),
  region: departmentOf,
  area: 'city',
  address: placeLine,
  property_type: byType(TYPES),
  house_type: always('detached'),
  commercial_type: always('shop'),
  description: headedBodyAbroad,
  price: ofSale((ad) => ad.price),
  price_type: ofSale(always('region')),
  rent: ofRental((ad) => ad.price),
  rent_collection_period: ofRental(always('monthly')),
  bathroom_number: ({ bathrooms }) => bathrooms ?? 0,
  bedroom_number: ({ bedrooms }) => bedrooms ?? 0,
  square_metres: ofSale(builtArea),
  co2_rating: ofSale((ad) => ad.climateClass),
  energy_rating: ofSale((ad) => ad.energyClass),
  furnished: ofRental(({ furnished }) => (furnished ? 'furnished' : 'unfurnished')),
  ...Object.fromEntries(APPLIANCES.map((tag) => [tag, ofRental(always(0))])),
  phone1: phoneOf,
  contact_name: ofAgency('name'),
  main_email: ofAgency('email'),
  external_id: 'reference',
  agent_id: accountIdOf,
  property_status: ofSale(({ status }) => (status === 'underOffer' ? 'sale-agreed' : 'for-sale')),
  photos: ({ photos }) => ({ photo: photos }),
};

const ENTRIES = { sale: xmlEntry('overseas_sale_ad', AD), rent: xmlEntry('overseas_rental_ad', AD) };
const SECTIONS = { sale: 'overseas_sales', rent: 'overseas_rental' };

export const daft = {
  code: 'daft',
  name: 'Daft overseas XML',
  asks: 'feedAndId',
  faults: (ad) => ({
    address: !ad.city || !departmentOf(ad),
    type: !TYPES[ad.type],
    agencyEmail: !ad.agency.email,
    agencyPhone: !phoneOf(ad),
  }),
  entry: (ad, settings) => ENTRIES[ad.transaction](ad, settings),
  file: () => ({ name: 'daft.xml', ...xmlFile('daft version="1"') }),
  sections: () =>
    Object.entries(SECTIONS).map(([kind, tag]) => ({
      ...xmlFrame(tag),
      takes: ({ transaction }) => transaction === kind,
    })),
};
