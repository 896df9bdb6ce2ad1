import { formatMoney, formatPercent, formatSurface } from '../format.js';
import { label, say } from '../language.js';

// The French is the wording that the law sets, where it sets one.
const TEXTS = {
  sellerPays: ['Fees paid by the seller.', 'Honoraires à la charge du vendeur.'],
  buyerPays: [
    'Price {{price}} including fees, {{net}} excluding fees. Fees: {{percent}} including VAT of the price excluding fees, paid by the buyer.',
    'Prix de {{price}} honoraires inclus, soit {{net}} hors honoraires. Honoraires : {{percent}} TTC du prix hors honoraires, à la charge de l’acquéreur.',
  ],
  rent: ['Rent: {{rent}} a month.', 'Loyer : {{rent}} par mois.'],
  rentWithCharges: [
    'Rent: {{rent}} a month including charges, of which {{charges}} is charges{{mode}}.',
    'Loyer : {{rent}} par mois charges comprises, dont {{charges}} de charges{{mode}}.',
  ],
  rentControl: ['Area subject to rent control.', 'Zone soumise à encadrement des loyers.'],
  rentCeiling: [
    'Increased reference rent (which the base rent may not exceed): {{amount}}.',
    'Loyer de référence majoré (loyer de base à ne pas dépasser) : {{amount}}.',
  ],
  baseRent: ['Base rent: {{amount}}.', 'Loyer de base : {{amount}}.'],
  rentSupplement: ['Rent supplement: {{amount}}.', 'Complément de loyer : {{amount}}.'],
  deposit: ['Deposit: {{amount}}.', 'Dépôt de garantie : {{amount}}.'],
  furnished: ['Let furnished.', 'Location meublée.'],
  unfurnished: ['Let unfurnished.', 'Location non meublée.'],
  livingArea: ['Living area: {{surface}}.', 'Surface habitable : {{surface}}.'],
  tenantFee: ['Tenant’s fees: {{amount}} including VAT.', 'Honoraires charge locataire : {{amount}} TTC.'],
  tenantFeeWithInventory: [
    'Tenant’s fees: {{amount}} including VAT, of which {{inventory}} for the inventory.',
    'Honoraires charge locataire : {{amount}} TTC, dont {{inventory}} TTC pour l’état des lieux.',
  ],
  coOwnership: ['The property is part of a co-ownership.', 'Bien soumis au statut de la copropriété.'],
  lots: ['Number of lots: {{lots}}.', 'Nombre de lots : {{lots}}.'],
  yearlyCharges: [
    'Average yearly share of current charges: {{amount}}.',
    'Quote-part annuelle moyenne de charges courantes : {{amount}}.',
  ],
  proceedings: [
    'Proceedings for financial difficulty are under way.',
    'Le syndicat des copropriétaires fait l’objet d’une procédure pour difficultés financières.',
  ],
  noProceedings: ['No proceedings under way.', 'Aucune procédure en cours.'],
  exempt: ['Not subject to an energy certificate ({{reason}}).', 'Non soumis au DPE ({{reason}}).'],
  energyClass: ['Energy class {{letter}}.', 'Classe énergie {{letter}}.'],
  climateClass: ['Climate class {{letter}}.', 'Classe climat {{letter}}.'],
  excessive: [
    'Home with excessive energy consumption: class {{letter}}.',
    'Logement à consommation énergétique excessive : classe {{letter}}.',
  ],
  energyCost: [
    'Estimated yearly energy costs for standard use: {{amount}} a year.',
    'Montant estimé des dépenses annuelles d’énergie pour un usage standard : {{amount}} par an.',
  ],
  range: ['between {{min}} and {{max}}', 'entre {{min}} et {{max}}'],
  priceYear: ['Energy prices of {{years}}.', 'Prix moyens des énergies indexés sur l’année {{years}}.'],
  priceYears: ['Energy prices of {{years}}.', 'Prix moyens des énergies indexés sur les années {{years}}.'],
  risks: [
    'Information on the risks to which this property is exposed is available on the Géorisques website: www.georisques.gouv.fr',
    'Les informations sur les risques auxquels ce bien est exposé sont disponibles sur le site Géorisques : www.georisques.gouv.fr',
  ],
  selfEmployed: [
    '{{name}} is a self-employed agent (agent commercial, EI), RSAC {{number}}.',
    '{{name}}, agent commercial (EI), RSAC {{number}}.',
  ],
  feeSchedule: ['Fee schedule: {{url}}', 'Barème des honoraires : {{url}}'],
};

const isKnown = (value) => value !== null;

export const isHome = ({ type }) => type === 'flat' || type === 'house';

/** The monthly rent less charges and any supplement. */
export const baseRentOf = ({ price, rentCharges, rentControlled, rentSupplement }) =>
  Math.round((price - (rentCharges ?? 0) - ((rentControlled && rentSupplement) || 0)) * 100) / 100;

