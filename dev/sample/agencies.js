// Phone numbers are from the ranges that ARCEP keeps for fiction.
export const AGENCIES = [
  {
    details: {
      name: 'Erdre Immobilier',
      legalName: 'Erdre Immobilier SAS',
      postalAddress: '14 quai de Versailles\n44000 Nantes',
      phone: '02 61 91 44 00',
      email: 'contact@erdre.example',
      websiteUrl: 'https://erdre.example',
      feeScheduleUrl: 'https://erdre.example/honoraires',
      registration: 'RCS Nantes 000 000 001',
      cardNumber: 'CPI 4401 0000 000 000 001',
      guarantor: 'Caisse de garantie de l’Ouest, Nantes',
    },
    team: [
      { key: 'claire', role: 'manager', displayName: 'Claire Le Goff', email: 'claire@erdre.example' },
      { key: 'karim', role: 'agent', displayName: 'Karim Benali', email: 'karim@erdre.example' },
      { key: 'lea', role: 'agent', displayName: 'Léa Moreau', email: 'lea@erdre.example' },
    ],
  },
  {
    details: {
      name: 'Agence des Deux Rives',
      legalName: 'Deux Rives Transactions SARL',
      postalAddress: '3 place Pierre-Sémard\n44400 Rezé',
      phone: '02 61 91 44 50',
      email: 'contact@deuxrives.example',
      feeScheduleUrl: 'https://deuxrives.example/honoraires',
      registration: 'RCS Nantes 000 000 002',
      cardNumber: 'CPI 4401 0000 000 000 002',
      guarantor: 'Caisse de garantie de l’Ouest, Nantes',
      firstMandateNumber: 412,
    },
    team: [
      { key: 'hugo', role: 'manager', displayName: 'Hugo Perrin', email: 'hugo@deuxrives.example' },
      { key: 'ines', role: 'agent', displayName: 'Inès Da Silva', email: 'ines@deuxrives.example' },
    ],
  },
];

/** Adds `sample.people`: a signed-in client for each key above. */
export async function seedAgencies(world, sample) {
  world.setClock(sample.at(-56));
  sample.people = {};
  for (const { details, team } of AGENCIES) {
    const [founder, ...colleagues] = team;
    const manager = await world.newManager(details, founder);
    sample.people[founder.key] = manager;
    await manager.post('/invites', { email: details.email.replace('contact', 'alternance') });
    for (const colleague of colleagues) sample.people[colleague.key] = await world.newColleague(manager, colleague);
  }
  for (const [index, person] of Object.values(sample.people).entries())
    await person.patch('/me', { phone: `06 39 98 20 0${index + 1}` });
}
