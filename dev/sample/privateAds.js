import { later } from '@linteau/core/dates.js';
import { csvFile } from './publicFiles.js';

/** Invented ads: days since posting, title, price, address, and anything more. */
const ADS = [
  [0, 'Appartement 3 pièces 68 m², parquet et cheminée', 312_000, '14 rue Racine, 44000 Nantes'],
  [1, 'Maison 5 pièces 118 m² avec jardin', 489_000, '47 rue des Hauts Pavés, 44000 Nantes'],
  [2, 'Studio 24 m² proche facultés', 118_000, '44300 Nantes', { description: 'Vendu loué. Agences s’abstenir.' }],
  [4, 'Appartement T4 86 m², balcon plein sud', 349_000, '31 boulevard Gabriel Guist’hau, 44000 Nantes'],
  [
    9,
    'Appartement T3 64 m² rénové, Graslin',
    285_000,
    '9 rue Voltaire, 44000 Nantes',
    {
      sellerName: 'Odile Perraud',
      description: 'Au troisième étage d’un immeuble en pierre. Séjour sur rue, deux chambres sur cour, cave.',
    },
  ],
  [12, 'Maison 4 pièces 92 m², Procé', 398_000, '58 boulevard des Anglais, 44100 Nantes'],
  [16, 'Appartement 2 pièces 45 m², vue Loire', 199_000, '22 quai de la Fosse, 44000 Nantes'],
  [21, 'Terrain à bâtir 540 m²', 172_000, '44700 Orvault'],
].map(([age, title, price, address, more], index) => ({
  externalId: `PO-${4810 + index}`,
  title,
  price,
  address,
  phone: `06 39 98 20 ${40 + index}`,
  age,
  ...more,
}));

const dated = ({ age, ...ad }) => ({ ...ad, postedAt: later(new Date(), -age, 'day') });

/** The first feed as it stood some days ago, when one price was higher. */
export const adsOfDaysAgo = (days) =>
  ADS.filter(({ age }) => age >= days).map((ad) => dated(ad.sellerName ? { ...ad, price: 299_000 } : ad));

const SECOND_SOURCE = [
  { Référence: 'A77', Titre: 'Beau T4 traversant avec balcon', Prix: '349 000 €', Adresse: '31 bd Gabriel Guist’hau' },
  { Référence: 'A81', Titre: 'Maison 6 pièces 140 m²', Prix: '575 000 €', Adresse: '36 avenue Camus' },
];

/** Fastify handlers, by path. */
export const SAMPLE_FEEDS = {
  'particuliers.json': () => ADS.map(dated),
  'annonces.csv': () =>
    csvFile(
      SECOND_SOURCE.map((row) => ({ ...row, Ville: 'Nantes', Date: dated({ age: 3 }).postedAt })),
      ';',
    )[0],
};
