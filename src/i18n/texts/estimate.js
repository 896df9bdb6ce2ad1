export default {
  estimate: {
    title: ['Estimate', 'Estimation'],
    hint: ['A price from sales nearby', 'Un prix d’après les ventes voisines'],
    submit: ['Get the estimate', 'Estimer'],
    asOfHint: [
      'For an inheritance: only earlier sales count.',
      'Pour une succession : seules les ventes antérieures comptent.',
    ],
    valuedOn: ['Value on {{date}}', 'Valeur au {{date}}'],
    range: ['From {{low}} to {{high}}', 'De {{low}} à {{high}}'],
    perM2: ['{{price}}/m²', '{{price}}/m²'],
    basis: ['{{number}} comparables within {{radiusKm}} km', '{{number}} références à moins de {{radiusKm}} km'],
    refined: ['Refined estimate', 'Estimation affinée'],
    refinedHint: [
      'Near, recent and similar homes count for more. About eight prices in ten fall in this range.',
      'Les biens proches, récents et semblables comptent davantage. Environ huit prix sur dix se situent dans cette fourchette.',
    ],
    tooFew: ['Not enough data', 'Données insuffisantes'],
    tooFewHint: [
      'It takes {{needed}} comparables of the same type, within {{radiusKm}} km and {{months}} months. Found: {{found}}.',
      'Il faut {{needed}} références du même type, à moins de {{radiusKm}} km, sur les {{months}} derniers mois. Références trouvées : {{found}}.',
    ],
    approximate: [
      'Approximate: the address is known only by its town, so these comparables are around the centre.',
      'Approximatif : l’adresse n’est connue que par sa commune, les références sont donc prises autour du centre.',
    ],
    unplaced: ['This address cannot be placed', 'Adresse introuvable'],
    unplacedHint: ['Add its postcode and its town.', 'Ajoutez son code postal et sa ville.'],
    share: ['Valuation as a PDF', 'Avis de valeur en PDF'],
    spread: ['Price per m² nearby', 'Prix au m² aux alentours'],
    spreadHint: [
      'How many comparables there are at each price. The line is the median.',
      'Nombre de références par tranche de prix. Le trait marque la médiane.',
    ],
    comparables: ['Closest comparables', 'Références les plus proches'],
    sameBuilding: ['Same building', 'Même immeuble'],
    credit: [
      'Recorded sales: DGFiP and Etalab, Licence Ouverte. They must not be used to identify anyone.',
      'Ventes enregistrées : DGFiP et Etalab, Licence Ouverte. Elles ne doivent servir à identifier personne.',
    ],
    takeOn: ['Make it a property', 'Créer la fiche du bien'],
    short: ['Estimate', 'Estimer'],
  },
};
