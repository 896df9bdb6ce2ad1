const isBuilt = ({ type }) => type !== 'land';

const SECTIONS = [
  { name: 'ad', fields: ['title', 'description', 'showExactAddress', 'titleEn', 'descriptionEn'] },
  { name: 'layout', fields: ['bedrooms', 'bathrooms', 'floor', 'lift', 'plotM2', 'yearBuilt', 'features'] },
  {
    name: 'energy',
    applies: isBuilt,
    fields: ['energyClass', 'climateClass', 'energyCostMin', 'energyCostMax', 'energyCostYears', 'energyExemption'],
  },
  {
    name: 'coOwnership',
    applies: ({ transaction }) => transaction === 'sale',
    fields: ['coOwnership', 'coOwnershipLots', 'coOwnershipCharges', 'coOwnershipProceedings'],
  },
  {
    name: 'rental',
    applies: ({ transaction }) => transaction === 'rent',
    fields: [
      'furnished',
      'rentCharges',
      'rentChargesMode',
      'deposit',
      'tenantFee',
      'inventoryFee',
      'rentControlled',
      'rentCeiling',
      'rentSupplement',
    ],
  },
];

/** The groups of details that this kind of property can have. */
export const sectionsOf = (property) => SECTIONS.filter(({ applies }) => applies?.(property) ?? true);
