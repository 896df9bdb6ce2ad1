/** Every figure that French law may move, as it stood in January 2027. This is not legal advice. */
export const LAW = {
  checkedOn: '2027-01-07',
  /** Décret 72-678, art. 72 */
  registerYears: 10,
  /** Code de la consommation L223-1, R223-1 to R223-3 and D223-9. Days run from Monday, 1. */
  canvassing: {
    consentSince: '2026-08-11',
    consentMonths: 12,
    proofYears: 3,
    attempts: { max: 4, days: 30 },
    window: {
      days: [1, 2, 3, 4, 5],
      hours: [
        ['10:00', '13:00'],
        ['14:00', '20:00'],
      ],
    },
  },
  /** The af2m charter, narrowed to what every SMS provider accepts. */
  texting: { window: { days: [1, 2, 3, 4, 5, 6], hours: [['08:00', '20:00']] } },
  /** Loi 89-462, art. 6: from when a home of each energy class may not be let. */
  lettingBans: {
    mainland: { G: '2025-01-01', F: '2028-01-01', E: '2034-01-01' },
    overseas: { G: '2028-01-01', F: '2031-01-01' },
  },
  /** Loi 89-462, art. 22 and 25-6: a home's deposit, in months of rent without charges. */
  depositMonths: { unfurnished: 1, furnished: 2 },
  /** Loi 89-462, art. 5: euros per m² of living area, `letting` in the tightest zones. They are indexed each year. */
  tenantFeeCaps: { year: 2026, letting: 12.1, inventory: 3.03 },
  /** CNIL guidance, counted from the last contact that came from the person. */
  prospectYears: 3,
};
