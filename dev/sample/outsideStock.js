import { picturesOf } from './pictures.js';

const HOMES = [
  {
    ref: 'CJ-2214',
    type: 'house',
    price: 498000,
    town: 'Pornic',
    at: [47.1156, -2.1032],
    beds: 4,
    built: 128,
    text: 'Villa balnéaire près du vieux port\n\nVilla de 1910 sur un jardin clos, à cinq minutes à pied de la plage du Château.',
  },
  {
    ref: 'CJ-2231',
    type: 'flat',
    price: 286000,
    town: 'Nantes',
    at: [47.2291, -1.5478],
    beds: 2,
    built: 66,
    text: 'Trois pièces lumineux, bords de l’Erdre\n\nAu troisième étage avec ascenseur, séjour plein sud, cave et place de parking.',
  },
];

const entryOf = ({ ref, type, price, town, at: [lat, lng], beds, built, text }, origin) => `<property>
<id>${ref}</id><ref>${ref}</ref><price>${price}</price><price_freq>sale</price_freq><type>${type}</type>
<town>${town}</town><province>Loire-Atlantique</province><location><latitude>${lat}</latitude><longitude>${lng}</longitude></location>
<beds>${beds}</beds><surface_area><built>${built}</built></surface_area><energy_rating><consumption>C</consumption></energy_rating>
<desc><fr>${text}</fr></desc><contact_number>02 61 91 44 80</contact_number>
<images><image id="1"><url>${origin}/${ref}.jpg</url></image></images></property>`;

/** An outside grouping's Kyero feed and its photos, as handlers by file name. */
export const OUTSIDE_STOCK = {
  'cote-de-jade.xml': ({ host }) =>
    `<root><kyero><feed_version>3</feed_version></kyero>${HOMES.map((home) => entryOf(home, `http://${host}`)).join('')}</root>`,
  ...Object.fromEntries(
    HOMES.map(({ ref, type }, index) => [
      `${ref}.jpg`,
      async (_, reply) => reply.type('image/jpeg').send((await picturesOf(type, index + 14))[0]),
    ]),
  ),
};
