/** An owner who asked for an estimate years ago, and so is up for review. */
export const seedPrivacy = (world, { people, at }) =>
  people.claire.post('/contacts', {
    kind: 'seller',
    name: 'Yvonne Tessier',
    email: 'yvonne.tessier@courriel.example',
    notes: 'Estimation d’un T2 à Doulon, restée sans suite.',
    lastActivityAt: at(-1240),
  });
