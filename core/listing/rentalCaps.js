import { LAW } from '../law.js';
import { baseRentOf, isHome } from './legalMentions.js';

const { depositMonths: MONTHS, tenantFeeCaps: PER_M2 } = LAW;

/** The legal cap, in euros, of each amount of a home to let that is over it. A tenant's fee includes the inventory's. */
export function exceededCaps(property) {
  if (!isHome(property)) return {};
  const { price, surfaceM2, rentCharges, furnished, rentControlled, rentCeiling } = property;
  const amounts = { ...property, baseRent: baseRentOf(property) };
  const caps = {
    deposit: (price - (rentCharges ?? 0)) * (furnished === false ? MONTHS.unfurnished : MONTHS.furnished),
    tenantFee: surfaceM2 * (PER_M2.letting + PER_M2.inventory),
    inventoryFee: surfaceM2 * PER_M2.inventory,
    baseRent: (rentControlled && rentCeiling) || Infinity,
  };
  return Object.fromEntries(
    Object.entries(caps)
      .map(([name, cap]) => [name, Math.round(cap * 100) / 100])
      .filter(([name, cap]) => amounts[name] > cap),
  );
}