// Each topic gives its sentences, with a falsy value for one that is not known or does not apply.
const TOPICS = {
  fees: ({ feePayer, price, priceWithoutFee, feePct }, { text, money, language }) => [
    feePayer === 'seller' && text('sellerPays'),
    feePayer === 'buyer' &&
      text('buyerPays', { price: money(price), net: money(priceWithoutFee), percent: formatPercent(feePct, language) }),
  ],

  rental(listing, { text, money, amount, language }) {
    if (listing.transaction !== 'rent') return [];
    const { price, rentCharges, rentChargesMode, rentControlled, furnished, tenantFee, inventoryFee } = listing;
    const mode = rentChargesMode ? ` (${label('rentChargesMode', rentChargesMode, language).toLowerCase()})` : '';
    return [
      rentCharges > 0
        ? text('rentWithCharges', { rent: money(price), charges: money(rentCharges), mode })
        : text('rent', { rent: money(price) }),
      rentControlled && text('rentControl'),
      rentControlled && amount('rentCeiling', listing.rentCeiling),
      rentControlled && amount('baseRent', baseRentOf(listing)),
      rentControlled && listing.rentSupplement > 0 && amount('rentSupplement', listing.rentSupplement),
      amount('deposit', listing.deposit),
      isKnown(furnished) && text(furnished ? 'furnished' : 'unfurnished'),
      isHome(listing) && text('livingArea', { surface: formatSurface(listing.surfaceM2, language) }),
      tenantFee > 0 && inventoryFee > 0
        ? text('tenantFeeWithInventory', { amount: money(tenantFee), inventory: money(inventoryFee) })
        : amount('tenantFee', tenantFee),
    ];
  },

  coOwnership(listing, { text, amount }) {
    if (listing.transaction !== 'sale' || !listing.coOwnership) return [];
    const { coOwnershipLots: lots, coOwnershipCharges, coOwnershipProceedings: proceedings } = listing;
    return [
      text('coOwnership'),
      isKnown(lots) && text('lots', { lots }),
      amount('yearlyCharges', coOwnershipCharges),
      isKnown(proceedings) && text(proceedings ? 'proceedings' : 'noProceedings'),
    ];
  },

  classes({ energyExemption, energyClass, climateClass }, { text, language }) {
    if (energyExemption && !energyClass) {
      return [text('exempt', { reason: label('energyExemption', energyExemption, language).toLowerCase() })];
    }
    return [
      energyClass && text('energyClass', { letter: energyClass }),
      climateClass && text('climateClass', { letter: climateClass }),
    ];
  },

  energyCosts(listing, { text, money }) {
    const { energyClass, energyCostMin, energyCostMax, energyCostYears: years } = listing;
    const [min, max] = [...new Set([energyCostMin, energyCostMax].filter(isKnown))].map(money);
    return [
      isHome(listing) && ['F', 'G'].includes(energyClass) && text('excessive', { letter: energyClass }),
      min && text('energyCost', { amount: max ? text('range', { min, max }) : min }),
      min && years.length > 0 && text(years.length > 1 ? 'priceYears' : 'priceYear', { years: years.join(', ') }),
    ];
  },

  agent: ({ agent }, { text }) => [
    agent?.selfEmployedNumber &&
      text('selfEmployed', { name: agent.displayName, number: agent.selfEmployedNumber.replace(/^RSAC\s*/i, '') }),
  ],

  risks: (_, { text }) => [text('risks')],

  feeSchedule: ({ agency }, { text }) => [agency.feeScheduleUrl && text('feeSchedule', { url: agency.feeScheduleUrl })],
};

/** The fields whose absence makes an ad unlawful. All are the property's, except the agency's `feeScheduleUrl`. */
export function missingMentions(listing) {
  const certified =
    (isHome(listing) || listing.type === 'commercial') && (!listing.energyExemption || isKnown(listing.energyClass));
  const costed = certified && isHome(listing);
  const coOwned = listing.transaction === 'sale' && listing.coOwnership;
  const homeToLet = listing.transaction === 'rent' && isHome(listing);
  const lacks = (field) => !isKnown(listing[field]);
  const missing = {
    energyClass: certified && lacks('energyClass'),
    climateClass: certified && lacks('climateClass'),
    energyCostMin: costed && lacks('energyCostMin') && lacks('energyCostMax'),
    energyCostYears: costed && listing.energyCostYears.length === 0,
    coOwnershipLots: coOwned && lacks('coOwnershipLots'),
    coOwnershipCharges: coOwned && lacks('coOwnershipCharges'),
    coOwnershipProceedings: coOwned && lacks('coOwnershipProceedings'),
    address: homeToLet && lacks('city'),
    rentCharges: homeToLet && lacks('rentCharges'),
    rentChargesMode: homeToLet && listing.rentCharges > 0 && lacks('rentChargesMode'),
    deposit: homeToLet && lacks('deposit'),
    furnished: homeToLet && lacks('furnished'),
    tenantFee: homeToLet && lacks('tenantFee'),
    inventoryFee: homeToLet && listing.tenantFee > 0 && lacks('inventoryFee'),
    rentCeiling: homeToLet && listing.rentControlled && lacks('rentCeiling'),
    feeScheduleUrl: !listing.agency.feeScheduleUrl,
  };
  return Object.keys(missing).filter((field) => missing[field]);
}

/**
 * What French law makes an ad say about a public listing. `sentences` holds what is known, one entry for each topic,
 * `topics` the same by name, and `missing` the fields that are still needed.
 */
export function legalMentions(listing, language) {
  const text = (key, params) => say(TEXTS[key], language, params);
  const money = (euros) => formatMoney(euros, language);
  const amount = (key, euros) => isKnown(euros) && text(key, { amount: money(euros) });
  const topics = {};
  for (const [name, sentencesOf] of Object.entries(TOPICS)) {
    const said = sentencesOf(listing, { text, money, amount, language }).filter(Boolean).join(' ');
    if (said) topics[name] = said;
  }
  return { sentences: Object.values(topics), topics, missing: missingMentions(listing) };
}
