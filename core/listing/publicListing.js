import { isApproximate } from '../geo.js';
import { feeOf, numberOf } from '../mandates.js';

/** The facts of a property that anyone may know. A field that is not named here never leaves the agency. */
export const PUBLIC_FACTS = [
  'id',
  'reference',
  'type',
  'transaction',
  'status',
  'price',
  'surfaceM2',
  'rooms',
  'bedrooms',
  'bathrooms',
  'floor',
  'lift',
  'plotM2',
  'yearBuilt',
  'features',
  'title',
  'description',
  'titleEn',
  'descriptionEn',
  'photoKeys',
  'postcode',
  'city',
  'cityCode',
  'energyClass',
  'climateClass',
  'energyCostMin',
  'energyCostMax',
  'energyCostYears',
  'energyExemption',
  'coOwnership',
  'coOwnershipLots',
  'coOwnershipCharges',
  'coOwnershipProceedings',
  'rentCharges',
  'rentChargesMode',
  'deposit',
  'furnished',
  'tenantFee',
  'inventoryFee',
  'rentControlled',
  'rentCeiling',
  'rentSupplement',
  'listedAt',
  'updatedAt',
];

export const PUBLIC_AGENCY_FACTS = [
  'id',
  'name',
  'language',
  'phone',
  'email',
  'websiteUrl',
  'feeScheduleUrl',
  'postalAddress',
  'legalName',
  'registration',
  'cardNumber',
  'guarantor',
];

export const PUBLIC_AGENT_FACTS = ['displayName', 'phone', 'selfEmployedNumber'];

/** Cells of 0.005° are about 550 m by 380 m in France. */
const CELLS_PER_DEGREE = 200;

// A cell's centre, not a random shift, which many readings would average away.
const blur = (degrees) => (Math.floor(degrees * CELLS_PER_DEGREE) + 0.5) / CELLS_PER_DEGREE;

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

function placeOf({ showExactAddress, address, lat, lng, precision }) {
  const placed = typeof lat === 'number';
  if (showExactAddress) return { exactPosition: placed && !isApproximate({ precision }), address, lat, lng };
  return { exactPosition: false, address: null, lat: placed ? blur(lat) : null, lng: placed ? blur(lng) : null };
}

// What a seller or a landlord pays the agency is their own business.
function feesOf({ transaction, price }, mandate) {
  const feePayer = transaction === 'sale' ? (mandate?.feePayer ?? null) : null;
  if (feePayer !== 'buyer') return { feePayer, feePct: null, priceWithoutFee: null };
  const { feePct } = mandate;
  return { feePayer, feePct, priceWithoutFee: Math.round(price - feeOf({ price, feePct, feePayer })) };
}

/** The one view of a property that alerts, portals, the website, print and partners get. `mandate` and `agent` may be null. */
export function publicListing({ property, mandate, agency, agent }) {
  return Object.assign(pick(property, PUBLIC_FACTS), placeOf(property), feesOf(property, mandate), {
    mandateNumber: mandate ? numberOf(mandate) : null,
    exclusive: mandate?.kind === 'exclusive',
    agency: pick(agency, PUBLIC_AGENCY_FACTS),
    agent: agent ? pick(agent, PUBLIC_AGENT_FACTS) : null,
  });
}
